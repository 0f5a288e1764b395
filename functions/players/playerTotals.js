import { collections, updateDocument } from "../common/database.js";
import { getRankIndex, recalculateRank } from "../domain/ranks.js";
import { writeActivity } from "./activities.js";

/** Writes a player's new rating or counters, with the rank they earn and any rank-up activity. */
export function writePlayerTotals(transaction, player, totals, currentTimeMs) {
  if (player.deletedAtMs) return;
  const { rank, demotedAtMs } = recalculateRank({ ...player, ...totals }, currentTimeMs);
  updateDocument(transaction, collections.users.doc(player.id), { ...totals, rank, demotedAtMs });
  if (getRankIndex(rank) > getRankIndex(player.rank)) {
    writeActivity(transaction, { userId: player.id, type: "rank_up", refId: rank }, currentTimeMs);
  }
}
