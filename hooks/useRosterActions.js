import { showConfirmation } from "../components/common/ConfirmationDialog.js";
import { useAdapters, useServices } from "../contexts/DependenciesContext.js";
import { countOpenSpots } from "../functions/domain/roster.js";
import { useUserId } from "../stores/sessionStore.js";
import { getErrorMessage } from "../utils/errorMessages.js";
import { showSuccess } from "../utils/flashMessages.js";
import { useAction } from "./useAction.js";

/** Returns the props of a game's Join button. */
export function useJoinButton(game) {
  const { haptics } = useAdapters();
  const { gameService } = useServices();

  async function joinGame(allowWaitlist) {
    const { state } = await gameService.joinGame(game.id, { allowWaitlist });
    haptics.playSuccess();
    if (state === "waitlisted") {
      showSuccess("You're on the waitlist", "We'll tell you if a spot opens up.");
    }
  }

  const joinWaitlistAction = useAction(() => joinGame(true));
  const joinAction = useAction(async () => {
    try {
      await joinGame(false);
    } catch (error) {
      if (error.details?.reason !== "game_full") throw error;
      showConfirmation({
        icon: "hourglass-outline",
        title: getErrorMessage(error),
        message: "Join the waitlist and you'll get a spot if someone drops out.",
        confirmLabel: "Join waitlist",
        onConfirm: joinWaitlistAction.run,
      });
    }
  });

  const isFull = countOpenSpots(game) === 0;
  return {
    label: isFull && !joinAction.isPending ? "Join waitlist" : "Join",
    onPress: isFull ? joinWaitlistAction.run : joinAction.run,
    isPending: joinAction.isPending || joinWaitlistAction.isPending,
    requiresNetwork: true,
  };
}

/** Returns a function that asks whether to leave the game, and then leaves it. */
export function useLeaveConfirmation(game) {
  const { gameService } = useServices();
  const leaveAction = useAction(() => gameService.leaveGame(game.id));
  const isWaitlisted = game.waitlistIds.includes(useUserId());

  return () =>
    showConfirmation({
      icon: "exit-outline",
      title: isWaitlisted ? "Leave the waitlist?" : "Leave this game?",
      message: isWaitlisted
        ? "If you join again, you'll go to the end of the line."
        : "Your spot goes to the next player.",
      cancelLabel: "Stay",
      confirmLabel: "Leave",
      isDestructive: true,
      onConfirm: leaveAction.run,
    });
}

/** Returns the props of the "I'm here" button. */
export function useCheckInButton(game) {
  const { haptics } = useAdapters();
  const { gameService } = useServices();
  const { run, isPending } = useAction(async () => {
    await gameService.checkInPlayer(game.id);
    haptics.playSuccess();
  });
  return { label: "I'm here", icon: "hand-left", onPress: run, isPending, requiresNetwork: true };
}
