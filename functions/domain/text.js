import { RuleError } from "./RuleError.js";

// Control characters other than white space, zero-width spaces, direction overrides and lone
// surrogates. Joiners stay, because emoji and Persian need them.
const UNPRINTABLE_PATTERN = /(?!\s)\p{Cc}|[\u200B\u202A-\u202E\u2060\u2066-\u2069\uFEFF]|\p{Cs}/gu;
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
const ACCENT_PATTERN = /[\u0300-\u036F]/g;

// Latin letters that Unicode does not decompose into a base letter and an accent.
const ASCII_BY_LETTER = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", ı: "i" };

export function countCodePoints(text) {
  return [...text].length;
}

/** Returns `text` as one trimmed line with single spaces. */
export function cleanLine(text) {
  return text.normalize("NFC").replace(UNPRINTABLE_PATTERN, "").replace(/\s+/g, " ").trim();
}

/** Cleans each line of `text` and keeps at most one empty line between paragraphs. */
export function cleanParagraphs(text) {
  const lines = text.split(/\r\n?|\n/).map(cleanLine);
  return lines
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

/** Returns a key that ignores case, Unicode form, repeated spaces and invisible characters. */
export function getUniquenessKey(text) {
  const visibleText = text.replace(INVISIBLE_PATTERN, "").normalize("NFKC");
  // Going through upper case folds "ß" with "ss" and "ς" with "σ".
  return cleanLine(visibleText.toLowerCase().toUpperCase().toLowerCase());
}

export function hasVisibleCharacters(text) {
  return /[^\s\p{M}]/u.test(getUniquenessKey(text));
}

/** Returns a key that also ignores accents and punctuation, for matching typed queries. */
export function getSearchKey(text) {
  const unaccentedText = getUniquenessKey(text)
    .normalize("NFD")
    .replace(ACCENT_PATTERN, "")
    .replace(/[ßæœøłđðı]/g, (letter) => ASCII_BY_LETTER[letter]);
  return cleanLine(unaccentedText.replace(/['‘’ʻ`.]/g, "").replace(/\p{P}/gu, " "));
}

/** Returns `text`, or null when it is blank. Throws `reason` past `maxLength` code points. */
export function parseOptionalText(text, { fieldName, maxLength, reason }) {
  const length = countCodePoints(text);
  if (length > maxLength) {
    throw new RuleError(
      reason,
      `${fieldName} must have at most ${maxLength} code points, got ${length}`,
      { fieldName },
    );
  }
  return hasVisibleCharacters(text) ? text : null;
}
