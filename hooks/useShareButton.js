import { useClock } from "../contexts/ClockContext.js";
import { useAdapters, useConfiguration } from "../contexts/DependenciesContext.js";
import { formatShareMessage } from "../functions/domain/gameText.js";
import { getGameUrl } from "../functions/domain/links.js";
import { useCachedCourts } from "./useCourts.js";

/** Returns the props of the button that shares a game. It waits for the court's name. */
export function useShareButton(game) {
  const { shareSheet } = useAdapters();
  const clock = useClock();
  const [court] = useCachedCourts([game.courtId]);
  const gameUrl = getGameUrl(useConfiguration().webOrigin, game.shareCode);
  return {
    label: "Share link",
    icon: "share-outline",
    isDisabled: !court,
    onPress: () =>
      shareSheet.shareText(formatShareMessage({ game, courtName: court.name, gameUrl, clock })),
  };
}
