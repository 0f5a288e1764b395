import { getOutcome, getSortedOutcomes } from "../support/callables.js";
import { fetchProfile, fetchRatings } from "../support/documents.js";
import { createJpegBase64 } from "../support/photos.js";
import { createAccount, createPlayer, createPlayers, createUniqueId } from "../support/players.js";

function saveProfile(account, fields) {
  return account.callFunction("saveProfile", {
    displayName: account.displayName ?? createUniqueId(),
    selfLevel: 3,
    ...fields,
  });
}

test("starts a level 5 player as a Rookie rated 1100", async () => {
  const account = await createAccount();

  await saveProfile(account, { selfLevel: 5 });

  expect(await fetchProfile(account)).toMatchObject({
    authId: account.id,
    rating: 1100,
    rank: "Rookie",
    gamesPlayed: 0,
  });
});

test("ignores a rating or rank in the input", async () => {
  const account = await createAccount();

  await saveProfile(account, { rating: 3000, rank: "Legend" });

  expect(await fetchProfile(account)).toMatchObject({ rating: 1000, rank: "Rookie" });
});

test.each([
  [{}, 900],
  [{ gamesPlayed: 1 }, 1000],
  [{ noShowCount: 1 }, 1000],
])("after %j, a change to level 1 gives the rating %i", async (history, expectedRating) => {
  const player = await createPlayer(history);

  await saveProfile(player, { selfLevel: 1 });

  expect(await fetchRatings([player])).toEqual([expectedRating]);
});

test("refuses a name that differs from a taken one only in case and invisible characters", async () => {
  const [owner, otherPlayer] = await createPlayers(2);

  const call = saveProfile(otherPlayer, {
    displayName: `\u200D${owner.displayName.toUpperCase()}`,
  });

  expect(await getOutcome(call)).toBe("display_name_conflict");
});

test("gives a name to one of two simultaneous callers", async () => {
  const displayName = createUniqueId();
  const players = await createPlayers(2);

  const outcomes = await getSortedOutcomes(
    players.map((player) => saveProfile(player, { displayName })),
  );

  expect(outcomes).toEqual(["accepted", "display_name_conflict"]);
});

test("releases the old name on a rename", async () => {
  const [owner, otherPlayer] = await createPlayers(2);
  await saveProfile(owner, { displayName: createUniqueId() });

  expect(await getOutcome(saveProfile(otherPlayer, { displayName: owner.displayName }))).toBe(
    "accepted",
  );
});

test("keeps a name reserved when its owner saves it again", async () => {
  const [owner, otherPlayer] = await createPlayers(2);
  await saveProfile(owner);

  expect(await getOutcome(saveProfile(otherPlayer, { displayName: owner.displayName }))).toBe(
    "display_name_conflict",
  );
});

test.each([
  ["an offensive name", { displayName: "sh1t head" }, "offensive_text"],
  ["the name of deleted players", { displayName: "former PLAYER" }, "display_name_conflict"],
  ["a photo above 100 KB", { photoBase64: createJpegBase64(100 * 1024 + 1) }, "photo_too_large"],
  ["a photo that is not a JPEG", { photoBase64: btoa("<svg/>") }, "photo_invalid"],
])("refuses %s", async (_, fields, expectedReason) => {
  expect(await getOutcome(saveProfile(await createAccount(), fields))).toBe(expectedReason);
});

describe("a photo", () => {
  async function createPlayerWithPhoto() {
    const player = await createPlayer();
    await saveProfile(player, { photoBase64: createJpegBase64() });
    return { player, photoUrl: (await fetchProfile(player)).photoUrl };
  }

  test("is served from photoUrl", async () => {
    const { photoUrl } = await createPlayerWithPhoto();

    const response = await fetch(photoUrl);

    expect(response.headers.get("content-type")).toBe("image/jpeg");
    expect(Buffer.from(await response.arrayBuffer()).toString("base64")).toBe(createJpegBase64());
  });

  test("stays when a save omits it", async () => {
    const { player, photoUrl } = await createPlayerWithPhoto();

    await saveProfile(player);

    expect((await fetchProfile(player)).photoUrl).toBe(photoUrl);
  });

  test("is no longer served after its removal", async () => {
    const { player, photoUrl } = await createPlayerWithPhoto();

    await saveProfile(player, { photoBase64: null });

    expect((await fetch(photoUrl)).status).toBe(404);
  });
});
