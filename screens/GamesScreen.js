import { View } from "react-native";
import Card from "../components/common/Card.js";
import EmptyState from "../components/common/EmptyState.js";
import IconButton from "../components/common/IconButton.js";
import ListCard from "../components/common/ListCard.js";
import ListRow from "../components/common/ListRow.js";
import ResourceList from "../components/common/ResourceList.js";
import Screen from "../components/common/Screen.js";
import { TabHeader } from "../components/common/ScreenHeader.js";
import SectionHeader from "../components/common/SectionHeader.js";
import FindGameButton from "../components/games/FindGameButton.js";
import GameCard from "../components/games/GameCard.js";
import HistoryRow from "../components/games/HistoryRow.js";
import RespectPrompt from "../components/games/RespectPrompt.js";
import { useClock } from "../contexts/ClockContext.js";
import { RESPECT_WINDOW_MS } from "../functions/domain/respect.js";
import { useGameHistory, useOwnGames } from "../hooks/useGames.js";
import { layout } from "../styles/layout.js";

export default function GamesScreen({ navigation }) {
  const { currentTimeMs } = useClock();
  const games = useOwnGames();
  const history = useGameHistory();
  const recentHistory = history.data?.filter(
    ({ endedAtMs }) => currentTimeMs - endedAtMs <= RESPECT_WINDOW_MS,
  );

  const header = (
    <View style={[layout.column, layout.listSection]}>
      {recentHistory?.map((participation) => (
        <RespectPrompt key={participation.id} participation={participation} />
      ))}
      {games.length > 0 && <SectionHeader title="Coming up" />}
      {games.map((game) => (
        <GameCard key={game.id} game={game} />
      ))}
      {games.length === 0 && history.data && (
        <Card>
          <EmptyState title="Nothing coming up" message="Join a game near you, or set up your own.">
            <FindGameButton />
          </EmptyState>
        </Card>
      )}
      {history.data && <SectionHeader title="History" />}
    </View>
  );

  return (
    <Screen>
      <TabHeader
        overline={games.length > 0 ? `${games.length} coming up` : "Schedule and results"}
        title="Your games"
      >
        <IconButton icon="add" label="New game" onPress={() => navigation.navigate("GameForm")} />
      </TabHeader>
      <ResourceList
        resource={history}
        header={header}
        renderItem={(participation) => <HistoryRow participation={participation} />}
        emptyState={
          <ListCard>
            <ListRow
              icon="trophy-outline"
              title="No results yet"
              subtitle="Each game you play shows here with its rating change."
            />
          </ListCard>
        }
      />
    </Screen>
  );
}
