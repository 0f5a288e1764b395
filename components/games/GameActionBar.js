import { useNavigation } from "@react-navigation/native";
import { useClock } from "../../contexts/ClockContext.js";
import { isGameActive, isGameDayOpen } from "../../functions/domain/gameStatus.js";
import { countRemainingRespects } from "../../functions/domain/respect.js";
import { countOpenSpots, getParticipationState } from "../../functions/domain/roster.js";
import { useOwnParticipation } from "../../hooks/useGames.js";
import { useOrganiserActions } from "../../hooks/useOrganiserActions.js";
import {
  useCheckInButton,
  useJoinButton,
  useLeaveConfirmation,
} from "../../hooks/useRosterActions.js";
import { useShareButton } from "../../hooks/useShareButton.js";
import { useUserId } from "../../stores/sessionStore.js";
import BottomBar from "../common/BottomBar.js";
import Button from "../common/Button.js";

export default function GameActionBar({ game }) {
  const userId = useUserId();
  if (!isGameActive(game, useClock().currentTimeMs)) return <EndedGameBar game={game} />;
  return game.organiserId === userId ? <OrganiserBar game={game} /> : <PlayerBar game={game} />;
}

function ShareButton({ game, variant = "secondary" }) {
  return <Button {...useShareButton(game)} variant={variant} />;
}

function PlayerBar({ game }) {
  const { buttonProps, hint, offlineHint } = usePlayerAction(game);
  return (
    <BottomBar hint={hint} offlineHint={offlineHint}>
      <ShareButton game={game} />
      <Button {...buttonProps} />
    </BottomBar>
  );
}

function usePlayerAction(game) {
  const userId = useUserId();
  const { currentTimeMs } = useClock();
  const joinProps = useJoinButton(game);
  const checkInProps = useCheckInButton(game);
  const leaveProps = {
    label: "Leave",
    variant: "secondary",
    requiresNetwork: true,
    onPress: useLeaveConfirmation(game),
  };
  const state = getParticipationState(game, userId);

  // A waitlisted player sees an open spot when a clash kept them from being promoted.
  if (state === "left" || (state === "waitlisted" && countOpenSpots(game) > 0)) {
    return { buttonProps: joinProps, offlineHint: "Reconnect to join." };
  }
  if (state === "present") {
    return {
      buttonProps: { ...leaveProps, isDisabled: true },
      hint: "You can't leave while teams are locked.",
    };
  }
  if (isGameDayOpen(game, currentTimeMs) && !game.checkedInIds.includes(userId)) {
    return {
      buttonProps: checkInProps,
      offlineHint: "Reconnect to check in, or tell the organiser.",
    };
  }
  return { buttonProps: leaveProps, offlineHint: "Reconnect to leave." };
}

function OrganiserBar({ game }) {
  const navigation = useNavigation();
  const isGameDay = isGameDayOpen(game, useClock().currentTimeMs);
  const openScreen = (routeName) => navigation.navigate(routeName, { gameId: game.id });
  return (
    <BottomBar hint={!isGameDay && "Form teams opens 60 minutes before the start."}>
      <ShareButton game={game} variant={isGameDay ? "secondary" : "primary"} />
      {game.teams ? (
        <Button label="Record result" onPress={() => openScreen("RecordResult")} />
      ) : (
        <Button
          label="Form teams"
          icon="people"
          isDisabled={!isGameDay}
          onPress={() => openScreen("FormTeams")}
        />
      )}
    </BottomBar>
  );
}

function EndedGameBar({ game }) {
  const navigation = useNavigation();
  const { currentTimeMs } = useClock();
  const participation = useOwnParticipation(game.id).data;
  const nextGameProps = useNextGameButton(game);
  const canGiveRespect =
    Boolean(participation) && countRemainingRespects(game, participation, currentTimeMs) > 0;
  return (
    <BottomBar offlineHint={canGiveRespect ? "Reconnect to give respect." : null}>
      <Button {...nextGameProps} variant={canGiveRespect ? "secondary" : "primary"} />
      {canGiveRespect && (
        <Button
          label="Give respect"
          requiresNetwork
          onPress={() => navigation.navigate("Respect", { gameId: game.id })}
        />
      )}
    </BottomBar>
  );
}

function useNextGameButton(game) {
  const navigation = useNavigation();
  const userId = useUserId();
  const { confirmRepeat } = useOrganiserActions(game);
  if (game.nextGameId) {
    return {
      label: "See next game",
      onPress: () => navigation.push("GameDetail", { gameId: game.nextGameId }),
    };
  }
  if (game.organiserId === userId) return { label: "Repeat next week", onPress: confirmRepeat };
  return { label: "Find a game", onPress: () => navigation.popTo("Home", { screen: "Map" }) };
}
