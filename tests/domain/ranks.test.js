import { DAY_MS } from "../../functions/domain/durations.js";
import { getRankPoints, getRankProgress, recalculateRank } from "../../functions/domain/ranks.js";

const CURRENT_TIME_MS = Date.UTC(2027, 0, 9);

function buildPlayer({ points, gamesPlayed = 0, respectCount = 0, ...fields }) {
  const rating = 1000 + points - 5 * respectCount - 2 * gamesPlayed;
  return { rank: "Rookie", demotedAtMs: null, rating, gamesPlayed, respectCount, ...fields };
}

test("adds up points from rating, respect and games", () => {
  expect(getRankPoints({ rating: 1098.6, respectCount: 19, gamesPlayed: 14 })).toEqual({
    fromRating: 98,
    fromRespect: 95,
    fromGames: 28,
    total: 221,
  });
});

test.each([
  [-50, 0, 0, "Rookie"],
  [99.9, 0, 0, "Rookie"],
  [100, 0, 0, "Starter"],
  [299, 20, 0, "Starter"],
  [300, 19, 0, "Starter"],
  [300, 20, 0, "Crack"],
  [599, 60, 100, "Crack"],
  [600, 59, 100, "Crack"],
  [600, 60, 99, "Crack"],
  [600, 60, 100, "Legend"],
])(
  "ranks %d points, %i games and %i respects as %s",
  (points, gamesPlayed, respectCount, expectedRank) => {
    expect(
      recalculateRank(buildPlayer({ points, gamesPlayed, respectCount }), CURRENT_TIME_MS).rank,
    ).toBe(expectedRank);
  },
);

test("demotes by one tier at a time", () => {
  expect(recalculateRank(buildPlayer({ points: 0, rank: "Legend" }), CURRENT_TIME_MS)).toEqual({
    rank: "Crack",
    demotedAtMs: CURRENT_TIME_MS,
  });
});

test.each([
  [30 * DAY_MS - 1, "Crack"],
  [30 * DAY_MS, "Starter"],
])("ranks a Crack with no points, demoted %i ms ago, as %s", (elapsedMs, expectedRank) => {
  const player = buildPlayer({
    points: 0,
    rank: "Crack",
    demotedAtMs: CURRENT_TIME_MS - elapsedMs,
  });
  expect(recalculateRank(player, CURRENT_TIME_MS).rank).toBe(expectedRank);
});

test("keeps demotedAtMs through a promotion", () => {
  const player = buildPlayer({ points: 100, demotedAtMs: CURRENT_TIME_MS - DAY_MS });
  expect(recalculateRank(player, CURRENT_TIME_MS)).toEqual({
    rank: "Starter",
    demotedAtMs: CURRENT_TIME_MS - DAY_MS,
  });
});

test("reports progress by the condition that is furthest from being met", () => {
  expect(getRankProgress(buildPlayer({ points: 350, gamesPlayed: 10, rank: "Starter" }))).toEqual({
    nextRank: "Crack",
    remaining: { points: 0, games: 10, respects: 0 },
    fraction: 0.5,
  });
});

test("reports no progress for a Legend", () => {
  expect(getRankProgress(buildPlayer({ points: 700, rank: "Legend" }))).toBeNull();
});
