import { collections } from "../../functions/common/database.js";
import { HOUR_MS } from "../../functions/domain/durations.js";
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

describe.each([...new Set([...MUTATION_NAMES, ...Object.keys(INPUT_BY_OTHER_CALLABLE)])])(
  "%s",
  (name) => {
    let scenario;
    beforeAll(async () => {
      const input = INPUT_BY_OTHER_CALLABLE[name];
      scenario = input ? { caller: await createPlayer(), input } : await MUTATION_SCENARIOS[name]();
    });

    /** Returns the fields that are not refused as invalid_argument when set to `value`. */
    async function findUnguardedFields(value, fieldPattern = /./) {
      const unguardedFields = [];
      for (const fieldName of Object.keys(scenario.input).filter((key) => fieldPattern.test(key))) {
        const outcome = await getOutcome(
          scenario.caller.callFunction(name, { ...scenario.input, [fieldName]: value }),
        );
        if (outcome !== "invalid_argument") unguardedFields.push({ fieldName, outcome });
      }
      return unguardedFields;
    }

    test("refuses a wrong type in each field", async () => {
      expect(await findUnguardedFields([[true]])).toEqual([]);
    });

    test("refuses an oversized value in each field", async () => {
      expect(await findUnguardedFields("n".repeat(100_000))).toEqual([]);
    });

    test("refuses a slash in each id", async () => {
      expect(await findUnguardedFields("games/other", /Id$/)).toEqual([]);
    });
  },
);

test.each([...MUTATION_NAMES, "searchCities", "getFallbackCity"])(
  "%s refuses a signed-out caller",
  async (name) => {
    expect(await getOutcome(callFunction(name))).toBe("unauthenticated");
  },
);

test.each(MUTATION_NAMES.filter((name) => name !== "deleteAccount"))(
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
])("%s refuses a stranger with %s", async (name, expectedReason) => {
  const { input } = await MUTATION_SCENARIOS[name]();
  const stranger = await createPlayer();

  expect(await getOutcome(stranger.callFunction(name, input))).toBe(expectedReason);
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
