import { formatCount, formatList } from "../functions/domain/textFormat.js";

export const LEVEL_DESCRIPTIONS = {
  1: "Beginner: playing the first few games.",
  2: "Casual: shoots around now and then.",
  3: "Regular: comfortable in most pickup games.",
  4: "Strong: plays every week, or has played for a club.",
  5: "Elite: years of competitive basketball.",
};

/** Joins the truthy `parts` with middle dots. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** Returns a rounded number with its sign: "+8", "−7" or "0". */
export function formatSignedNumber(number) {
  const magnitude = Math.round(Math.abs(number));
  if (magnitude === 0) return "0";
  return `${number > 0 ? "+" : "−"}${magnitude}`;
}

/** Returns the positive counts, such as "79 points and 6 games", or "" when there are none. */
export function formatRankCounts({ points, games, respects }) {
  const parts = [
    points > 0 && formatCount(points, "point"),
    games > 0 && formatCount(games, "game"),
    respects > 0 && formatCount(respects, "respect"),
  ];
  return formatList(parts.filter(Boolean));
}
