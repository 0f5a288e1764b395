import { StyleSheet, View } from "react-native";
import { useCachedPlayer } from "../../hooks/usePlayers.js";
import { layout } from "../../styles/layout.js";
import CheckMark from "../common/CheckMark.js";
import ListRow from "../common/ListRow.js";
import AvatarLink from "./AvatarLink.js";

export default function PlayerCheckbox({
  userId,
  subtitle,
  isChecked,
  isDisabled = false,
  onChange,
}) {
  const { displayName, isPlaceholder } = useCachedPlayer(userId);
  return (
    <View style={[layout.row, isDisabled && !isChecked && styles.disabled]}>
      <AvatarLink userId={userId} />
      <ListRow
        role="checkbox"
        aria-label={`${displayName}, ${subtitle}`}
        aria-checked={isChecked}
        disabled={isDisabled}
        title={displayName}
        isPlaceholder={isPlaceholder}
        subtitle={subtitle}
        trailing={<CheckMark isChecked={isChecked} />}
        onPress={() => onChange(!isChecked)}
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
});
