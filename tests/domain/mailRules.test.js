import { HOUR_MS } from "../../functions/domain/durations.js";
import { isMailUseful } from "../../functions/domain/mailRules.js";

test.each([
  ["a reminder before the start", "game_reminder", {}, -1, true],
  ["a reminder at the start", "game_reminder", {}, 0, false],
  ["a reminder for a cancelled game", "game_reminder", { status: "cancelled" }, -1, false],
  ["a promotion of a player who has since left", "waitlist_promoted", { playerIds: [] }, -1, false],
  ["a change that a later move superseded", "game_changed", { startAtMs: HOUR_MS }, -1, false],
  ["a cancellation just after the start", "game_cancelled", { status: "cancelled" }, 1, true],
  ["a cancellation after the end", "game_cancelled", { status: "cancelled" }, 3 * HOUR_MS, false],
])("decides whether to still mail %s", (_, type, gameFields, currentTimeMs, expected) => {
  const notification = { type, userId: "ana", startAtMs: 0, courtId: "mill" };
  const game = {
    status: "open",
    startAtMs: 0,
    courtId: "mill",
    playerIds: ["ana"],
    waitlistIds: [],
    ...gameFields,
  };
  expect(isMailUseful(notification, game, currentTimeMs)).toBe(expected);
});
