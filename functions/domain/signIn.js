import { SIGN_IN_CODE_LENGTH } from "./limits.js";
import { RuleError } from "./RuleError.js";
import { cleanLine } from "./text.js";

const MAX_EMAIL_LENGTH = 254;
// Excludes the characters with which a mail header would name a second recipient.
const EMAIL_PATTERN = /^[^\s@<>()[\],;:"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

/** Returns the trimmed, lower-case address. */
export function parseEmail(input) {
  const email = cleanLine(input).toLowerCase();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new RuleError("email_invalid", "email must be a single address such as a@example.com", {
      fieldName: "email",
    });
  }
  return email;
}

/** Returns the digits of a typed or pasted code such as "012 345". */
export function extractDigits(input) {
  return input.normalize("NFKC").replace(/\D/g, "");
}

export function parseSignInCode(input) {
  const code = extractDigits(input);
  if (code.length !== SIGN_IN_CODE_LENGTH) {
    throw new RuleError(
      "code_malformed",
      `code must have ${SIGN_IN_CODE_LENGTH} digits, got ${code.length}`,
      { fieldName: "code" },
    );
  }
  return code;
}
