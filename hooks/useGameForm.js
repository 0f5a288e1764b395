import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useClock } from "../contexts/ClockContext.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { validateStartTime } from "../functions/domain/gameSettings.js";
import { showSuccess } from "../utils/flashMessages.js";
import { getInitialGameValues, getNewStartMs } from "../utils/gameForm.js";
import { useDiscardGuard } from "./useDiscardGuard.js";
import { useFormAction } from "./useFormAction.js";
import { useRequestId } from "./useRequestId.js";

/** Returns the form that edits `game`, or creates one when it is undefined, at `court`. */
export function useGameForm({ game, court }) {
  const navigation = useNavigation();
  const { gameService } = useServices();
  const clock = useClock();
  const requestId = useRequestId();
  const timeZone = court?.timeZone ?? clock.timeZone;
  const form = useForm({
    defaultValues: getInitialGameValues({ game, timeZone, currentTimeMs: clock.currentTimeMs }),
  });
  const allowExit = useDiscardGuard(form);

  const saveAction = useFormAction(form, async ({ startAt, ...fields }) => {
    const settings = { ...fields, courtId: court.id, ...parseStart({ startAt, timeZone, game }) };
    if (game) {
      await gameService.updateGame(game.id, settings);
      allowExit();
      navigation.goBack();
      return;
    }
    const { gameId } = await gameService.createGame({ ...settings, requestId });
    allowExit();
    navigation.replace("GameDetail", { gameId });
    showSuccess("Your game is up", "Share the link to fill it.");
  });

  return { control: form.control, timeZone, saveAction };
}

/** Returns the `startAt` parameter, or no parameter when an edit leaves the start unchanged. */
function parseStart(parameters) {
  const startAtMs = getNewStartMs(parameters);
  if (startAtMs === null) return {};
  validateStartTime(startAtMs, Date.now());
  return { startAt: new Date(startAtMs).toISOString() };
}
