import { useNavigation } from "@react-navigation/native";
import { showConfirmation } from "../components/common/ConfirmationDialog.js";
import { useClock } from "../contexts/ClockContext.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { getRepeatStartMs } from "../functions/domain/gameSettings.js";
import { formatStartDateTime } from "../functions/domain/timeText.js";
import { showSuccess } from "../utils/flashMessages.js";
import { useAction } from "./useAction.js";
import { useRequestId } from "./useRequestId.js";

/** Returns functions that each ask for confirmation and then act on the organiser's game. */
export function useOrganiserActions(game) {
  const navigation = useNavigation();
  const { gameService } = useServices();
  const clock = useClock();
  const requestId = useRequestId();

  const cancelAction = useAction(() => gameService.cancelGame(game.id));
  const repeatAction = useAction(async () => {
    const { gameId } = await gameService.repeatGame(game.id, requestId);
    navigation.push("GameDetail", { gameId });
    showSuccess("Next game is up", "We've invited the same players.");
  });
  const transferAction = useAction(async (player) => {
    await gameService.transferGame(game.id, player.id);
    navigation.goBack();
    showSuccess(`${player.displayName} is now the organiser`);
  });

  function confirmCancel() {
    showConfirmation({
      icon: "close-circle-outline",
      title: "Cancel this game?",
      message: "We'll tell everyone on the roster and the waitlist. This can't be undone.",
      cancelLabel: "Keep game",
      confirmLabel: "Cancel game",
      isDestructive: true,
      onConfirm: cancelAction.run,
    });
  }

  function confirmRepeat() {
    const nextGame = { ...game, startAtMs: getRepeatStartMs(game, clock.currentTimeMs) };
    showConfirmation({
      icon: "repeat",
      title: "Repeat this game?",
      message: `Same court and format on ${formatStartDateTime(nextGame, clock)}. We'll invite the same players.`,
      confirmLabel: "Repeat",
      onConfirm: repeatAction.run,
    });
  }

  function confirmTransfer(player) {
    showConfirmation({
      icon: "swap-horizontal",
      title: `Hand over to ${player.displayName}?`,
      message:
        "They'll edit the game, form the teams and record the result. You stay on the roster.",
      confirmLabel: "Hand over",
      onConfirm: () => transferAction.run(player),
    });
  }

  return { confirmCancel, confirmRepeat, confirmTransfer };
}
