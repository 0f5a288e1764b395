import { collections } from "../../functions/common/database.js";
import { HOUR_MS } from "../../functions/domain/durations.js";
import { omitItems } from "../../functions/domain/lists.js";
import { callFunction, getOutcome } from "../support/callables.js";
import { MUTATION_SCENARIOS } from "../support/callScenarios.js";
import { createAccount, createPlayer, createUniqueId } from "../support/players.js";

const MUTATION_NAMES = Object.keys(MUTATION_SCENARIOS);

const INPUT_BY_OTHER_CALLABLE = {
  requestCode: { email: "ana@rimside.test" },
  verifyCode: { email: "ana@rimside.test", code: "012345" },
  exchangeGoogleCode: { code: "code", codeVerifier: "verifier", nonce: "nonce" },
  getGamePreview: { shareCode: "ABCD2345" },
  searchCities: { query: "Madrid" },
  getFallbackCity: { timeZone: "Europe/Madrid" },
  deleteAccount: { appleAuthorizationCode: "code" },
};
const CALLABLE_NAMES = Object.keys({ ...MUTATION_SCENARIOS, ...INPUT_BY_OTHER_CALLABLE });

/** Calls `name` once per matching input field, with `value` in that field. Returns the distinct outcomes. */
async function getOutcomesForValue(name, value, fieldPattern = /./) {
  const { caller, input } = INPUT_BY_OTHER_CALLABLE[name]
    ? { caller: await createPlayer(), input: INPUT_BY_OTHER_CALLABLE[name] }
    : await MUTATION_SCENARIOS[name]();
  const outcomes = new Set();
  for (const fieldName of Object.keys(input).filter((key) => fieldPattern.test(key))) {
    outcomes.add(await getOutcome(caller.callFunction(name, { ...input, [fieldName]: value })));
  }
  return [...outcomes];
}

test.each(CALLABLE_NAMES)("%s refuses a wrong type in each field", async (name) => {
  expect(await getOutcomesForValue(name, [[true]])).toEqual(["invalid_argument"]);
});

test.each(CALLABLE_NAMES)("%s refuses an oversized value in each field", async (name) => {
  expect(await getOutcomesForValue(name, "n".repeat(100_000))).toEqual(["invalid_argument"]);
});

test.each(omitItems(MUTATION_NAMES, ["saveProfile", "deleteAccount"]))(
  "%s refuses a slash in each id",
  async (name) => {
    expect(await getOutcomesForValue(name, "games/other", /Id$/)).toEqual(["invalid_argument"]);
  },
);

test.each([...MUTATION_NAMES, "searchCities", "getFallbackCity"])(
  "%s refuses a signed-out caller",
  async (name) => {
    expect(await getOutcome(callFunction(name))).toBe("unauthenticated");
  },
);

test.each(omitItems(MUTATION_NAMES, ["deleteAccount"]))(
  "%s refuses a deleted account",
  async (name) => {
    const player = await createPlayer({ deletedAtMs: Date.now() });

    expect(
      await getOutcome(player.callFunction(name, { displayName: createUniqueId(), selfLevel: 3 })),
    ).toBe("account_deleted");
  },
);

test("joinGame refuses an account without a profile", async () => {
  const account = await createAccount();

  expect(await getOutcome(account.callFunction("joinGame", { gameId: "any" }))).toBe(
    "profile_required",
  );
});

test.each([
  ["updateCourt", "not_court_creator"],
  ["updateGame", "not_organiser"],
  ["cancelGame", "not_organiser"],
  ["repeatGame", "not_organiser"],
  ["transferGame", "not_organiser"],
  ["lockTeams", "not_organiser"],
  ["unlockTeams", "not_organiser"],
  ["recordResult", "not_organiser"],
  ["checkInPlayer", "not_participant"],
  ["giveRespect", "not_present"],
])("%s refuses an unrelated player with %s", async (name, expectedReason) => {
  const { input } = await MUTATION_SCENARIOS[name]();
  const nonMember = await createPlayer();

  expect(await getOutcome(nonMember.callFunction(name, input))).toBe(expectedReason);
});

describe.each([
  ["createCourt", "courts"],
  ["createGame", "games"],
  ["repeatGame", "games"],
  ["createReport", "reports"],
])("the daily limit of %s", (name, collectionName) => {
  test.each([
    [19, 23, "accepted"],
    [20, 23, "rate_limited"],
    [20, 25, "accepted"],
  ])("after %i calls %i hours ago gives %s", async (callCount, hourCount, expectedOutcome) => {
    const { caller, input } = await MUTATION_SCENARIOS[name]();
    const eventTimesMs = Array(callCount).fill(Date.now() - hourCount * HOUR_MS);
    await collections.rateLimits.doc(`${collectionName}_${caller.id}`).set({ eventTimesMs });

    expect(await getOutcome(caller.callFunction(name, input))).toBe(expectedOutcome);
  });
});
