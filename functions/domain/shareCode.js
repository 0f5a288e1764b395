// Leaves out 0, O, 1 and I, which are easy to confuse.
const ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const SHARE_CODE_LENGTH = 8;
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${SHARE_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/g\/([a-z0-9]+)/i;

export function createShareCode(getRandomNumber) {
  const pickCharacter = () => ALPHABET[Math.floor(getRandomNumber() * ALPHABET.length)];
  return Array.from({ length: SHARE_CODE_LENGTH }, pickCharacter).join("");
}

/** Returns the code segment of a game link anywhere in `text`, valid or not, or null. */
export function getLinkCode(text) {
  return text.match(LINK_PATTERN)?.[1].toUpperCase() ?? null;
}

/** Returns the share code in a typed code, a link or a pasted message, or null. */
export function findShareCode(text) {
  const shareCode = getLinkCode(text) ?? text.replace(/[\s-]/g, "").toUpperCase();
  return CODE_PATTERN.test(shareCode) ? shareCode : null;
}
