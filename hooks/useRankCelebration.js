import { useEffect } from "react";
import RankUpDialog from "../components/players/RankUpDialog.js";
import { useAdapters } from "../contexts/DependenciesContext.js";
import { getRankIndex } from "../functions/domain/ranks.js";
import { showOverlay, useOverlayStore } from "../stores/overlayStore.js";
import { useIsServerReachable } from "../stores/sessionStore.js";
import { useOwnProfile } from "./usePlayers.js";
import { usePreferences } from "./usePreferences.js";

/** Celebrates each rank-up once, across the player's devices. */
export function useRankCelebration() {
  const { haptics } = useAdapters();
  const rank = useOwnProfile()?.rank;
  const [preferences, savePreferences] = usePreferences();
  const celebratedRank = preferences?.celebratedRank ?? rank;
  const isServerReachable = useIsServerReachable();
  const hasOverlay = useOverlayStore((state) => state.element !== null);

  useEffect(() => {
    if (rank === celebratedRank || hasOverlay || !isServerReachable) return;
    savePreferences({ celebratedRank: rank });
    if (getRankIndex(rank) > getRankIndex(celebratedRank)) {
      haptics.playSuccess();
      showOverlay(<RankUpDialog rank={rank} />);
    }
  }, [rank, celebratedRank, hasOverlay, isServerReachable, haptics, savePreferences]);
}
