/** Every reason for a refusal, with the status code that a callable returns for it. */
export const STATUS_CODE_BY_REASON = {
  unauthenticated: "unauthenticated",

  account_deleted: "permission-denied",
  account_suspended: "permission-denied",
  blocked: "permission-denied",
  not_court_creator: "permission-denied",
  not_organiser: "permission-denied",
  not_participant: "permission-denied",
  not_present: "permission-denied",

  address_too_long: "invalid-argument",
  capacity_out_of_range: "invalid-argument",
  code_incorrect: "invalid-argument",
  code_malformed: "invalid-argument",
  comment_too_long: "invalid-argument",
  court_name_invalid: "invalid-argument",
  display_name_invalid: "invalid-argument",
  email_invalid: "invalid-argument",
  guest_limit: "invalid-argument",
  invalid_argument: "invalid-argument",
  note_too_long: "invalid-argument",
  offensive_text: "invalid-argument",
  photo_invalid: "invalid-argument",
  photo_too_large: "invalid-argument",
  respect_recipient_invalid: "invalid-argument",
  self_target: "invalid-argument",
  start_too_late: "invalid-argument",
  start_too_soon: "invalid-argument",
  team_member_duplicate: "invalid-argument",
  team_member_unknown: "invalid-argument",
  team_size_invalid: "invalid-argument",
  teams_unequal: "invalid-argument",

  city_not_found: "not-found",
  court_not_found: "not-found",
  game_not_found: "not-found",
  player_not_found: "not-found",

  display_name_conflict: "already-exists",

  capacity_below_roster: "failed-precondition",
  code_expired: "failed-precondition",
  court_has_games: "failed-precondition",
  game_cancelled: "failed-precondition",
  game_day_not_open: "failed-precondition",
  game_finished: "failed-precondition",
  organiser_cannot_leave: "failed-precondition",
  player_not_joined: "failed-precondition",
  profile_required: "failed-precondition",
  provider_rejected: "failed-precondition",
  respect_window_closed: "failed-precondition",
  respect_window_not_open: "failed-precondition",
  schedule_conflict: "failed-precondition",
  teams_locked: "failed-precondition",
  teams_not_locked: "failed-precondition",

  code_attempts_exhausted: "resource-exhausted",
  following_limit: "resource-exhausted",
  game_full: "resource-exhausted",
  rate_limited: "resource-exhausted",
  respect_limit: "resource-exhausted",
  waitlist_full: "resource-exhausted",

  mail_unavailable: "unavailable",
};

/** A refused input or action. `message` is for developers; the app words `reason` for players. */
export class RuleError extends Error {
  /**
   * @param {string} reason A key of `STATUS_CODE_BY_REASON`.
   * @param {string} message
   * @param {object} [values] JSON values that the player-facing message needs.
   */
  constructor(reason, message, values = {}) {
    super(message);
    this.name = "RuleError";
    this.details = { reason, ...values };
  }
}
