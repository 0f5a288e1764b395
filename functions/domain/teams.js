import { TEAM_SIZE_BY_FORMAT } from "./gameSettings.js";
import { MAX_GUEST_COUNT } from "./limits.js";
import { omitItems } from "./lists.js";
import { RuleError } from "./RuleError.js";

const TEAM_NAMES = ["A", "B", "C"];

/** Firebase user ids contain no hyphen, so a guest id never equals one. */
export const GUEST_ID_PREFIX = "guest-";

export function isGuestId(id) {
  return id.startsWith(GUEST_ID_PREFIX);
}

export function getTeamMemberIds(teams) {
  return TEAM_NAMES.flatMap((teamName) => teams[teamName]);
}

/** Returns "A", "B" or "C", or null when `teams` is null or lacks `id`. */
export function getTeamName(teams, id) {
  return TEAM_NAMES.find((teamName) => teams?.[teamName].includes(id)) ?? null;
}

/** Returns who can be put on a team: the roster, then waitlisted players who have checked in. */
export function getEligibleIds(game) {
  return [...game.playerIds, ...game.waitlistIds.filter((id) => game.checkedInIds.includes(id))];
}

export function swapTeamMembers(teams, firstId, secondId) {
  const replacementById = { [firstId]: secondId, [secondId]: firstId };
  const swapIds = (ids) => ids.map((id) => replacementById[id] ?? id);
  return { A: swapIds(teams.A), B: swapIds(teams.B), C: swapIds(teams.C) };
}

export function validateTeams({ game, teams, guests }) {
  if (guests.length > MAX_GUEST_COUNT) {
    throw new RuleError(
      "guest_limit",
      `guests must have at most ${MAX_GUEST_COUNT} entries, got ${guests.length}`,
    );
  }
  const guestIds = guests.map((guest) => guest.id);
  const memberIds = getTeamMemberIds(teams);
  assertDistinctIds("guests", guestIds);
  assertDistinctIds("teams", memberIds);

  const [unknownId] = omitItems(memberIds, [...getEligibleIds(game), ...guestIds]);
  if (unknownId) {
    throw new RuleError(
      "team_member_unknown",
      `teams contains ${unknownId}, who is not joined, checked in from the waitlist or a guest`,
    );
  }
  const [unassignedId] = omitItems(guestIds, memberIds);
  if (unassignedId) {
    throw new RuleError("invalid_argument", `guests contains ${unassignedId}, who is on no team`);
  }
  validateTeamSizes(teams, game.format);
}

function assertDistinctIds(parameterName, ids) {
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId) {
    throw new RuleError("team_member_duplicate", `${parameterName} contains ${duplicateId} twice`);
  }
}

function validateTeamSizes({ A, B }, format) {
  if (A.length !== B.length) {
    throw new RuleError(
      "teams_unequal",
      `teams.A and teams.B must have the same size, got ${A.length} and ${B.length}`,
    );
  }
  const maxTeamSize = TEAM_SIZE_BY_FORMAT[format];
  if (A.length < 1 || A.length > maxTeamSize) {
    throw new RuleError(
      "team_size_invalid",
      `teams.A and teams.B must have 1 to ${maxTeamSize} members for format ${format}, got ${A.length}`,
    );
  }
}
