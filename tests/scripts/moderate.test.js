import { waitForSignInCode } from "../../dev/backend/mailInbox.js";
import { callFunction, getOutcome } from "../support/callables.js";
import { runScript } from "../support/commands.js";
import { fetchCourt, fetchGame, fetchProfile } from "../support/documents.js";
import { createCourt, createGame } from "../support/games.js";
import { createPlayer } from "../support/players.js";

function runModeration(...commandArguments) {
  return runScript("scripts/moderate.js", ...commandArguments);
}

async function createReportedGame() {
  const fixture = await createGame({ playerCount: 2, note: "Buy my shoes" });
  await fixture.players[1].callFunction("createReport", {
    requestId: "first",
    targetType: "game",
    targetId: fixture.gameId,
    reason: "spam",
  });
  return fixture;
}

test("lists a report with the reported content", async () => {
  const { gameId } = await createReportedGame();

  const { stdout } = await runModeration("list");

  expect(stdout).toMatch(new RegExp(`game ${gameId}: spam.*\\n.*\\n.*"note":"Buy my shoes"`));
});

test("no longer lists a dismissed report", async () => {
  const { gameId } = await createReportedGame();

  await runModeration("dismiss", gameId);

  expect((await runModeration("list")).stdout).not.toContain(gameId);
});

test("remove-game clears the note", async () => {
  const { gameId } = await createReportedGame();

  await runModeration("remove-game", gameId);

  expect((await fetchGame(gameId)).note).toBeNull();
});

test("remove-game cancels an unfinished game", async () => {
  const { gameId } = await createGame();

  await runModeration("remove-game", gameId);

  expect((await fetchGame(gameId)).status).toBe("cancelled");
});

test("remove-court clears the court's name and position", async () => {
  const court = await createCourt();

  await runModeration("remove-court", court.id);

  expect(await fetchCourt(court.id)).toMatchObject({ name: "Removed court", lat: null });
});

test("remove-court cancels the court's games", async () => {
  const { gameId, court } = await createGame();

  await runModeration("remove-court", court.id);

  expect((await fetchGame(gameId)).status).toBe("cancelled");
});

test("renames a court", async () => {
  const court = await createCourt();

  await runModeration("rename-court", court.id, "Mill Park");

  expect((await fetchCourt(court.id)).name).toBe("Mill Park");
});

test("replaces a player's name and removes their photo", async () => {
  const player = await createPlayer({
    photoId: "photo",
    photoUrl: "https://rimside.test/photos/photo",
  });

  await runModeration("reset-profile", player.id);

  expect(await fetchProfile(player)).toMatchObject({
    displayName: expect.stringMatching(/^Player [0-9a-f]{8}$/),
    photoUrl: null,
  });
});

describe("a suspension", () => {
  async function createSuspendedOrganiser() {
    const fixture = await createGame();
    await runModeration("suspend", fixture.organiser.id);
    return fixture;
  }

  test("cancels the player's games", async () => {
    const { gameId } = await createSuspendedOrganiser();

    expect((await fetchGame(gameId)).status).toBe("cancelled");
  });

  test("locks out the player's unexpired token", async () => {
    const { gameId, organiser } = await createSuspendedOrganiser();

    expect(await getOutcome(organiser.callFunction("cancelGame", { gameId }))).toBe(
      "account_suspended",
    );
  });

  test("prevents a new sign-in", async () => {
    const { email } = (await createSuspendedOrganiser()).organiser;
    await callFunction("requestCode", { email });

    expect(
      await getOutcome(callFunction("verifyCode", { email, code: await waitForSignInCode(email) })),
    ).toBe("account_suspended");
  });

  test("ends with restore", async () => {
    const { gameId, organiser } = await createSuspendedOrganiser();

    await runModeration("restore", organiser.id);

    expect(await getOutcome(organiser.callFunction("cancelGame", { gameId }))).toBe("accepted");
  });
});

test("deletes an account by its address", async () => {
  const player = await createPlayer();

  await runModeration("delete-account", player.email);

  expect((await fetchProfile(player)).displayName).toBe("Former player");
});

test("names a target that does not exist", async () => {
  expect(await runModeration("suspend", "nobody")).toMatchObject({
    exitCode: 1,
    stderr: "player nobody does not exist\n",
  });
});
