import { DAY_MS } from "./durations.js";
import { BASE_RATING } from "./rating.js";

export const POINTS_PER_RESPECT = 5;
export const POINTS_PER_GAME = 2;
const MIN_DEMOTION_INTERVAL_MS = 30 * DAY_MS;

export const RANK_TIERS = [
  { rank: "Rookie", minPoints: -Infinity, minGames: 0, minRespects: 0 },
  { rank: "Starter", minPoints: 100, minGames: 0, minRespects: 0 },
  { rank: "Crack", minPoints: 300, minGames: 20, minRespects: 0 },
  { rank: "Legend", minPoints: 600, minGames: 60, minRespects: 100 },
];

export function getRankIndex(rank) {
  return RANK_TIERS.findIndex((tier) => tier.rank === rank);
}

/** Returns whole points by source. Rounding down never crosses a threshold, which is whole too. */
export function getRankPoints({ rating, respectCount, gamesPlayed }) {
  const fromRating = Math.floor(rating - BASE_RATING);
  const fromRespect = POINTS_PER_RESPECT * respectCount;
  const fromGames = POINTS_PER_GAME * gamesPlayed;
  return { fromRating, fromRespect, fromGames, total: fromRating + fromRespect + fromGames };
}

/** Returns the `rank` and `demotedAtMs` that the player's current totals earn. */
export function recalculateRank(player, currentTimeMs) {
  const { demotedAtMs = null } = player;
  const currentIndex = getRankIndex(player.rank);
  const earnedIndex = RANK_TIERS.findLastIndex((tier) =>
    Object.values(getRemainingCounts(player, tier)).every((count) => count === 0),
  );
  if (earnedIndex >= currentIndex) return { rank: RANK_TIERS[earnedIndex].rank, demotedAtMs };

  if (demotedAtMs !== null && currentTimeMs - demotedAtMs < MIN_DEMOTION_INTERVAL_MS) {
    return { rank: player.rank, demotedAtMs };
  }
  return { rank: RANK_TIERS[currentIndex - 1].rank, demotedAtMs: currentTimeMs };
}

/**
 * Returns what the next rank still needs, or null at the top rank.
 * `fraction` follows the condition that is furthest from being met.
 */
export function getRankProgress(player) {
  const tierIndex = getRankIndex(player.rank);
  const nextTier = RANK_TIERS[tierIndex + 1];
  if (!nextTier) return null;

  const remaining = getRemainingCounts(player, nextTier);
  const pointRange = nextTier.minPoints - Math.max(0, RANK_TIERS[tierIndex].minPoints);
  const remainingFraction = Math.max(
    remaining.points / pointRange,
    remaining.games / Math.max(1, nextTier.minGames),
    remaining.respects / Math.max(1, nextTier.minRespects),
  );
  return { nextRank: nextTier.rank, remaining, fraction: Math.max(0, 1 - remainingFraction) };
}

function getRemainingCounts(player, tier) {
  return {
    points: Math.max(0, tier.minPoints - getRankPoints(player).total),
    games: Math.max(0, tier.minGames - player.gamesPlayed),
    respects: Math.max(0, tier.minRespects - player.respectCount),
  };
}
