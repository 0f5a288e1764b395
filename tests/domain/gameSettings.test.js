import { DAY_MS, MINUTE_MS } from "../../functions/domain/durations.js";
import {
  getDefaultCapacity,
  getRepeatStartMs,
  parseNote,
  validateCapacity,
  validateStartTime,
} from "../../functions/domain/gameSettings.js";
import { getRuleOutcome } from "../support/ruleErrors.js";

test.each([
  ["3v3", 8],
  ["4v4", 10],
  ["5v5", 12],
])("gives %s a default capacity of %i", (format, expectedCapacity) => {
  expect(getDefaultCapacity(format)).toBe(expectedCapacity);
});

test.each([
  [9, 1, "capacity_out_of_range"],
  [10, 10, "accepted"],
  [10, 11, "capacity_below_roster"],
  [20, 1, "accepted"],
  [21, 1, "capacity_out_of_range"],
])(
  "validates a 5v5 capacity of %i with %i joined as %s",
  (capacity, joinedCount, expectedOutcome) => {
    expect(getRuleOutcome(() => validateCapacity({ format: "5v5", capacity, joinedCount }))).toBe(
      expectedOutcome,
    );
  },
);

test.each([
  [15 * MINUTE_MS - 1, "start_too_soon"],
  [15 * MINUTE_MS, "accepted"],
  [30 * DAY_MS, "accepted"],
  [30 * DAY_MS + 1, "start_too_late"],
])("validates a start %i ms ahead as %s", (startAtMs, expectedOutcome) => {
  expect(getRuleOutcome(() => validateStartTime(startAtMs, 0))).toBe(expectedOutcome);
});

describe("parseNote", () => {
  test.each([
    [200, "accepted"],
    [201, "note_too_long"],
  ])("validates %i emoji as %s", (length, expectedOutcome) => {
    expect(getRuleOutcome(() => parseNote("🏀".repeat(length)))).toBe(expectedOutcome);
  });

  test("keeps paragraphs and drops extra white space", () => {
    expect(parseNote("  First  to 11.\r\n\r\n\r\nBring water. ")).toBe(
      "First to 11.\n\nBring water.",
    );
  });

  test("gives null for a blank note", () => {
    expect(parseNote(" \n ")).toBeNull();
  });
});

describe("getRepeatStartMs", () => {
  const game = { startAtMs: Date.parse("2027-03-23T18:00Z"), timeZone: "Europe/Madrid" };

  test("keeps the local time across a daylight saving change", () => {
    expect(getRepeatStartMs(game, Date.parse("2027-03-23T20:00Z"))).toBe(
      Date.parse("2027-03-30T17:00Z"),
    );
  });

  test("skips weeks that have passed", () => {
    expect(getRepeatStartMs(game, Date.parse("2027-04-08T12:00Z"))).toBe(
      Date.parse("2027-04-13T17:00Z"),
    );
  });
});
