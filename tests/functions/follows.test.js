import { seedFollows } from "../../dev/fixtures.js";
import { getOutcome } from "../support/callables.js";
import { fetchNotifications, fetchProfile } from "../support/documents.js";
import { createGame } from "../support/games.js";
import { createPlayer, createPlayers } from "../support/players.js";

function followPlayer(follower, followee) {
  return follower.callFunction("followPlayer", { userId: followee.id });
}

async function fetchFollowCounts(player) {
  const { followerCount, followingCount } = await fetchProfile(player);
  return { followerCount, followingCount };
}

describe("following", () => {
  test("counts on both profiles", async () => {
    const players = await createPlayers(2);

    await followPlayer(players[0], players[1]);

    expect(await Promise.all(players.map(fetchFollowCounts))).toEqual([
      { followerCount: 0, followingCount: 1 },
      { followerCount: 1, followingCount: 0 },
    ]);
  });

  test("a second time sends no second notification", async () => {
    const [follower, followee] = await createPlayers(2);
    await followPlayer(follower, followee);
    const [firstNotification] = await fetchNotifications(followee, "new_follower");
    await follower.callFunction("unfollowPlayer", { userId: followee.id });

    await followPlayer(follower, followee);

    expect(await fetchNotifications(followee, "new_follower")).toEqual([firstNotification]);
  });

  test("oneself is refused", async () => {
    const player = await createPlayer();

    expect(await getOutcome(followPlayer(player, player))).toBe("self_target");
  });

  test.each([
    [999, "accepted"],
    [1000, "following_limit"],
  ])("with %i followed already gives %s", async (followingCount, expectedOutcome) => {
    const follower = await createPlayer({ followingCount });

    expect(await getOutcome(followPlayer(follower, await createPlayer()))).toBe(expectedOutcome);
  });
});

describe("blocking", () => {
  async function createBlock() {
    const { gameId, organiser: blocker } = await createGame();
    const blocked = await createPlayer();
    await Promise.all([
      seedFollows(blocker.id, [blocked.id]),
      seedFollows(blocked.id, [blocker.id]),
    ]);
    await blocker.callFunction("blockPlayer", { userId: blocked.id });
    return { gameId, blocker, blocked };
  }

  test("removes follows both ways", async () => {
    const { blocker, blocked } = await createBlock();

    expect(await Promise.all([blocker, blocked].map(fetchFollowCounts))).toEqual([
      { followerCount: 0, followingCount: 0 },
      { followerCount: 0, followingCount: 0 },
    ]);
  });

  test("stops the blocked player from following", async () => {
    const { blocker, blocked } = await createBlock();

    expect(await getOutcome(followPlayer(blocked, blocker))).toBe("blocked");
  });

  test("stops the blocked player from joining the blocker's game", async () => {
    const { gameId, blocked } = await createBlock();

    expect(await getOutcome(blocked.callFunction("joinGame", { gameId }))).toBe("blocked");
  });

  test("ends with an unblock", async () => {
    const { gameId, blocker, blocked } = await createBlock();

    await blocker.callFunction("unblockPlayer", { userId: blocked.id });

    expect(await getOutcome(blocked.callFunction("joinGame", { gameId }))).toBe("accepted");
  });
});
