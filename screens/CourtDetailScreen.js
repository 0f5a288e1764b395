import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import BottomBar from "../components/common/BottomBar.js";
import Button from "../components/common/Button.js";
import EmptyState from "../components/common/EmptyState.js";
import PlaceholderScreen from "../components/common/PlaceholderScreen.js";
import ResourceList from "../components/common/ResourceList.js";
import Screen from "../components/common/Screen.js";
import { SCREEN_HEADER_HEIGHT } from "../components/common/ScreenHeader.js";
import { CARD_SKELETON } from "../components/common/Skeleton.js";
import CourtHeader from "../components/courts/CourtHeader.js";
import CourtTopBar from "../components/courts/CourtTopBar.js";
import GameCard from "../components/games/GameCard.js";
import { useLiveCourt } from "../hooks/useCourts.js";
import { useCourtGames } from "../hooks/useGames.js";

// At this offset the court's name reaches the top bar.
const TITLE_SCROLL_OFFSET = 16;

export default function CourtDetailScreen({ navigation, route }) {
  const { courtId } = route.params;
  const court = useLiveCourt(courtId);
  const games = useCourtGames(courtId);
  // The Offline banner adds to this initial height.
  const [topBarHeight, setTopBarHeight] = useState(useSafeAreaInsets().top + SCREEN_HEADER_HEIGHT);
  const [isScrolled, setIsScrolled] = useState(false);
  if (!court.data) return <PlaceholderScreen resource={court} subject="Court" />;

  return (
    <Screen isFullBleed>
      <CourtTopBar court={court.data} isScrolled={isScrolled} onHeightChange={setTopBarHeight} />
      <ResourceList
        resource={games}
        skeleton={CARD_SKELETON}
        header={<CourtHeader court={court.data} topBarHeight={topBarHeight} />}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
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
