import fc from "fast-check";
import { collections, fetchDocuments, firestore } from "../../functions/common/database.js";
import { MINUTE_MS } from "../../functions/domain/durations.js";
import { getOutcome } from "../support/callables.js";
import { fetchGame } from "../support/documents.js";
import { createGame, getIsoTime } from "../support/games.js";
import { createPlayers, getIds } from "../support/players.js";

const PLAYER_COUNT = 14;
const COMMAND_COUNT = 70;
// The first two games conflict. The first has started, so that a result can produce no-shows.
const START_OFFSETS_MS = [-70 * MINUTE_MS, 20 * MINUTE_MS, 55 * MINUTE_MS];

/** Each command acts on a random `game` and `player`; `randomInteger` varies its input. */
const COMMANDS = {
  joinGame: ({ game, player }) =>
    player.callFunction("joinGame", { gameId: game.id, allowWaitlist: true }),
  leaveGame: ({ game, player }) => player.callFunction("leaveGame", { gameId: game.id }),
  checkInPlayer: ({ game, player }) => player.callFunction("checkInPlayer", { gameId: game.id }),
  followPlayer: ({ organiser, player }) =>
    player.callFunction("followPlayer", { userId: organiser.id }),
  changeCapacity: ({ game, organiser, randomInteger }) =>
    organiser.callFunction("updateGame", { gameId: game.id, capacity: 6 + (randomInteger % 3) }),
  changeStart: ({ game, organiser, randomInteger }) =>
    organiser.callFunction("updateGame", {
      gameId: game.id,
      startAt: getIsoTime((20 + randomInteger) * MINUTE_MS),
    }),
  lockTeams({ game, organiser, randomInteger }) {
    const checkedInWaitlistIds = game.waitlistIds.filter((id) => game.checkedInIds.includes(id));
    const ids = [...game.playerIds.slice(randomInteger % 2), ...checkedInWaitlistIds];
    return organiser.callFunction("lockTeams", {
      gameId: game.id,
      teams: { A: ids.slice(0, 2), B: ids.slice(2, 4), C: ids.slice(4) },
    });
  },
  unlockTeams: ({ game, organiser }) => organiser.callFunction("unlockTeams", { gameId: game.id }),
  recordResult: ({ game, organiser }) =>
    organiser.callFunction("recordResult", { gameId: game.id, winner: "A" }),
  giveRespect: ({ game, organiser, player }) =>
    player.callFunction("giveRespect", { gameId: game.id, respects: [{ toUserId: organiser.id }] }),
  cancelGame: ({ game, organiser }) => organiser.callFunction("cancelGame", { gameId: game.id }),
  deleteAccount: ({ player }) => player.callFunction("deleteAccount"),
};
const WEIGHT_BY_COMMAND = {
  joinGame: 20,
  leaveGame: 8,
  checkInPlayer: 6,
  followPlayer: 2,
  changeCapacity: 3,
  changeStart: 2,
  lockTeams: 6,
  unlockTeams: 3,
  recordResult: 3,
  giveRespect: 4,
  cancelGame: 1,
  deleteAccount: 2,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHT_BY_COMMAND).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  gameIndex: fc.nat(START_OFFSETS_MS.length - 1),
  playerIndex: fc.nat(PLAYER_COUNT - 1),
  randomInteger: fc.nat(60),
});

async function fetchByIds(collectionName, ids) {
  const snapshots = await firestore.getAll(...ids.map((id) => collections[collectionName].doc(id)));
  return snapshots.map((snapshot) => snapshot.data());
}

async function fetchState(gameIds, userIds) {
  return {
    games: await fetchByIds("games", gameIds),
    profiles: await fetchByIds("users", userIds),
    schedules: await fetchByIds("schedules", userIds),
    participations: await fetchDocuments(collections.participations.where("gameId", "in", gameIds)),
    respects: await fetchDocuments(collections.respects.where("gameId", "in", gameIds)),
    follows: await fetchDocuments(collections.follows.where("followeeId", "in", userIds)),
  };
}

function expectConsistentGame(game, { participations }) {
  const getUserIds = (...states) =>
    participations
      .filter(({ gameId, state }) => gameId === game.id && states.includes(state))
      .map(({ userId }) => userId)
      .sort();

  expect(getUserIds("joined", "present", "no_show")).toEqual(game.playerIds.toSorted());
  expect(getUserIds("waitlisted")).toEqual(game.waitlistIds.toSorted());
  expect(getUserIds("present")).toEqual(
    Object.values(game.teams ?? {})
      .flat()
      .sort(),
  );

  const openSpotCount = game.capacity - game.playerIds.length;
  const isValidByStatus = {
    open: !game.teams && openSpotCount > 0,
    full: !game.teams && openSpotCount === 0,
    teams_set: Boolean(game.teams),
    finished: Boolean(game.winner),
    cancelled: !game.teams,
  };
  expect(isValidByStatus[game.status]).toBe(true);
}

function expectConsistentPlayer(profile, schedule, { games, participations, respects, follows }) {
  const joinedGames = games.filter(
    (game) => game.status !== "cancelled" && game.playerIds.includes(profile.id),
  );
  const scheduledGames = joinedGames.filter(
    (game) => !(profile.deletedAtMs && game.status === "finished"),
  );
  const entries = Object.entries(schedule?.startTimes ?? {}).map(([gameId, startAt]) => [
    gameId,
    startAt.toMillis(),
  ]);
  expect(entries.sort()).toEqual(scheduledGames.map((game) => [game.id, game.startAtMs]).sort());

  const ownParticipations = participations.filter(({ userId }) => userId === profile.id);
  expect(profile).toMatchObject({
    rating: expect.closeTo(
      ownParticipations.reduce((sum, { ratingChange }) => sum + ratingChange, 1000),
    ),
    gamesPlayed: ownParticipations.filter(
      ({ state, endedAtMs }) => state === "present" && endedAtMs,
    ).length,
    respectCount: respects.filter(({ toUserId }) => toUserId === profile.id).length,
    followerCount: follows.filter(({ followeeId }) => followeeId === profile.id).length,
    followingCount: follows.filter(({ followerId }) => followerId === profile.id).length,
  });
}

test.each([1, 2, 3, 4])(
  "games, participations, schedules and counters agree after each random command of seed %i",
  async (seed) => {
    const players = await createPlayers(PLAYER_COUNT);
    const fixtures = await Promise.all(
      START_OFFSETS_MS.map((startOffsetMs, index) =>
        createGame({
          startOffsetMs,
          capacity: 6,
          players: players.slice(4 * index, 4 * index + 4),
        }),
      ),
    );
    const gameIds = fixtures.map(({ gameId }) => gameId);

    const commands = fc.sample(commandArbitrary, { seed, numRuns: COMMAND_COUNT, unbiased: true });

    for (const { name, gameIndex, playerIndex, randomInteger } of commands) {
      const game = await fetchGame(gameIds[gameIndex]);
      const organiser = players.find((player) => player.id === game.organiserId);

      const outcome = await getOutcome(
        COMMANDS[name]({ game, organiser, player: players[playerIndex], randomInteger }),
      );

      expect(outcome).not.toBe("INTERNAL");
      const state = await fetchState(gameIds, getIds(players));
      state.games.forEach((storedGame) => expectConsistentGame(storedGame, state));
      state.profiles.forEach((profile, index) =>
        expectConsistentPlayer(profile, state.schedules[index], state),
      );
    }
  },
);
