import fc from "fast-check";
import { DateTime } from "luxon";
import { addLocalDays, convertLocalFields } from "../../functions/domain/localTime.js";
import {
  formatDay,
  formatShortDay,
  formatStartDateTime,
  formatTime,
} from "../../functions/domain/timeText.js";

const NEW_YORK_GAME = { startAtMs: Date.parse("2027-01-13T00:30Z"), timeZone: "America/New_York" };
const CLOCK = {
  currentTimeMs: Date.parse("2027-01-12T15:00Z"),
  timeZone: "America/Toronto",
  uses24HourClock: true,
};

test("shows a start in the court's time zone", () => {
  expect(formatStartDateTime(NEW_YORK_GAME, CLOCK)).toBe("Tue 12 Jan, 19:30");
});

test("labels the time zone when the reader's clock differs", () => {
  expect(formatStartDateTime(NEW_YORK_GAME, { ...CLOCK, timeZone: "Europe/Madrid" })).toBe(
    "Tue 12 Jan, 19:30 New York time",
  );
});

test("decides today by the court's calendar", () => {
  expect(formatDay(NEW_YORK_GAME.startAtMs, NEW_YORK_GAME.timeZone, CLOCK)).toBe("Today");
});

test.each([
  ["2027-01-18T12:00Z", "Mon"],
  ["2027-01-19T12:00Z", "19 Jan"],
])("shortens %s to %s", (isoTime, expectedText) => {
  expect(formatShortDay(Date.parse(isoTime), "UTC", CLOCK)).toBe(expectedText);
});

test.each([
  ["00:05", "12:05 AM"],
  ["12:00", "12:00 PM"],
  ["19:30", "7:30 PM"],
])("shows %s as %s on a 12-hour clock", (time, expectedText) => {
  expect(formatTime(Date.parse(`2027-01-12T${time}Z`), "UTC", { uses24HourClock: false })).toBe(
    expectedText,
  );
});

test("moves a time that daylight saving skips forward", () => {
  const fields = { year: 2027, month: 3, day: 28, hour: 2, minute: 30 };
  expect(convertLocalFields(fields, "Europe/Madrid")).toBe(Date.parse("2027-03-28T03:30+02:00"));
});

test("takes the first occurrence of a time that daylight saving repeats", () => {
  const fields = { year: 2027, month: 10, day: 31, hour: 2, minute: 30 };
  expect(convertLocalFields(fields, "Europe/Madrid")).toBe(Date.parse("2027-10-31T02:30+02:00"));
});

test("adds calendar days as Luxon does", () => {
  const zoneArbitrary = fc.constantFrom(
    "Europe/Madrid",
    "America/Santiago",
    "Australia/Lord_Howe",
    "Asia/Kathmandu",
    "Pacific/Auckland",
  );
  const property = fc.property(
    zoneArbitrary,
    fc.nat(365 * 48),
    fc.integer({ min: 1, max: 30 }),
    (zone, halfHourCount, dayCount) => {
      const time = DateTime.utc(2027)
        .plus({ minutes: 30 * halfHourCount })
        .setZone(zone);
      expect(addLocalDays(time.toMillis(), dayCount, zone)).toBe(
        time.plus({ days: dayCount }).toMillis(),
      );
    },
  );
  fc.assert(property, { seed: 20270109, numRuns: 2000 });
});
