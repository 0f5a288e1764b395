import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatCount } from "../../functions/domain/textFormat.js";
import { useCachedPlayer } from "../../hooks/usePlayers.js";
import { useStackedLayout } from "../../hooks/useStackedLayout.js";
import { layout } from "../../styles/layout.js";
import { rankColors } from "../../styles/theme.js";
import { joinDetails } from "../../utils/labels.js";
import ListCard from "../common/ListCard.js";
import ListRow from "../common/ListRow.js";
import Avatar from "./Avatar.js";

/** A card that opens a player's profile. `action` is an optional control beside the name. */
export default function PlayerRow({ player, action }) {
  const navigation = useNavigation();
  const isStacked = useStackedLayout();
  return (
    <ListCard>
      <View style={isStacked ? layout.tightColumn : layout.tightRow}>
        <ListRow
          leading={<Avatar player={player} size={48} ringColor={rankColors[player.rank]} />}
          title={player.displayName}
          isPlaceholder={player.isPlaceholder}
          titleLineCount={1}
          subtitle={
            player.rank && joinDetails(player.rank, formatCount(player.gamesPlayed, "game"))
          }
          trailing={action ? null : undefined}
          onPress={() => navigation.navigate("Player", { userId: player.id })}
          style={!isStacked && layout.fill}
        />
        {action}
      </View>
    </ListCard>
  );
}

export function CachedPlayerRow({ userId }) {
  return <PlayerRow player={useCachedPlayer(userId)} />;
}
