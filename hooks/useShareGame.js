import { useClock } from "../contexts/ClockContext.js";
import { useAdapters, useConfiguration } from "../contexts/DependenciesContext.js";
import { formatShareMessage } from "../functions/domain/gameText.js";
import { getGameUrl } from "../functions/domain/links.js";
import { useCachedCourt } from "./useCourts.js";

/** Returns a function that opens the share sheet with the game's details and link. */
export function useShareGame(game) {
  const { shareSheet } = useAdapters();
  const clock = useClock();
  const courtName = useCachedCourt(game.courtId).name;
  const gameUrl = getGameUrl(useConfiguration().webOrigin, game.shareCode);
  return () => shareSheet.shareText(formatShareMessage({ game, courtName, gameUrl, clock }));
}
