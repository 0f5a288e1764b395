import { useNavigation } from "@react-navigation/native";
import { getParticipationState } from "../../functions/domain/roster.js";
import { useOrganiserActions } from "../../hooks/useOrganiserActions.js";
import { useLeaveConfirmation } from "../../hooks/useRosterActions.js";
import { useUserId } from "../../stores/sessionStore.js";
import MenuButton from "../common/MenuButton.js";

export default function GameMenuButton({ game, isActive }) {
  const navigation = useNavigation();
  const userId = useUserId();
  const confirmLeave = useLeaveConfirmation(game);
  const { confirmRepeat } = useOrganiserActions(game);
  const canLeave =
    isActive && ["joined", "waitlisted"].includes(getParticipationState(game, userId));

  const playerItems = [
    canLeave && { icon: "exit-outline", title: "Leave game", onPress: confirmLeave },
    {
      icon: "flag-outline",
      title: "Report game",
      onPress: () => navigation.navigate("Report", { targetType: "game", targetId: game.id }),
    },
  ];
  const organiserItems = [
    !game.nextGameId && { icon: "repeat", title: "Repeat next week", onPress: confirmRepeat },
    {
      icon: "swap-horizontal",
      title: "Hand over to a player",
      onPress: () => navigation.navigate("TransferGame", { gameId: game.id }),
    },
  ];

  if (game.organiserId !== userId) return <MenuButton items={playerItems} />;
  return isActive && <MenuButton items={organiserItems} />;
}
