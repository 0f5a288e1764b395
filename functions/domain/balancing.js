import { getSum, omitItems, sortByNumber } from "./lists.js";
import { swapTeamMembers } from "./teams.js";

export const MAX_BALANCED_GAP = 0.05;
const MAX_SWAP_COUNT = 200;

export function getTeamTotal(ids, ratingById) {
  return getSum(ids.map((id) => ratingById[id]));
}

/** Returns the difference between the totals of A and B as a fraction of their mean. */
export function getTeamGap(teams, ratingById) {
  const totalA = getTeamTotal(teams.A, ratingById);
  const totalB = getTeamTotal(teams.B, ratingById);
  return Math.abs(totalA - totalB) / ((totalA + totalB) / 2);
}

/**
 * Splits two or more players into teams, within `MAX_BALANCED_GAP` whenever some split is.
 *
 * Team C takes the latest to join. Taking the lowest rated would put a beginner there in most games.
 *
 * @param {object} parameters
 * @param {string[]} parameters.presentIds In join order.
 * @param {Record<string, number>} parameters.ratingById
 * @param {number} parameters.teamSize
 * @param {() => number} parameters.getRandomNumber Returns a number in [0, 1).
 * @returns {{ A: string[], B: string[], C: string[] }}
 */
export function balanceTeams({ presentIds, ratingById, teamSize, getRandomNumber }) {
  const onCourtCount = 2 * Math.min(teamSize, Math.floor(presentIds.length / 2));
  const pickMember = (ids) => ids[Math.floor(getRandomNumber() * ids.length)];
  const isBalanced = (split) => getTeamGap(split, ratingById) <= MAX_BALANCED_GAP;

  let teams = {
    ...dealInSnakeOrder(presentIds.slice(0, onCourtCount), ratingById),
    C: presentIds.slice(onCourtCount),
  };
  for (let swapCount = 0; swapCount < MAX_SWAP_COUNT && !isBalanced(teams); swapCount += 1) {
    teams = swapTeamMembers(teams, pickMember(teams.A), pickMember(teams.B));
  }
  // The first balanced split is also the best seen. Otherwise the full list has one no worse.
  return isBalanced(teams) ? teams : listSplits(teams, ratingById)[0];
}

/** Returns a key that is equal for splits with the same two sides, whichever is called A. */
export function getSplitKey({ A, B }) {
  return [[...A].sort().join(), [...B].sort().join()].sort().join("|");
}

/** Returns the fairest split that is not in `shownKeys`, and starts over when all are. */
export function reshuffleTeams({ teams, ratingById, shownKeys }) {
  const splits = listSplits(teams, ratingById);
  const excludedKeys = [...shownKeys, getSplitKey(teams)];
  const nextSplit = splits.find((split) => !excludedKeys.includes(getSplitKey(split)));
  return nextSplit
    ? { teams: nextSplit, shownKeys: excludedKeys }
    : { teams: splits[0], shownKeys: [] };
}

function dealInSnakeOrder(ids, ratingById) {
  const snakeOrder = ["A", "B", "B", "A"];
  const teams = { A: [], B: [] };
  sortByNumber(ids, (id) => -ratingById[id]).forEach((id, index) => {
    teams[snakeOrder[index % snakeOrder.length]].push(id);
  });
  return teams;
}

/** Lists every split of the members of A and B, fairest first: 126 for 5v5. */
function listSplits(teams, ratingById) {
  // Keeping one member on A excludes mirror images.
  const [fixedId, ...otherIds] = [...teams.A, ...teams.B].sort();
  const splits = listCombinations(otherIds, teams.A.length - 1).map((teammateIds) => ({
    A: [fixedId, ...teammateIds],
    B: omitItems(otherIds, teammateIds),
    C: teams.C,
  }));
  return sortByNumber(splits, (split) => getTeamGap(split, ratingById));
}

function listCombinations(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}
