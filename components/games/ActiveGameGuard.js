import { useNavigation } from "@react-navigation/native";
import { useClock } from "../../contexts/ClockContext.js";
import { getGameStatus } from "../../functions/domain/gameStatus.js";
import { getEndedMessage } from "../../functions/domain/gameText.js";
import { useLiveGame } from "../../hooks/useGames.js";
import Button from "../common/Button.js";
import EmptyState from "../common/EmptyState.js";
import PlaceholderScreen from "../common/PlaceholderScreen.js";
import Screen from "../common/Screen.js";
import ScreenHeader from "../common/ScreenHeader.js";

/** Renders `children(game)` while the game is loaded and unfinished, and otherwise says why not. */
export default function ActiveGameGuard({ gameId, children }) {
  const navigation = useNavigation();
  const { currentTimeMs } = useClock();
  const resource = useLiveGame(gameId);
  if (!resource.data) return <PlaceholderScreen resource={resource} subject="Game" />;

  const endedMessage = getEndedMessage(getGameStatus(resource.data, currentTimeMs));
  if (!endedMessage) return children(resource.data);
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState icon="flag-outline" title={endedMessage} message="It can no longer be changed.">
        <Button
          label="See the game"
          isCompact
          onPress={() => navigation.popTo("GameDetail", { gameId })}
        />
      </EmptyState>
    </Screen>
  );
}
