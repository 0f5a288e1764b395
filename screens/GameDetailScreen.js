import IconButton from "../components/common/IconButton.js";
import PlaceholderScreen from "../components/common/PlaceholderScreen.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import GameActionBar from "../components/games/GameActionBar.js";
import GameMenuButton from "../components/games/GameMenuButton.js";
import GameNotice from "../components/games/GameNotice.js";
import GameSummary from "../components/games/GameSummary.js";
import NoteCard from "../components/games/NoteCard.js";
import OrganiserButtons from "../components/games/OrganiserButtons.js";
import ResultCard from "../components/games/ResultCard.js";
import RosterCard, { WaitlistCard } from "../components/games/RosterCard.js";
import LockedTeams from "../components/teams/LockedTeams.js";
import { useClock } from "../contexts/ClockContext.js";
import { getGameStatus, isGameActive } from "../functions/domain/gameStatus.js";
import { useExternalLinks } from "../hooks/useExternalLinks.js";
import { useLiveGame } from "../hooks/useGames.js";
import { useUserId } from "../stores/sessionStore.js";

export default function GameDetailScreen({ route }) {
  const { gameId } = route.params;
  const userId = useUserId();
  const { currentTimeMs } = useClock();
  const { openCalendarEvent } = useExternalLinks();
  const resource = useLiveGame(gameId);
  const game = resource.data;
  if (!game) return <PlaceholderScreen resource={resource} subject="Game" />;

  const isActive = isGameActive(game, currentTimeMs);
  const canOrganise = isActive && game.organiserId === userId;
  return (
    <Screen key={gameId}>
      <ScreenHeader>
        {isActive && (
          <IconButton
            icon="calendar-outline"
            label="Add to calendar"
            onPress={() => openCalendarEvent(game)}
          />
        )}
        <GameMenuButton game={game} isActive={isActive} />
      </ScreenHeader>
      <ScrollContent>
        <GameSummary game={game} />
        <GameNotice game={game} />
        {getGameStatus(game, currentTimeMs) === "finished" && <ResultCard game={game} />}
        {game.teams && <LockedTeams game={game} />}
        {canOrganise && <OrganiserButtons game={game} />}
        <RosterCard game={game} isActive={isActive} />
        {isActive && game.waitlistIds.length > 0 && <WaitlistCard game={game} />}
        {game.note && <NoteCard game={game} />}
      </ScrollContent>
      <GameActionBar game={game} />
    </Screen>
  );
}
