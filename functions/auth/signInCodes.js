import { collections } from "../common/database.js";
import { createSignature } from "../common/hashes.js";

// Both hashes are keyed, because a plain hash of an address or of six digits is easy to reverse.

export function getSignInCodeRef(email) {
  return collections.signInCodes.doc(createSignature("email", email));
}

export function hashSignInCode(email, code) {
  return createSignature("code", email, code);
}
