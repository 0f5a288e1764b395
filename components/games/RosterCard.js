import { StyleSheet, View } from "react-native";
import { formatAvailability, getRosterCounts } from "../../functions/domain/gameText.js";
import { countOpenSpots } from "../../functions/domain/roster.js";
import { useCachedPlayer } from "../../hooks/usePlayers.js";
import { useStackedLayout } from "../../hooks/useStackedLayout.js";
import { layout } from "../../styles/layout.js";
import { colors, radii, rankColors, spacing } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import Icon from "../common/Icon.js";
import NameText from "../common/NameText.js";
import SectionHeader from "../common/SectionHeader.js";
import Avatar from "../players/Avatar.js";
import PlayerLink from "../players/PlayerLink.js";
import SpotsBar from "./SpotsBar.js";

const AVATAR_SIZE = 54;

export default function RosterCard({ game, isActive }) {
  const counts = getRosterCounts(game);
  const columnCount = useColumnCount();
  // Open spots only complete the last row; the bar shows the rest.
  const freeCellCount = columnCount - (counts.joinedCount % columnCount);
  const openCellCount = isActive ? Math.min(countOpenSpots(game), freeCellCount) : 0;

  return (
    <Card>
      <SectionHeader
        title={`Players ${counts.joinedCount}/${game.capacity}`}
        detail={isActive && formatAvailability(counts)}
      />
      <SpotsBar joinedCount={counts.joinedCount} capacity={game.capacity} />
      <View style={styles.grid}>
        {game.playerIds.map((userId) => (
          <PlayerCell
            key={userId}
            userId={userId}
            caption={userId === game.organiserId && "Organiser"}
            isCheckedIn={isActive && game.checkedInIds.includes(userId)}
          />
        ))}
        {Array.from({ length: openCellCount }, (_, index) => (
          <OpenCell key={index} />
        ))}
      </View>
    </Card>
  );
}

export function WaitlistCard({ game }) {
  return (
    <Card>
      <SectionHeader title="Waitlist" detail="First in line gets the next spot" />
      <View style={styles.grid}>
        {game.waitlistIds.map((userId, index) => (
          <PlayerCell
            key={userId}
            userId={userId}
            caption={`#${index + 1}`}
            isCheckedIn={game.checkedInIds.includes(userId)}
          />
        ))}
      </View>
    </Card>
  );
}

function useColumnCount() {
  return useStackedLayout() ? 2 : 4;
}

function useCellStyle() {
  return [styles.cell, { width: `${100 / useColumnCount()}%` }];
}

function OpenCell() {
  return (
    <View aria-hidden style={useCellStyle()}>
      <View style={[layout.center, styles.openSpot]}>
        <Icon name="add" color="muted" />
      </View>
      <AppText variant="caption">Open</AppText>
    </View>
  );
}

function PlayerCell({ userId, caption, isCheckedIn }) {
  const player = useCachedPlayer(userId);
  const captionText = caption || player.rank;
  const label = [player.displayName, captionText, isCheckedIn && "here"].filter(Boolean).join(", ");
  return (
    <PlayerLink player={player} aria-label={label} style={useCellStyle()}>
      <View style={styles.avatar}>
        <Avatar
          player={player}
          size={AVATAR_SIZE}
          ringColor={rankColors[player.rank] ?? colors.track}
        />
        {isCheckedIn && (
          <View style={styles.checkInMark}>
            <Icon name="checkmark-circle" color="success" />
          </View>
        )}
      </View>
      <NameText
        isPlaceholder={player.isPlaceholder}
        variant="label"
        numberOfLines={1}
        style={styles.text}
      >
        {player.displayName}
      </NameText>
      <AppText variant="caption" numberOfLines={1} style={[styles.text, styles.caption]}>
        {captionText}
      </AppText>
    </PlayerLink>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.gap,
    marginHorizontal: -spacing.small,
  },
  cell: { alignItems: "center", paddingHorizontal: 2 },
  avatar: { marginBottom: spacing.tiny },
  text: { maxWidth: "100%" },
  caption: { fontSize: 12 },
  checkInMark: {
    position: "absolute",
    right: -2,
    bottom: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  openSpot: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    marginBottom: spacing.tiny,
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.inputBorder,
  },
});
