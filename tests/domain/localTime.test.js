import fc from "fast-check";
import { DateTime } from "luxon";
import { MINUTE_MS } from "../../functions/domain/durations.js";
import {
  addLocalDays,
  convertLocalFields,
  getUtcOffsetMs,
} from "../../functions/domain/localTime.js";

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

describe.each([
  "America/Ciudad_Juarez",
  "America/Coyhaique",
  "America/Nuuk",
  "America/Punta_Arenas",
  "Asia/Atyrau",
  "Asia/Famagusta",
  "Asia/Qostanay",
  "Asia/Yangon",
  "Europe/Kyiv",
  "Europe/Saratov",
  "Pacific/Kanton",
])("%s", (zone) => {
  afterEach(() => jest.restoreAllMocks());

  test("has its offset on every day of a year on a phone that lacks the zone", () => {
    const timesMs = Array.from({ length: 365 }, (_, index) => Date.UTC(2027, 0, 1 + index));
    const expectedOffsetsMs = timesMs.map(
      (timeMs) => DateTime.fromMillis(timeMs, { zone }).offset * MINUTE_MS,
    );
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
      if (options.timeZone === zone) throw new RangeError("Invalid timezone name!");
      return new DateTimeFormat(locale, options);
    });

    expect(timesMs.map((timeMs) => getUtcOffsetMs(timeMs, zone))).toEqual(expectedOffsetsMs);
  });
});
