import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations.js";
import { getDayOffset, getLocalDate, getLocalFields, getUtcOffsetMs } from "./localTime.js";

/**
 * @typedef {object} Clock The reader's clock.
 * @property {number} currentTimeMs
 * @property {string} timeZone
 * @property {boolean} uses24HourClock
 */

const WEEKDAY_NAMES = "Sun Mon Tue Wed Thu Fri Sat".split(" ");
const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const DAY_NAME_BY_OFFSET = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Returns the clock for a reader whose device is unknown, as in mail and web pages. */
export function createCourtClock(timeZone, currentTimeMs) {
  return { currentTimeMs, timeZone, uses24HourClock: true };
}

/** Returns "19:30" or "7:30 PM". */
export function formatTime(timeMs, timeZone, clock) {
  const { hour, minute } = getLocalFields(timeMs, timeZone);
  const padNumber = (number) => String(number).padStart(2, "0");
  if (clock.uses24HourClock) return `${padNumber(hour)}:${padNumber(minute)}`;
  return `${hour % 12 || 12}:${padNumber(minute)} ${hour < 12 ? "AM" : "PM"}`;
}

/** Returns, for example, "Tue". */
export function formatWeekday(timeMs, timeZone) {
  return WEEKDAY_NAMES[getLocalDate(timeMs, timeZone).getUTCDay()];
}

function formatDayAndMonth(timeMs, timeZone) {
  const { day, month } = getLocalFields(timeMs, timeZone);
  return `${day} ${MONTH_NAMES[month - 1]}`;
}

/** Returns, for example, "Tue 12 Jan". */
export function formatDate(timeMs, timeZone) {
  return `${formatWeekday(timeMs, timeZone)} ${formatDayAndMonth(timeMs, timeZone)}`;
}

/** Returns "Yesterday", "Today", "Tomorrow" or the date. */
export function formatDay(timeMs, timeZone, clock) {
  const dayOffset = getDayOffset(timeMs, clock.currentTimeMs, timeZone);
  return DAY_NAME_BY_OFFSET[dayOffset] ?? formatDate(timeMs, timeZone);
}

/** Returns "Today", a weekday within the next six days, or otherwise, for example, "12 Jan". */
export function formatShortDay(timeMs, timeZone, clock) {
  const dayOffset = getDayOffset(timeMs, clock.currentTimeMs, timeZone);
  if (dayOffset === 0) return DAY_NAME_BY_OFFSET[0];
  if (dayOffset > 0 && dayOffset < 7) return formatWeekday(timeMs, timeZone);
  return formatDayAndMonth(timeMs, timeZone);
}

/** Returns, for example, "New York time", or null when the reader's clock shows the same time. */
export function formatTimeZoneLabel({ startAtMs, timeZone }, clock) {
  if (getUtcOffsetMs(startAtMs, timeZone) === getUtcOffsetMs(startAtMs, clock.timeZone)) {
    return null;
  }
  return `${timeZone.split("/").at(-1).replace(/_/g, " ")} time`;
}

/** Returns, for example, "19:30" or "19:30 New York time". */
export function formatStartTime(game, clock) {
  const time = formatTime(game.startAtMs, game.timeZone, clock);
  const timeZoneLabel = formatTimeZoneLabel(game, clock);
  return timeZoneLabel ? `${time} ${timeZoneLabel}` : time;
}

/** Returns, for example, "Tue 12 Jan, 19:30", which stays true whenever it is read. */
export function formatStartDateTime(game, clock) {
  return `${formatDate(game.startAtMs, game.timeZone)}, ${formatStartTime(game, clock)}`;
}

/** Returns "48 min", "47 h" or "3 d". */
export function formatDuration(durationMs) {
  if (durationMs < HOUR_MS) return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
  if (durationMs < 2 * DAY_MS + HOUR_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return `${Math.floor(durationMs / DAY_MS)} d`;
}
