import { screen } from "@testing-library/react-native";
import { fetchMatches } from "../support/documents.js";
import { createFinishedGame, createLockedGame } from "../support/games.js";
import { launchAtGame, pressControl } from "../support/interactions.js";

test("names a no-show in the result's confirmation", async () => {
  const { game, organiser, players } = await createLockedGame({ absentCount: 1 });
  await launchAtGame(organiser, game);
  await pressControl("Record result");

  await pressControl("Draw", "radio");
  await pressControl("Save result");

  expect(
    await screen.findByText(new RegExp(`${players[2].displayName} didn't show up`)),
  ).toBeOnTheScreen();
});

test("sends a respect with its tag", async () => {
  const { game, gameId, players } = await createFinishedGame();
  await launchAtGame(players[0], game);
  await pressControl("Give respect");

  await pressControl(players[1].displayName, "checkbox");
  await pressControl("Defense", "radio");
  await pressControl("Give respect");

  await screen.findByText("Won +8");
  expect(await fetchMatches("respects", "gameId", gameId)).toMatchObject([
    { toUserId: players[1].id, tag: "Defense" },
  ]);
});

test("asks for teams again when they unlock while Record result is open", async () => {
  const { game, organiser, players } = await createLockedGame();
  await launchAtGame(organiser, game);
  await pressControl("Record result");
  await screen.findByRole("radio", { name: "Team A" });

  await players[1].callFunction("deleteAccount");

  expect(await screen.findByText("The teams were unlocked")).toBeOnTheScreen();
});
