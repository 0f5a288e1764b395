import { FlashList } from "@shopify/flash-list";
import { act, screen, waitFor } from "@testing-library/react-native";
import { seedFollows } from "../../dev/fixtures.js";
import { collections, firestore } from "../../functions/common/database.js";
import { DAY_MS } from "../../functions/domain/durations.js";
import { launchApp } from "../support/app.js";
import { fetchMatches } from "../support/documents.js";
import { createFinishedGame, createGame } from "../support/games.js";
import {
  fillField,
  getGameLink,
  launchAtGame,
  openTab,
  pressControl,
  pressInOverlay,
  selectMenuItem,
} from "../support/interactions.js";
import { createPlayer, createPlayers, createUniqueId } from "../support/players.js";

describe("the Feed", () => {
  test("is in order and complete across pages for a player who follows 100 others", async () => {
    const { services } = await launchApp({ player: await createPlayer() });
    const userIds = Array.from({ length: 100 }, () => createUniqueId());
    // Groups of three share a time, so that page boundaries fall between equal times.
    const activities = Array.from({ length: 130 }, (_, index) => ({
      id: `${userIds[0]}_${999 - index}`,
      userId: userIds[(index * 37) % 100],
      createdAtMs: 1_000_000 - Math.floor(index / 3),
    }));
    const batch = firestore.batch();
    for (const activity of activities) batch.set(collections.activities.doc(activity.id), activity);
    await batch.commit();
    const pages = services.followService.getActivityPages(userIds);

    const loadedItems = [];
    let page = await new Promise((onData, onError) =>
      pages.subscribeToFirstPage({ onData, onError }),
    );
    while (page.length > 0) {
      loadedItems.push(...page);
      page = await pages.fetchPageAfter(page.at(-1));
    }

    expect(loadedItems).toEqual(activities);
  });

  test("loads the next page at the end of the list", async () => {
    const [player, friend, formerRival] = await createPlayers(3);
    await seedFollows(player.id, [friend.id, formerRival.id]);
    const batch = firestore.batch();
    for (let index = 0; index <= 20; index += 1) {
      const userId = index === 0 ? formerRival.id : friend.id;
      batch.set(collections.activities.doc(), {
        userId,
        type: "rank_up",
        refId: "Starter",
        createdAtMs: index,
      });
    }
    await batch.commit();
    await launchApp({ player });
    await openTab("Feed");
    await screen.findAllByText(`${friend.displayName} ranked up`);
    const getListProps = () => screen.UNSAFE_getByType(FlashList.type).props;

    act(() => getListProps().onEndReached());

    await waitFor(() => expect(getListProps().data[20]).toMatchObject({ userId: formerRival.id }));
  });

  test("opens an item's game", async () => {
    const { gameId, court } = await createGame();
    const [player, friend] = await createPlayers(2);
    await seedFollows(player.id, [friend.id]);
    await friend.callFunction("joinGame", { gameId });
    await launchApp({ player });
    await openTab("Feed");

    await pressControl(court.name);

    expect(await screen.findByText("Players 2/8")).toBeOnTheScreen();
  });

  test("suggests past opponents when empty", async () => {
    const { players } = await createFinishedGame({ teamSizes: [1, 1, 0] });
    await launchApp({ player: players[0] });

    await openTab("Feed");

    expect(
      await screen.findByRole("button", { name: `Follow ${players[1].displayName}` }),
    ).toBeOnTheScreen();
  });
});

test("lists a player's followers", async () => {
  const [player, follower] = await createPlayers(2);
  await seedFollows(follower.id, [player.id]);
  await launchApp({ player });
  await openTab("Profile");

  await pressControl("Followers: 1");

  expect(await screen.findByText(follower.displayName)).toBeOnTheScreen();
});

test("unfollows a player from the Following list", async () => {
  const [player, friend] = await createPlayers(2);
  await seedFollows(player.id, [friend.id]);
  await launchApp({ player });
  await openTab("Profile");
  await pressControl("Following: 1");
  await pressControl(friend.displayName);

  await pressControl(`Unfollow ${friend.displayName}`);

  expect(await screen.findByLabelText("Followers: 0")).toBeOnTheScreen();
});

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

  test("lose their badge when Alerts is opened", async () => {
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

describe("safety", () => {
  test("sends a report about a game", async () => {
    const { game, gameId } = await createGame();
    await launchAtGame(await createPlayer(), game);

    await selectMenuItem("Report game");
    await pressControl("Spam or fake", "radio");
    await fillField("Details (optional)", "Sells shoes");
    await pressControl("Send report");

    await screen.findByText("Players 1/8");
    expect(await fetchMatches("reports", "targetId", gameId)).toMatchObject([
      { reason: "spam", comment: "Sells shoes" },
    ]);
  });

  test("hides a blocked organiser's games, except one that the player has joined", async () => {
    const { game, court, organiser, players } = await createGame({ playerCount: 2 });
    await createGame({ court, players: [organiser], startOffsetMs: 2 * DAY_MS });
    const { openLink } = await launchApp({ player: players[1], position: court });
    await screen.findByText("2 games ahead");
    openLink(getGameLink(game));
    await pressControl(`${organiser.displayName}, Organiser`);

    await selectMenuItem("Block player");
    await pressInOverlay("Block");
    await screen.findByText("Unblock");
    await pressControl("Back");
    await pressControl("Back");

    expect(await screen.findByText("1 game ahead")).toBeOnTheScreen();
  });

  test("unblocks a player from the settings", async () => {
    const [player, other] = await createPlayers(2);
    await player.callFunction("blockPlayer", { userId: other.id });
    await launchApp({ player });
    await openTab("Profile");
    await pressControl("Blocked players");

    await pressControl(`Unblock ${other.displayName}`);

    expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
  });
});
