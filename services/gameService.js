import { and, collection, doc, or, query, where } from "firebase/firestore";
import { HOUR_MS } from "../functions/domain/durations.js";
import { ACTIVE_STATUSES, GAME_DURATION_MS } from "../functions/domain/gameStatus.js";
import { getRegionBounds } from "../utils/regions.js";
import { getBoundsConstraints } from "./boundsConstraints.js";
import {
  createPageSource,
  fetchDocument,
  fetchDocuments,
  subscribeToDocument,
  subscribeToQueries,
  subscribeToQuery,
} from "./firestoreReads.js";

export function createGameService({ firestore, callFunction }) {
  const games = collection(firestore, "games");
  const participations = collection(firestore, "participations");

  function getActiveGamesQuery(...constraints) {
    // Rounding to the hour keeps the query identical, so that a new listener resumes the old one.
    const earliestStartMs = Math.floor((Date.now() - GAME_DURATION_MS) / HOUR_MS) * HOUR_MS;
    return query(
      games,
      and(
        ...constraints,
        where("status", "in", ACTIVE_STATUSES),
        where("startAt", ">", new Date(earliestStartMs)),
      ),
    );
  }

  return {
    fetchGame: (gameId) => fetchDocument(doc(games, gameId)),

    async fetchGameByShareCode(shareCode) {
      const [game] = await fetchDocuments(query(games, where("shareCode", "==", shareCode)));
      return game ?? null;
    },

    subscribeToGame: (gameId, observer) => subscribeToDocument(doc(games, gameId), observer),

    subscribeToCourtGames: (courtId, observer) =>
      subscribeToQuery(getActiveGamesQuery(where("courtId", "==", courtId)), observer),

    subscribeToRegionGames(region, observer) {
      const queries = getRegionBounds(region).map((bounds) =>
        getActiveGamesQuery(...getBoundsConstraints(bounds)),
      );
      return subscribeToQueries(queries, observer);
    },

    subscribeToPlayerGames(userId, observer) {
      const isMember = or(
        where("playerIds", "array-contains", userId),
        where("waitlistIds", "array-contains", userId),
      );
      return subscribeToQuery(getActiveGamesQuery(isMember), observer);
    },

    subscribeToParticipation: (participationId, observer) =>
      subscribeToDocument(doc(participations, participationId), observer),

    /** Emits the participations of the joined players who are on no locked team. */
    subscribeToAbsentPlayers: (gameId, observer) =>
      subscribeToQuery(
        query(participations, where("gameId", "==", gameId), where("state", "==", "joined")),
        observer,
      ),

    getHistoryPages: (userId) =>
      createPageSource(
        [query(participations, where("userId", "==", userId), where("endedAt", "!=", null))],
        "endedAt",
      ),

    getGamePreview: (shareCode) => callFunction("getGamePreview", { shareCode }),
    createGame: (game) => callFunction("createGame", game),
    updateGame: (gameId, changes) => callFunction("updateGame", { gameId, ...changes }),
    repeatGame: (gameId, requestId) => callFunction("repeatGame", { gameId, requestId }),
    transferGame: (gameId, userId) => callFunction("transferGame", { gameId, userId }),
    cancelGame: (gameId) => callFunction("cancelGame", { gameId }),
    joinGame: (gameId, { allowWaitlist }) => callFunction("joinGame", { gameId, allowWaitlist }),
    leaveGame: (gameId) => callFunction("leaveGame", { gameId }),
    checkInPlayer: (gameId) => callFunction("checkInPlayer", { gameId }),
    lockTeams: (gameId, { teams, guests }) => callFunction("lockTeams", { gameId, teams, guests }),
    unlockTeams: (gameId) => callFunction("unlockTeams", { gameId }),
    recordResult: (gameId, winner) => callFunction("recordResult", { gameId, winner }),
    giveRespect: (gameId, respects) => callFunction("giveRespect", { gameId, respects }),
  };
}
