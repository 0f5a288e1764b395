import { showConfirmation } from "../components/common/ConfirmationDialog.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { useAction } from "./useAction.js";
import { useCachedMatches } from "./useLiveData.js";

export function useBlockedIds() {
  return useCachedMatches("blocks", () => true).map((block) => block.blockedId);
}

export function useBlock(player) {
  const { safetyService } = useServices();
  const blockAction = useAction(() => safetyService.blockPlayer(player.id));
  const unblockAction = useAction(() => safetyService.unblockPlayer(player.id));

  function confirmBlock() {
    showConfirmation({
      icon: "ban-outline",
      title: `Block ${player.displayName}?`,
      message:
        "You'll stop following each other and won't see their games or activity. They can't follow you or join your games.",
      confirmLabel: "Block",
      isDestructive: true,
      onConfirm: blockAction.run,
    });
  }

  return { isBlocked: useBlockedIds().includes(player.id), confirmBlock, unblockAction };
}
