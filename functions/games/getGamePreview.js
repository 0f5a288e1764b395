import { collections, fetchDocument, fetchDocuments } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { allowAnyCaller } from "../common/guards.js";
import { textSchema } from "../common/schemas.js";
import { getGameStatus } from "../domain/gameStatus.js";
import { getRosterCounts } from "../domain/gameText.js";
import { RuleError } from "../domain/RuleError.js";
import { findShareCode } from "../domain/shareCode.js";

export const getGamePreview = defineCallable(
  { guard: allowAnyCaller, input: { shareCode: textSchema } },
  async ({ shareCode }, { currentTimeMs }) => {
    const preview = await fetchGamePreview(shareCode, currentTimeMs);
    if (!preview) throw new RuleError("game_not_found", `no game has shareCode ${shareCode}`);
    return preview;
  },
);

/** Returns what anyone with the link may see of a game, or null. It identifies no player. */
export async function fetchGamePreview(codeText, currentTimeMs) {
  const shareCode = findShareCode(codeText);
  if (!shareCode) return null;
  const [game] = await fetchDocuments(collections.games.where("shareCode", "==", shareCode));
  if (!game) return null;

  const court = await fetchDocument(collections.courts.doc(game.courtId));
  return {
    gameId: game.id,
    shareCode,
    status: getGameStatus(game, currentTimeMs),
    startAt: new Date(game.startAtMs).toISOString(),
    timeZone: game.timeZone,
    note: game.note,
    ...getRosterCounts(game),
    court: {
      id: court.id,
      name: court.name,
      address: court.address,
      surface: court.surface,
      source: court.source,
      lat: game.lat,
      lng: game.lng,
    },
  };
}
