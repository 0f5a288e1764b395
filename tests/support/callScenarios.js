import { seedFollows } from "../../dev/fixtures.js";
import { getBlockRef } from "../../functions/common/database.js";
import { DAY_MS } from "../../functions/domain/durations.js";
import {
  createCourt,
  createFinishedGame,
  createFullGame,
  createGame,
  createGameDayGame,
  createLockedGame,
  getIsoTime,
} from "./games.js";
import { createPlayer, createPlayers, createUniqueId } from "./players.js";

// Each scenario seeds what one callable needs, and returns a `caller` and an `input` that succeed.

async function createGameScenario(fixturePromise, input) {
  const { gameId, organiser, players } = await fixturePromise;
  return { caller: organiser, players, input: { gameId, ...input } };
}

async function createPlayerScenario(prepareDocuments) {
  const players = await createPlayers(2);
  await prepareDocuments?.(players[0].id, players[1].id);
  return { caller: players[0], players, input: { userId: players[1].id } };
}

async function createCourtScenario(getInput) {
  const caller = await createPlayer();
  const { id, name, lat, lng, hoops } = await createCourt({ createdBy: caller.id });
  return {
    caller,
    players: [caller],
    input: getInput(id, { name, lat, lng, hoops, address: "Pier 3", surface: "wood" }),
  };
}

export const MUTATION_SCENARIOS = {
  createCourt: () => createCourtScenario((courtId, fields) => ({ requestId: "first", ...fields })),
  updateCourt: () => createCourtScenario((courtId, fields) => ({ courtId, ...fields })),
  createGame: () =>
    createCourtScenario((courtId) => ({
      requestId: "first",
      courtId,
      startAt: getIsoTime(DAY_MS),
      format: "3v3",
      capacity: 8,
      note: "North hoop",
    })),
  createReport: () =>
    createCourtScenario((targetId) => ({
      requestId: "first",
      targetType: "court",
      targetId,
      reason: "incorrect",
      comment: "Demolished",
    })),
  saveProfile: () => createCourtScenario(() => ({ displayName: createUniqueId(), selfLevel: 2 })),

  updateGame: () =>
    createGameScenario(createGame({ playerCount: 2 }), {
      startAt: getIsoTime(2 * DAY_MS),
      capacity: 10,
      note: "North hoop",
    }),
  repeatGame: () => createGameScenario(createGame({ playerCount: 2 }), { requestId: "first" }),
  cancelGame: () => createGameScenario(createGame({ playerCount: 2 })),
  checkInPlayer: () => createGameScenario(createGameDayGame()),
  unlockTeams: () => createGameScenario(createLockedGame()),
  recordResult: () => createGameScenario(createLockedGame(), { winner: "A" }),

  async joinGame() {
    return { ...(await createGameScenario(createGame())), caller: await createPlayer() };
  },
  async leaveGame() {
    const scenario = await createGameScenario(createFullGame({ waitlistCount: 2 }));
    return { ...scenario, caller: scenario.players[1] };
  },
  async transferGame() {
    const players = await createPlayers(2);
    return createGameScenario(createGame({ players }), { userId: players[1].id });
  },
  async lockTeams() {
    const players = await createPlayers(2);
    return createGameScenario(createGameDayGame({ players }), {
      teams: { A: [players[0].id], B: [players[1].id], C: [] },
    });
  },
  async giveRespect() {
    const fixture = await createFinishedGame();
    return createGameScenario(fixture, {
      respects: [{ toUserId: fixture.players[1].id, tag: "Defense" }],
    });
  },
  async deleteAccount() {
    const { players } = await createFullGame({ waitlistCount: 2 });
    return { caller: players[1], players, input: {} };
  },

  followPlayer: () => createPlayerScenario(),
  unfollowPlayer: () => createPlayerScenario((callerId, userId) => seedFollows(callerId, [userId])),
  blockPlayer: () => createPlayerScenario((callerId, userId) => seedFollows(userId, [callerId])),
  unblockPlayer: () =>
    createPlayerScenario((blockerId, blockedId) =>
      getBlockRef(blockerId, blockedId).set({ blockerId, blockedId }),
    ),
};
