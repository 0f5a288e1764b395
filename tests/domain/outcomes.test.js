import { HOUR_MS } from "../../functions/domain/durations.js";
import { isNoShow } from "../../functions/domain/outcomes.js";

const START_MS = Date.UTC(2027, 0, 12, 19);

test.each([
  ["is joined and on no team", {}, true],
  ["is on a team", { participation: { state: "present" } }, false],
  ["is on no team before the start", { resultAtMs: START_MS - 1 }, false],
  ["joined after the lock", { participation: { joinedAtMs: START_MS } }, false],
  [
    "was promoted 2 h before the start",
    { participation: { promotedAtMs: START_MS - 2 * HOUR_MS } },
    true,
  ],
  [
    "was promoted later than that",
    { participation: { promotedAtMs: START_MS - 2 * HOUR_MS + 1 } },
    false,
  ],
  [
    "had the game moved 2 h before the start",
    { game: { movedAtMs: START_MS - 2 * HOUR_MS } },
    true,
  ],
  [
    "had the game moved later than that",
    { game: { movedAtMs: START_MS - 2 * HOUR_MS + 1 } },
    false,
  ],
])(
  "decides the no-show of a player who %s",
  (_, { game, participation, resultAtMs = START_MS }, expected) => {
    const lockedGame = {
      startAtMs: START_MS,
      teamsLockedAtMs: START_MS - 1000,
      movedAtMs: null,
      ...game,
    };
    const joinedParticipation = {
      state: "joined",
      joinedAtMs: 0,
      promotedAtMs: null,
      ...participation,
    };
    expect(isNoShow(lockedGame, joinedParticipation, resultAtMs)).toBe(expected);
  },
);
