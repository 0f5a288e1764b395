import { screen, waitFor } from "@testing-library/react-native";
import { seedFollows } from "../../dev/fixtures.js";
import { collections, firestore } from "../../functions/common/database.js";
import { launchApp } from "../support/app.js";
import { createFinishedGame, createGame } from "../support/games.js";
import { openTab, pressControl } from "../support/interactions.js";
import { getListItems, loadSecondPage } from "../support/lists.js";
import { createPlayer, createPlayers, createUniqueId } from "../support/players.js";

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

describe("the second page", () => {
  /** Opens a Feed with 20 activities of one player, and then one of `laterFollowee`. */
  async function openTwoPageFeed() {
    const [player, followee, laterFollowee] = await createPlayers(3);
    await seedFollows(player.id, [followee.id, laterFollowee.id]);
    const batch = firestore.batch();
    for (let index = 0; index <= 20; index += 1) {
      const userId = index === 0 ? laterFollowee.id : followee.id;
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
    return { player, laterFollowee };
  }

  test("loads at the end of the list", async () => {
    const { laterFollowee } = await openTwoPageFeed();

    await loadSecondPage();

    expect(getListItems()[20]).toMatchObject({ userId: laterFollowee.id });
  });

  test("loses a player's activity when they are blocked", async () => {
    const { player, laterFollowee } = await openTwoPageFeed();
    await loadSecondPage();

    await player.callFunction("blockPlayer", { userId: laterFollowee.id });

    await waitFor(() => expect(getListItems()).toHaveLength(20));
  });
});

test("opens an item's game", async () => {
  const { gameId, court } = await createGame();
  const [player, followee] = await createPlayers(2);
  await seedFollows(player.id, [followee.id]);
  await followee.callFunction("joinGame", { gameId });
  await launchApp({ player });
  await openTab("Feed");

  await pressControl(court.name);

  expect(await screen.findByText("Players 2/8")).toBeOnTheScreen();
});

test("updates an item when its game is cancelled", async () => {
  const { gameId, organiser } = await createGame();
  const [player, followee] = await createPlayers(2);
  await seedFollows(player.id, [followee.id]);
  await followee.callFunction("joinGame", { gameId });
  await launchApp({ player });
  await openTab("Feed");
  await screen.findByText("3v3 · Needs 4 more");

  await organiser.callFunction("cancelGame", { gameId });

  expect(await screen.findByText("3v3 · Cancelled")).toBeOnTheScreen();
});

test("suggests past opponents when empty", async () => {
  const { players } = await createFinishedGame({ teamSizes: [1, 1, 0] });
  await launchApp({ player: players[0] });

  await openTab("Feed");

  expect(
    await screen.findByRole("button", { name: `Follow ${players[1].displayName}` }),
  ).toBeOnTheScreen();
});
