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
