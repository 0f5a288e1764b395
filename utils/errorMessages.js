import { MINUTE_MS, SECOND_MS } from "../functions/domain/durations.js";
import { getEndedMessage } from "../functions/domain/gameText.js";
import * as limits from "../functions/domain/limits.js";
import { formatDuration } from "../functions/domain/timeText.js";

const CONNECTION_MESSAGE = "Couldn't reach Rimside. Check your connection and try again.";
const SUSPENDED_MESSAGE = "This account is suspended.";
const OUTDATED_TEAMS_MESSAGE = "The roster changed. Balance the teams again.";

const MESSAGE_BY_REASON = {
  account_deleted: "This account was deleted.",
  account_suspended: SUSPENDED_MESSAGE,
  address_too_long: `Keep the address to ${limits.MAX_ADDRESS_LENGTH} characters.`,
  blocked: "You can't follow this player or join their games.",
  capacity_below_roster: ({ joinedCount }) => `${joinedCount} players have already joined.`,
  capacity_out_of_range: ({ format, minCapacity }) =>
    `A ${format} game needs at least ${minCapacity} spots, and at most ${limits.MAX_CAPACITY}.`,
  city_not_found: "Couldn't find your city. Search for it on the map.",
  code_attempts_exhausted: "Too many wrong tries. Ask for a new code.",
  code_expired: "That code has expired. Ask for a new one.",
  code_incorrect: "That code isn't right. Check the latest e-mail.",
  code_malformed: `Enter all ${limits.SIGN_IN_CODE_LENGTH} digits.`,
  comment_too_long: `Keep it to ${limits.MAX_REPORT_COMMENT_LENGTH} characters.`,
  court_has_games: "The pin can't move while the court has games coming up.",
  court_name_invalid: `Give the court a name of up to ${limits.MAX_COURT_NAME_LENGTH} characters.`,
  court_not_found: "This court is no longer on the map.",
  display_name_conflict: "That name is taken. Try another.",
  display_name_invalid: `Use ${limits.MIN_DISPLAY_NAME_LENGTH} to ${limits.MAX_DISPLAY_NAME_LENGTH} characters.`,
  email_invalid: "Enter an e-mail address like you@example.com.",
  following_limit: `You can follow up to ${limits.MAX_FOLLOWING_COUNT} players.`,
  game_cancelled: getEndedMessage("cancelled"),
  game_day_not_open: "This opens 60 minutes before the start.",
  game_finished: getEndedMessage("finished"),
  game_full: "This game just filled up.",
  game_not_found: "We can't find that game. Check the link or code.",
  guest_limit: `A game can have up to ${limits.MAX_GUEST_COUNT} guests.`,
  invalid_argument: "Something you entered isn't valid. Check it and try again.",
  mail_unavailable: "We couldn't send the e-mail. Check the address and try again.",
  not_court_creator: "Only the player who added this court can edit it.",
  not_organiser: "Only the organiser can do that.",
  not_participant: "Join the game first.",
  not_present: "Only players who were there can give respect.",
  note_too_long: `Keep the note to ${limits.MAX_NOTE_LENGTH} characters.`,
  offensive_text: "Keep it friendly: take out the offensive word.",
  organiser_cannot_leave: "Hand the game to another player first, or cancel it.",
  photo_invalid: "We can't use that photo. Try another.",
  photo_too_large: "That photo is too large. Try another.",
  player_not_found: "This player is no longer on Rimside.",
  player_not_joined: "That player is no longer in the game.",
  profile_required: "Set up your profile first.",
  provider_rejected: "That sign-in didn't go through. Try again.",
  rate_limited: ({ retryAfterMs }) =>
    `You've reached the limit for now. Try again in ${formatRetryDelay(retryAfterMs)}.`,
  respect_limit: `You can give respect to ${limits.MAX_RESPECTS_PER_GAME} players a game.`,
  respect_recipient_invalid: "Respect goes to other players who were there.",
  respect_window_closed: "Respect closed 48 hours after the game.",
  respect_window_not_open: "Respect opens when the game ends.",
  schedule_conflict: ({ userId }) =>
    userId
      ? "A waitlisted player has another game then. Untick them."
      : "You already have a game then.",
  self_target: "That's your own profile.",
  start_too_late: "Pick a date within the next 30 days.",
  start_too_soon: "Pick a time at least 15 minutes from now.",
  team_member_duplicate: OUTDATED_TEAMS_MESSAGE,
  team_member_unknown: OUTDATED_TEAMS_MESSAGE,
  team_size_invalid: "These teams don't fit the game's format. Balance them again.",
  teams_locked: "Teams are locked. The organiser has to unlock them first.",
  teams_not_locked: "Lock the teams before recording a result.",
  teams_unequal: "Teams A and B must be the same size.",
  unauthenticated: "Sign in again to continue.",
  waitlist_full: `The waitlist is full, with ${limits.MAX_WAITLIST_LENGTH} players.`,
};

const MESSAGE_BY_AUTH_CODE = {
  "auth/account-exists-with-different-credential":
    "You already have an account with that address. Continue with e-mail to get a code.",
  "auth/invalid-credential": MESSAGE_BY_REASON.provider_rejected,
  "auth/user-disabled": SUSPENDED_MESSAGE,
};

function findMessage(error) {
  return MESSAGE_BY_REASON[error.details?.reason] ?? MESSAGE_BY_AUTH_CODE[error.code];
}

/** True for a network or server failure, as opposed to a refusal that would happen again. */
export function isRetryableError(error) {
  return !findMessage(error);
}

/** Returns the player's wording of an error. `error.message` is for developers and never shown. */
export function getErrorMessage(error) {
  const message = findMessage(error) ?? CONNECTION_MESSAGE;
  return typeof message === "function" ? message(error.details) : message;
}

function formatRetryDelay(delayMs) {
  return delayMs < MINUTE_MS ? `${Math.ceil(delayMs / SECOND_MS)} s` : formatDuration(delayMs);
}
