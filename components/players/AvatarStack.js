import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import { colors, radii } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import AvatarLink from "./AvatarLink.js";

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 28;
const OVERLAP = 8;

export default function AvatarStack({ userIds }) {
  const hiddenCount = userIds.length - MAX_AVATAR_COUNT;
  return (
    <View style={styles.stack}>
      {userIds.slice(0, MAX_AVATAR_COUNT).map((userId) => (
        <View key={userId} style={styles.item}>
          <AvatarLink userId={userId} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View aria-hidden style={styles.item}>
          <View style={[layout.center, styles.counter]}>
            <AppText variant="tag" allowFontScaling={false}>
              +{hiddenCount}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: "row", paddingRight: OVERLAP },
  item: {
    marginRight: -OVERLAP,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  counter: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
