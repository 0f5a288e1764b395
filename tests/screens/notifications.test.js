import { screen, waitFor } from "@testing-library/react-native";
import { firestore } from "../../functions/common/database.js";
import { writeNotification } from "../../functions/notifications/notifications.js";
import { launchApp } from "../support/app.js";
import { createGame } from "../support/games.js";
import { openTab, pressControl } from "../support/interactions.js";
import { getListItems, loadSecondPage } from "../support/lists.js";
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

  test("on the second page are read once it has loaded", async () => {
    const [player, follower] = await createPlayers(2);
    const batch = firestore.batch();
    for (let index = 1; index <= 21; index += 1) {
      const notification = { type: "new_follower", userId: player.id, eventKey: index };
      writeNotification(batch, notification, { callerId: follower.id, currentTimeMs: index });
    }
    await batch.commit();
    await launchApp({ player });
    await openTab("Alerts");

    await loadSecondPage();

    await waitFor(() => expect(getListItems()[20].readAtMs).toEqual(expect.any(Number)));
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
