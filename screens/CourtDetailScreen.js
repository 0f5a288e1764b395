import BottomBar from "../components/common/BottomBar.js";
import Button from "../components/common/Button.js";
import EmptyState from "../components/common/EmptyState.js";
import PlaceholderScreen from "../components/common/PlaceholderScreen.js";
import ResourceList from "../components/common/ResourceList.js";
import Screen from "../components/common/Screen.js";
import { CARD_SKELETON } from "../components/common/Skeleton.js";
import CourtHeader from "../components/courts/CourtHeader.js";
import GameCard from "../components/games/GameCard.js";
import { useLiveCourt } from "../hooks/useCourts.js";
import { useCourtGames } from "../hooks/useGames.js";

export default function CourtDetailScreen({ navigation, route }) {
  const { courtId } = route.params;
  const court = useLiveCourt(courtId);
  const games = useCourtGames(courtId);
  if (!court.data) return <PlaceholderScreen resource={court} subject="Court" />;

  return (
    <Screen isFullBleed>
      <ResourceList
        resource={games}
        skeleton={CARD_SKELETON}
        header={<CourtHeader court={court.data} />}
        renderItem={(game) => <GameCard game={game} isAtCourt />}
        emptyState={
          <EmptyState
            title="No games planned"
            message="Set one up, and players nearby will see it on the map."
          />
        }
      />
      <BottomBar offlineHint="Reconnect to join or create a game.">
        <Button
          label="New game here"
          icon="add"
          variant="orange"
          requiresNetwork
          onPress={() => navigation.navigate("GameForm", { courtId })}
        />
      </BottomBar>
    </Screen>
  );
}
