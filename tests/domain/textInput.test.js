import { parseDisplayName } from "../../functions/domain/profile.js";
import { createShareCode, findShareCode } from "../../functions/domain/shareCode.js";
import { parseEmail, parseSignInCode } from "../../functions/domain/signIn.js";
import { getSearchKey, getUniquenessKey } from "../../functions/domain/text.js";
import { getRuleOutcome } from "../support/ruleErrors.js";

describe("display names", () => {
  test.each([
    ["  Ana   Paz ", "Ana Paz"],
    ["李明", "李明"],
    ["🏀".repeat(24), "🏀".repeat(24)],
    ["\u202EAna", "Ana"],
    ["Jose\u0301", "José"],
  ])("parses %j as %j", (input, expectedName) => {
    expect(parseDisplayName(input)).toBe(expectedName);
  });

  test.each([
    "",
    "A",
    " A ",
    "A\u200B",
    "a".repeat(25),
    "\u200B\u200B",
    "\u3164\u3164",
    "\u2800\u2800",
  ])("refuses %j", (input) => {
    expect(getRuleOutcome(() => parseDisplayName(input))).toBe("display_name_invalid");
  });

  test.each(["ANA", "A\u200Bna", "Ａｎａ", " ana ", "A\u00ADna"])(
    "treats %j as the same name as Ana",
    (name) => {
      expect(getUniquenessKey(name)).toBe("ana");
    },
  );

  test("treats an accented name as a different name", () => {
    expect(getUniquenessKey("Aná")).toBe("aná");
  });

  test.each([
    ["São Paulo", "sao paulo"],
    ["Łódź", "lodz"],
    ["St. John’s", "st johns"],
    ["Saint-Étienne", "saint etienne"],
  ])("searches %j as %j", (text, expectedKey) => {
    expect(getSearchKey(text)).toBe(expectedKey);
  });
});

describe("sign-in input", () => {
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
});

describe("share codes", () => {
  test("never contain 0, O, 1 or I", () => {
    const codes = Array.from({ length: 100 }, (_, index) => createShareCode(() => index / 100));
    expect(codes.join("")).toMatch(/^[2-9A-HJ-NP-Z]{800}$/);
  });

  test.each([
    "abcd2345",
    " ABCD-2345 ",
    "rimside://g/abcd2345",
    "Join on Rimside: https://rimside.test/g/ABCD2345?from=chat.",
  ])("finds the code in %j", (text) => {
    expect(findShareCode(text)).toBe("ABCD2345");
  });

  test.each(["Madrid", "ABCD23450", "https://rimside.test/g/ABCD"])(
    "finds no code in %j",
    (text) => {
      expect(findShareCode(text)).toBeNull();
    },
  );
});
