import { View } from "react-native";
import Button from "../components/common/Button.js";
import EmptyState from "../components/common/EmptyState.js";
import IconButton from "../components/common/IconButton.js";
import ResourceList from "../components/common/ResourceList.js";
import Screen from "../components/common/Screen.js";
import { TabHeader } from "../components/common/ScreenHeader.js";
import SectionHeader from "../components/common/SectionHeader.js";
import { CARD_SKELETON } from "../components/common/Skeleton.js";
import FeedCard from "../components/players/FeedCard.js";
import FollowButton from "../components/players/FollowButton.js";
import PlayerRow from "../components/players/PlayerRow.js";
import { useFeed } from "../hooks/useActivities.js";
import { useSuggestedPlayers } from "../hooks/useSuggestedPlayers.js";
import { layout } from "../styles/layout.js";

export default function FeedScreen({ navigation }) {
  const handleSearch = () => navigation.navigate("PlayerSearch");
  return (
    <Screen>
      <TabHeader overline="Players you follow" title="Feed">
        <IconButton icon="search" label="Search players" onPress={handleSearch} />
      </TabHeader>
      <ResourceList
        resource={useFeed()}
        skeleton={CARD_SKELETON}
        renderItem={(activity) => <FeedCard activity={activity} />}
        emptyState={<EmptyFeed onSearch={handleSearch} />}
      />
    </Screen>
  );
}

function EmptyFeed({ onSearch }) {
  const players = useSuggestedPlayers();
  return (
    <View style={layout.column}>
      <EmptyState
        icon="people-outline"
        title="See where your people play"
        message="Follow players to see the games they set up and join."
      >
        <Button label="Find players" icon="search" isCompact onPress={onSearch} />
      </EmptyState>
      {players.length > 0 && <SectionHeader title="From your games" />}
      {players.map((player) => (
        <PlayerRow
          key={player.id}
          player={player}
          action={<FollowButton player={player} isCompact />}
        />
      ))}
    </View>
  );
}
