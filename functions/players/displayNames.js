import { collections } from "../common/database.js";
import { deriveDocumentId } from "../common/hashes.js";
import { getUniquenessKey } from "../domain/text.js";

/** Returns the document that reserves a name, and every name that looks like it, for one user. */
export function getNameReservationRef(displayName) {
  return collections.displayNames.doc(deriveDocumentId(getUniquenessKey(displayName)));
}
