import { parseEmail, parseSignInCode } from "../../functions/domain/signIn.js";
import { getRuleOutcome } from "../support/ruleErrors.js";

test("trims an address and lowers its case", () => {
  expect(parseEmail("  Ana+Ball@Example.COM\n")).toBe("ana+ball@example.com");
});

test.each([
  "ana",
  "ana@example",
  "a b@example.com",
  "a@example.com,b@example.com",
  "a@example.com\r\nBcc: b@example.com",
])("refuses the address %j", (input) => {
  expect(getRuleOutcome(() => parseEmail(input))).toBe("email_invalid");
});

test.each(["012345", " 012 345 ", "012-345", "０１２３４５"])("parses the code %j", (input) => {
  expect(parseSignInCode(input)).toBe("012345");
});
