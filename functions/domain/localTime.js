// The app shares this module, and date libraries depend on Intl's formatToParts, which is
// unreliable in Hermes on iOS. Only DateTimeFormat's format is used here.
import { DAY_MS, MINUTE_MS } from "./durations.js";
import { getPortableTimeZone } from "./timeZoneNames.js";

const formatterByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formatterByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone: getPortableTimeZone(timeZone),
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hour12: false,
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatterByTimeZone.get(timeZone);
}

/** Returns the wall-clock `{ year, month, day, hour, minute }`, where January is month 1. */
export function getLocalFields(timeMs, timeZone) {
  const text = getFormatter(timeZone).format(timeMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // With hour12: false, en-US formats midnight as hour 24.
  return { year, month, day, hour: hour % 24, minute };
}

export function getUtcOffsetMs(timeMs, timeZone) {
  const wholeMinuteMs = Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
  return convertFieldsAsUtc(getLocalFields(timeMs, timeZone)) - wholeMinuteMs;
}

/**
 * Returns the instant of wall-clock `fields`. Across a daylight saving change, a repeated time
 * gives its first occurrence and a skipped time moves forward.
 */
export function convertLocalFields(fields, timeZone) {
  const wallClockMs = convertFieldsAsUtc(fields);
  const offsetsMs = [-DAY_MS, DAY_MS].map((shiftMs) =>
    getUtcOffsetMs(wallClockMs + shiftMs, timeZone),
  );
  const validOffsetMs = offsetsMs.find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetsMs[0]);
}

/** Returns the same wall-clock time `dayCount` calendar days later. */
export function addLocalDays(timeMs, dayCount, timeZone) {
  const fields = getLocalFields(timeMs, timeZone);
  return convertLocalFields({ ...fields, day: fields.day + dayCount }, timeZone);
}

/** Returns the local calendar date as a Date at midnight UTC. */
export function getLocalDate(timeMs, timeZone) {
  return new Date(convertFieldsAsUtc({ ...getLocalFields(timeMs, timeZone), hour: 0, minute: 0 }));
}

/** Returns 0 when `timeMs` is today in `timeZone`, 1 for tomorrow and -1 for yesterday. */
export function getDayOffset(timeMs, currentTimeMs, timeZone) {
  return (getLocalDate(timeMs, timeZone) - getLocalDate(currentTimeMs, timeZone)) / DAY_MS;
}

function convertFieldsAsUtc({ year, month, day, hour, minute }) {
  return Date.UTC(year, month - 1, day, hour, minute);
}
