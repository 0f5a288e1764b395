import { screen, waitFor } from "@testing-library/react-native";
import { launchApp } from "../support/app.js";
import { createGame } from "../support/games.js";
import { openTab, pressControl } from "../support/interactions.js";
import { createPlayers } from "../support/players.js";

describe("notifications", () => {
  async function launchWithUnreadNotification() {
    const [player, follower] = await createPlayers(2);
    await follower.callFunction("followPlayer", { userId: player.id });
    await launchApp({ player });
    await screen.findByLabelText("Alerts, 1 unread");
    return { player, follower };
  }

  test("from before the launch are listed in Alerts and not flashed", async () => {
    const { follower } = await launchWithUnreadNotification();

    await openTab("Alerts");

    expect(
      await screen.findAllByText(`${follower.displayName} started following you.`),
    ).toHaveLength(1);
  });

  test("are marked read when Alerts is opened", async () => {
    await launchWithUnreadNotification();

    await openTab("Alerts");

    expect(await screen.findByLabelText("Alerts")).toBeOnTheScreen();
  });

  test("open their game from the flash message", async () => {
    const { game, gameId, organiser } = await createGame();
    const { pushService } = (await launchApp({ player: organiser })).services;
    await waitFor(() => expect(pushService.registrationEvents).toEqual(["register"]));

    pushService.emitMessage({ ...game, gameId, type: "game_reminder" });
    await pressControl("Your game starts soon");

    expect(await screen.findByText("Players 1/8")).toBeOnTheScreen();
  });
});
