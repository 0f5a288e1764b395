import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useClock } from "../../contexts/ClockContext.js";
import { countOpenSpots } from "../../functions/domain/roster.js";
import { useCachedCourt } from "../../hooks/useCourts.js";
import { useCachedPlayer } from "../../hooks/usePlayers.js";
import { useJoinButton } from "../../hooks/useRosterActions.js";
import { useStackedLayout } from "../../hooks/useStackedLayout.js";
import { useUserId } from "../../stores/sessionStore.js";
import { layout } from "../../styles/layout.js";
import { formatGameState, getMembershipTag } from "../../utils/gameLabels.js";
import { joinDetails } from "../../utils/labels.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import Card from "../common/Card.js";
import ListRow from "../common/ListRow.js";
import Tag from "../common/Tag.js";
import AvatarStack from "../players/AvatarStack.js";
import SpotsBar from "./SpotsBar.js";
import StartTile from "./StartTile.js";

/** In a court's own list, `isAtCourt` titles the game by its organiser instead of its court. */
function GameCard({ game, isAtCourt = false }) {
  const navigation = useNavigation();
  const isStacked = useStackedLayout();
  const court = useCachedCourt(game.courtId);
  const organiser = useCachedPlayer(game.organiserId);
  const membershipTag = getMembershipTag(game, useUserId());
  const state = formatGameState(game, useClock());
  const handleOpen = () => navigation.navigate("GameDetail", { gameId: game.id });

  // A screen reader would merge an accessible card's controls, so it opens the game by its title.
  return (
    <Card role="none" accessible={false} onPress={handleOpen} style={styles.card}>
      <View style={isStacked ? layout.tightColumn : layout.tightRow}>
        <ListRow
          leading={<StartTile game={game} />}
          title={isAtCourt ? `${game.format} with ${organiser.displayName}` : court.name}
          isPlaceholder={(isAtCourt ? organiser : court).isPlaceholder}
          subtitle={joinDetails(!isAtCourt && game.format, state)}
          trailing={null}
          onPress={handleOpen}
          style={[styles.summary, !isStacked && layout.fill]}
        />
        {membershipTag ? (
          <Tag {...membershipTag} />
        ) : (
          <JoinButton key={game.id} game={game} style={!isStacked && styles.joinButton} />
        )}
      </View>
      <View style={layout.tightRow}>
        <AvatarStack userIds={game.playerIds} />
        <SpotsBar
          joinedCount={game.playerIds.length}
          capacity={game.capacity}
          style={layout.fill}
        />
        <AppText
          variant="label"
          aria-label={`${game.playerIds.length} of ${game.capacity} players`}
        >
          {game.playerIds.length}/{game.capacity}
        </AppText>
      </View>
    </Card>
  );
}

export default memo(GameCard);

function JoinButton({ game, style }) {
  const variant = countOpenSpots(game) > 0 ? "primary" : "secondary";
  return <Button {...useJoinButton(game)} variant={variant} isCompact style={style} />;
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  summary: { gap: 10 },
  joinButton: { minWidth: 64, maxWidth: "37%", paddingHorizontal: 12 },
});
