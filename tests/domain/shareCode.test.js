import { createShareCode, findShareCode } from "../../functions/domain/shareCode.js";

test("creates codes without 0, O, 1 or I", () => {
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

test.each(["Madrid", "ABCD23450", "https://rimside.test/g/ABCD"])("finds no code in %j", (text) => {
  expect(findShareCode(text)).toBeNull();
});
