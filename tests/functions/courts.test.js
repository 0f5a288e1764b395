import { getOutcome } from "../support/callables.js";
import { fetchCourt } from "../support/documents.js";
import { createCourt, createGame, createUniquePosition } from "../support/games.js";
import { createPlayer, createUniqueId } from "../support/players.js";

function getCourtInput(fields) {
  return {
    requestId: createUniqueId(),
    name: "Mill Street",
    hoops: 2,
    ...createUniquePosition(),
    ...fields,
  };
}

describe("createCourt", () => {
  test.each([
    ["a name without extra spaces", { name: " Mill  Street " }, { name: "Mill Street" }],
    ["the position's time zone", { lat: 40.73, lng: -73.99 }, { timeZone: "America/New_York" }],
    ["null for blank and omitted fields", { address: " " }, { address: null, surface: null }],
  ])("stores %s", async (_, fields, expectedFields) => {
    const player = await createPlayer();

    const { courtId } = await player.callFunction("createCourt", getCourtInput(fields));

    expect(await fetchCourt(courtId)).toMatchObject(expectedFields);
  });

  test("makes the caller the court's creator", async () => {
    const player = await createPlayer();

    const { courtId } = await player.callFunction("createCourt", getCourtInput());

    expect((await fetchCourt(courtId)).createdBy).toBe(player.id);
  });

  test.each([
    [{ name: "  " }, "court_name_invalid"],
    [{ name: "n".repeat(61) }, "court_name_invalid"],
    [{ address: "n".repeat(121) }, "address_too_long"],
    [{ name: "Shit court" }, "offensive_text"],
    [{ hoops: 9 }, "invalid_argument"],
    [{ lat: 91 }, "invalid_argument"],
  ])("refuses %j with %s", async (fields, expectedReason) => {
    const player = await createPlayer();

    expect(await getOutcome(player.callFunction("createCourt", getCourtInput(fields)))).toBe(
      expectedReason,
    );
  });
});

describe("updateCourt", () => {
  async function createOwnCourt() {
    const creator = await createPlayer();
    const court = await createCourt({ createdBy: creator.id });
    return { creator, court, input: { ...court, courtId: court.id } };
  }

  test("moves the pin of a court without games", async () => {
    const { creator, court, input } = await createOwnCourt();

    await creator.callFunction("updateCourt", { ...input, lat: -55 });

    expect((await fetchCourt(court.id)).lat).toBe(-55);
  });

  test("refuses to move the pin of a court with an unfinished game", async () => {
    const { creator, court, input } = await createOwnCourt();
    await createGame({ court });

    expect(await getOutcome(creator.callFunction("updateCourt", { ...input, lat: -55 }))).toBe(
      "court_has_games",
    );
  });

  test("renames a court with an unfinished game", async () => {
    const { creator, court, input } = await createOwnCourt();
    await createGame({ court });

    await creator.callFunction("updateCourt", { ...input, name: "The Cage" });

    expect((await fetchCourt(court.id)).name).toBe("The Cage");
  });
});
