import { DAY_MS, MINUTE_MS } from "./durations.js";
import { MAX_CAPACITY, MAX_NOTE_LENGTH } from "./limits.js";
import { addLocalDays } from "./localTime.js";
import { RuleError } from "./RuleError.js";
import { cleanParagraphs, parseOptionalText } from "./text.js";

export const TEAM_SIZE_BY_FORMAT = { "3v3": 3, "4v4": 4, "5v5": 5 };
export const FORMATS = Object.keys(TEAM_SIZE_BY_FORMAT);
const MIN_LEAD_TIME_MS = 15 * MINUTE_MS;
export const MAX_LEAD_TIME_MS = 30 * DAY_MS;

const DEFAULT_EXTRA_PLAYER_COUNT = 2;

export function getMinCapacity(format) {
  return 2 * TEAM_SIZE_BY_FORMAT[format];
}

export function getDefaultCapacity(format) {
  return getMinCapacity(format) + DEFAULT_EXTRA_PLAYER_COUNT;
}

export function validateCapacity({ capacity, format, joinedCount }) {
  const minCapacity = getMinCapacity(format);
  if (capacity < minCapacity || capacity > MAX_CAPACITY) {
    throw new RuleError(
      "capacity_out_of_range",
      `capacity must be between ${minCapacity} and ${MAX_CAPACITY} for format ${format}, got ${capacity}`,
      { fieldName: "capacity", format, minCapacity },
    );
  }
  if (capacity < joinedCount) {
    throw new RuleError(
      "capacity_below_roster",
      `capacity must be at least the joined count ${joinedCount}, got ${capacity}`,
      { fieldName: "capacity", joinedCount },
    );
  }
}

export function validateStartTime(startAtMs, currentTimeMs) {
  const leadTimeMs = startAtMs - currentTimeMs;
  if (leadTimeMs < MIN_LEAD_TIME_MS || leadTimeMs > MAX_LEAD_TIME_MS) {
    throw new RuleError(
      leadTimeMs < MIN_LEAD_TIME_MS ? "start_too_soon" : "start_too_late",
      `startAt must be 15 minutes to 30 days ahead, got ${Math.floor(leadTimeMs / MINUTE_MS)} minutes`,
      { fieldName: "startAt" },
    );
  }
}

export function parseNote(input) {
  return parseOptionalText(cleanParagraphs(input ?? ""), {
    fieldName: "note",
    maxLength: MAX_NOTE_LENGTH,
    reason: "note_too_long",
  });
}

/** `noteAuthorId` is set only once a note has passed to another organiser. */
export function getNoteAuthorId(game) {
  return game.noteAuthorId ?? game.organiserId;
}

/** Returns the first later start on the game's weekday and local time that is far enough ahead. */
export function getRepeatStartMs(game, currentTimeMs) {
  for (let weekCount = 1; ; weekCount += 1) {
    const startAtMs = addLocalDays(game.startAtMs, 7 * weekCount, game.timeZone);
    if (startAtMs - currentTimeMs >= MIN_LEAD_TIME_MS) return startAtMs;
  }
}

/** Returns the court fields that a game copies, so that the map can query games by position. */
export function getCourtFields(court) {
  return { courtId: court.id, lat: court.lat, lng: court.lng, timeZone: court.timeZone };
}

/** Returns the document of a new game, which its organiser has joined. */
export function buildGame({ court, ...fields }, currentTimeMs) {
  return {
    ...getCourtFields(court),
    status: "open",
    note: null,
    noteAuthorId: null,
    playerIds: [fields.organiserId],
    waitlistIds: [],
    checkedInIds: [],
    teams: null,
    guests: [],
    winner: null,
    revision: 0,
    nextGameId: null,
    previousOrganiserId: null,
    createdAtMs: currentTimeMs,
    updatedAtMs: currentTimeMs,
    movedAtMs: null,
    teamsLockedAtMs: null,
    finishedAtMs: null,
    reminderDueAtMs: null,
    ...fields,
  };
}
