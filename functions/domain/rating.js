import { getMean } from "./lists.js";

export const BASE_RATING = 1000;
export const NO_SHOW_PENALTY = 10;
export const WINNERS = ["A", "B", "draw"];

const RATING_PER_LEVEL = 50;
const AVERAGE_LEVEL = 3;
const ELO_K_FACTOR = 16;
const ELO_SCALE = 400;
const SCORE_OF_A_BY_WINNER = { A: 1, B: 0, draw: 0.5 };

export function getInitialRating(level) {
  return BASE_RATING + RATING_PER_LEVEL * (level - AVERAGE_LEVEL);
}

/** Returns the Elo change for each member of team A and of team B. */
export function getRatingChanges({ ratingsA, ratingsB, winner }) {
  const expectedScoreOfA = 1 / (1 + 10 ** ((getMean(ratingsB) - getMean(ratingsA)) / ELO_SCALE));
  const scoreOfA = SCORE_OF_A_BY_WINNER[winner];
  return {
    A: ELO_K_FACTOR * (scoreOfA - expectedScoreOfA),
    B: ELO_K_FACTOR * (expectedScoreOfA - scoreOfA),
  };
}
