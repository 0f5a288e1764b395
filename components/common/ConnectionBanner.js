import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { useClock } from "../../contexts/ClockContext.js";
import { SECOND_MS } from "../../functions/domain/durations.js";
import { getDayOffset } from "../../functions/domain/localTime.js";
import { formatDate, formatTime } from "../../functions/domain/timeText.js";
import { useIsOnline, useSessionStore } from "../../stores/sessionStore.js";
import { spacing } from "../../styles/theme.js";
import Banner from "./Banner.js";

// Firestore reconnects briefly on each return from the background, which needs no banner.
const RECONNECTION_DELAY_MS = 3 * SECOND_MS;

export default function ConnectionBanner() {
  const clock = useClock();
  const isOnline = useIsOnline();
  const syncedAtMs = useSessionStore((state) => state.syncedAtMs);
  const isReconnecting = useSessionStore(
    (state) => state.isOnline && state.isServerReachable === false,
  );
  const [wasReconnecting] = useDebounce(isReconnecting, RECONNECTION_DELAY_MS);
  const isStale = isReconnecting && wasReconnecting && syncedAtMs !== null;
  if (isOnline && !isStale) return null;

  return (
    <View style={styles.container}>
      <Banner
        isWarning
        icon="cloud-offline"
        title={isOnline ? "Reconnecting" : "Offline"}
        message={syncedAtMs ? `Saved ${formatSaveTime(syncedAtMs, clock)}` : "Connect to continue"}
      />
    </View>
  );
}

function formatSaveTime(timeMs, clock) {
  const isToday = getDayOffset(timeMs, clock.currentTimeMs, clock.timeZone) === 0;
  return isToday
    ? `at ${formatTime(timeMs, clock.timeZone, clock)}`
    : `on ${formatDate(timeMs, clock.timeZone)}`;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingTop: spacing.small },
});
