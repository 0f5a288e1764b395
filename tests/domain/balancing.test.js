import fc from "fast-check";
import {
  balanceTeams,
  getSplitKey,
  getTeamGap,
  reshuffleTeams,
} from "../../functions/domain/balancing.js";
import { getTeamMemberIds } from "../../functions/domain/teams.js";

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };

function createRoster(ratings) {
  const presentIds = ratings.map((_, index) => `p${index}`);
  return {
    presentIds,
    ratingById: Object.fromEntries(presentIds.map((id, index) => [id, ratings[index]])),
  };
}

function createRandomSource(seed) {
  const numbers = fc.sample(fc.nat(999), { seed, numRuns: 400, unbiased: true });
  return () => numbers.pop() / 1000;
}

function balanceRatings(ratings, teamSize, seed = 1) {
  const roster = createRoster(ratings);
  const teams = balanceTeams({ ...roster, teamSize, getRandomNumber: createRandomSource(seed) });
  return { ...roster, teams, gap: getTeamGap(teams, roster.ratingById) };
}

/** Finds the smallest gap by trying every bit mask, independently of the code under test. */
function findSmallestGap(ratings) {
  const total = ratings.reduce((sum, rating) => sum + rating);
  let smallestGap = Infinity;
  for (let mask = 0; mask < 2 ** ratings.length; mask += 1) {
    const side = ratings.filter((_, index) => mask & (1 << index));
    if (side.length * 2 !== ratings.length) continue;
    const sideTotal = side.reduce((sum, rating) => sum + rating);
    smallestGap = Math.min(smallestGap, Math.abs(2 * sideTotal - total) / (total / 2));
  }
  return smallestGap;
}

describe("balanceTeams", () => {
  const ratingsArbitrary = fc.array(fc.integer({ min: 700, max: 1600 }), {
    minLength: 2,
    maxLength: 20,
  });
  const teamSizeArbitrary = fc.integer({ min: 3, max: 5 });

  test("deals in snake order", () => {
    const { teams } = balanceRatings([1200, 1150, 1100, 1000, 950, 900], 3);
    expect(teams).toEqual({ A: ["p0", "p3", "p4"], B: ["p1", "p2", "p5"], C: [] });
  });

  test("swaps players when the snake deal is more than 5% apart", () => {
    // The snake deal gives 3300 against 2900.
    expect(balanceRatings([1300, 1050, 1050, 1000, 1000, 800], 3).gap).toBeLessThanOrEqual(0.05);
  });

  test("takes the fairest split when the random swaps miss it", () => {
    const roster = createRoster([1450, 1000, 1000, 1000, 1000, 1000, 950, 950, 950, 950]);
    const teams = balanceTeams({ ...roster, teamSize: 5, getRandomNumber: () => 0 });
    expect(teams.A).toEqual(["p0", "p6", "p7", "p8", "p9"]);
  });

  test("puts the latest to join on team C, whatever their rating", () => {
    expect(balanceRatings([900, 900, 900, 900, 900, 900, 1500, 800], 3).teams.C).toEqual([
      "p6",
      "p7",
    ]);
  });

  test("puts the odd player of a short game on team C", () => {
    expect(balanceRatings([1000, 1000, 1000], 5).teams).toEqual({
      A: ["p0"],
      B: ["p1"],
      C: ["p2"],
    });
  });

  test("assigns every player exactly once", () => {
    const property = fc.property(
      ratingsArbitrary,
      teamSizeArbitrary,
      fc.nat(),
      (ratings, teamSize, seed) => {
        const { teams, presentIds } = balanceRatings(ratings, teamSize, seed);
        expect(getTeamMemberIds(teams).sort()).toEqual(presentIds.sort());
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("reaches 5% whenever some split does, and otherwise the smallest gap", () => {
    const property = fc.property(
      ratingsArbitrary,
      teamSizeArbitrary,
      fc.nat(),
      (ratings, teamSize, seed) => {
        const { teams, gap } = balanceRatings(ratings, teamSize, seed);
        const smallestGap = findSmallestGap(ratings.slice(0, 2 * teams.A.length));
        expect(gap).toBeLessThanOrEqual(Math.max(0.05, smallestGap));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("reshuffleTeams", () => {
  function listShownTeams(ratings, reshuffleCount) {
    const { teams, ratingById } = balanceRatings(ratings, 5);
    const states = [{ teams, shownKeys: [] }];
    while (states.length <= reshuffleCount) {
      states.push(reshuffleTeams({ ...states.at(-1), ratingById }));
    }
    return states.map((state) => state.teams);
  }

  test("shows splits in ascending order of gap", () => {
    const shownTeams = listShownTeams([1300, 1200, 1100, 1000], 2);
    expect(shownTeams.map((teams) => teams.A)).toEqual([
      ["p0", "p3"],
      ["p0", "p2"],
      ["p0", "p1"],
    ]);
  });

  test("wraps around to the first split after the last", () => {
    expect(listShownTeams([1300, 1200, 1100, 1000], 3).at(-1).A).toEqual(["p0", "p3"]);
  });

  test("shows all 126 splits of a 5v5 before repeating one", () => {
    const shownTeams = listShownTeams(Array(10).fill(1000), 125);
    expect(new Set(shownTeams.map(getSplitKey)).size).toBe(126);
  });
});
