import { StyleSheet, View } from "react-native";
import { useClock } from "../../contexts/ClockContext.js";
import { formatShortDay, formatTime } from "../../functions/domain/timeText.js";
import { layout } from "../../styles/layout.js";
import { colors, radii, spacing } from "../../styles/theme.js";
import AppText from "../common/AppText.js";

export default function StartTile({ game: { startAtMs, timeZone }, style }) {
  const clock = useClock();
  const day = formatShortDay(startAtMs, timeZone, clock);
  const [time, dayPeriod] = formatTime(startAtMs, timeZone, clock).split(" ");
  return (
    <View style={[layout.center, styles.tile, style]}>
      <AppText variant="tag" color={day === "Today" ? "orangeText" : "link"} style={styles.day}>
        {day}
      </AppText>
      <AppText variant="heading">
        {time}
        {dayPeriod && <AppText variant="tag"> {dayPeriod}</AppText>}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 66,
    padding: spacing.small,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
  day: { textTransform: "uppercase" },
});
