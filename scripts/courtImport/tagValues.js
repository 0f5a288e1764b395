import { getSearchKey } from "../../functions/domain/text.js";

/** Returns the values of a tag such as "tennis; Basketball.", in lower case without punctuation. */
export function splitTag(tagValue = "") {
  return tagValue.split(/[;,]/).map(getSearchKey).filter(Boolean);
}
