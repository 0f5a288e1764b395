import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useClock } from "../../contexts/ClockContext.js";
import { describeNotification } from "../../functions/domain/notificationText.js";
import { useCachedCourt } from "../../hooks/useCourts.js";
import { useCachedPlayer } from "../../hooks/usePlayers.js";
import { openNotification } from "../../navigation/openNotification.js";
import { layout } from "../../styles/layout.js";
import { colors } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import ElapsedTime from "../common/ElapsedTime.js";
import IconDisc from "../common/IconDisc.js";
import NameText from "../common/NameText.js";

const DEFAULT_ICON = { icon: "basketball", color: "orangeText" };
const ICON_BY_TYPE = {
  player_joined: { icon: "person-add", color: "success" },
  player_left: { icon: "person-remove", color: "secondary" },
  game_changed: { icon: "create", color: "warning" },
  game_cancelled: { icon: "close-circle", color: "dangerText" },
  waitlist_promoted: { icon: "checkmark-circle", color: "success" },
  game_reminder: { icon: "alarm", color: "orangeText" },
  respect_opened: { icon: "ribbon", color: "orangeText" },
  organiser_assigned: { icon: "clipboard", color: "accent" },
  new_follower: { icon: "people", color: "accent" },
};

export default function AlertCard({ notification, isNew }) {
  const navigation = useNavigation();
  const actor = useCachedPlayer(notification.actorId);
  const court = useCachedCourt(notification.courtId);
  // A notification may have no actor or no court, and then has no id for it.
  const isPlaceholder = [actor, court].some((document) => document.id && document.isPlaceholder);
  const { title, body } = describeNotification(notification, {
    actorName: actor.displayName,
    courtName: court.name,
    clock: useClock(),
  });

  return (
    <Card
      onPress={() => openNotification(navigation, notification)}
      style={[styles.card, isNew && styles.newCard]}
    >
      <IconDisc {...(ICON_BY_TYPE[notification.type] ?? DEFAULT_ICON)} size={40} />
      <View style={layout.fill}>
        <NameText isPlaceholder={isPlaceholder} variant="subheading">
          {title}
        </NameText>
        <NameText isPlaceholder={isPlaceholder} variant="caption" color="secondary">
          {body}
        </NameText>
      </View>
      <View style={styles.status}>
        <ElapsedTime sinceMs={notification.createdAtMs} />
        {isNew && (
          <AppText variant="tag" color="accent">
            New
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  newCard: { borderColor: colors.accent },
  status: { alignItems: "flex-end" },
});
