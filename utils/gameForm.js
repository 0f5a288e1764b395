import isDeepEqual from "fast-deep-equal";
import { MINUTE_MS } from "../functions/domain/durations.js";
import { getDefaultCapacity, getMinCapacity } from "../functions/domain/gameSettings.js";
import { addLocalDays, convertLocalFields, getLocalFields } from "../functions/domain/localTime.js";

const DEFAULT_FORMAT = "3v3";
const DEFAULT_START_HOUR = 19;
const LAST_START_HOUR = 21;
const DEFAULT_LEAD_TIME_MS = 45 * MINUTE_MS;

/** Returns the form's values. `startAt` holds wall-clock fields, so it survives a change of court. */
export function getInitialGameValues({ game, timeZone, currentTimeMs }) {
  if (game) {
    const { format, capacity, note } = game;
    return {
      startAt: getLocalFields(game.startAtMs, game.timeZone),
      format,
      capacity,
      note: note ?? "",
    };
  }
  return {
    startAt: getDefaultStart(timeZone, currentTimeMs),
    format: DEFAULT_FORMAT,
    capacity: getDefaultCapacity(DEFAULT_FORMAT),
    note: "",
  };
}

/** Returns today's first whole evening hour past `DEFAULT_LEAD_TIME_MS`, or else tomorrow's. */
function getDefaultStart(timeZone, currentTimeMs) {
  const earliestMs = currentTimeMs + DEFAULT_LEAD_TIME_MS;
  const earliest = getLocalFields(earliestMs, timeZone);
  if (earliest.hour < LAST_START_HOUR) {
    return { ...earliest, hour: Math.max(DEFAULT_START_HOUR, earliest.hour + 1), minute: 0 };
  }
  const tomorrow = getLocalFields(addLocalDays(earliestMs, 1, timeZone), timeZone);
  return { ...tomorrow, hour: DEFAULT_START_HOUR, minute: 0 };
}

/** Returns the instant that the form's `startAt` names, or null when it is the edited game's own. */
export function getNewStartMs({ startAt, timeZone, game }) {
  const isUnchanged = game && isDeepEqual(startAt, getLocalFields(game.startAtMs, timeZone));
  return isUnchanged ? null : convertLocalFields(startAt, timeZone);
}

/** Returns the capacity for `nextFormat`. A default follows the format; a custom value stays if it fits. */
export function getCapacityForFormat({ capacity, format, nextFormat, joinedCount }) {
  const isDefault = capacity === getDefaultCapacity(format);
  const preferredCapacity = isDefault ? getDefaultCapacity(nextFormat) : capacity;
  return Math.max(preferredCapacity, getMinCapacity(nextFormat), joinedCount);
}
