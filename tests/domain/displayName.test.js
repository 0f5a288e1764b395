import { parseDisplayName } from "../../functions/domain/profile.js";
import { getSearchKey, getUniquenessKey } from "../../functions/domain/text.js";
import { getRuleOutcome } from "../support/ruleErrors.js";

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
