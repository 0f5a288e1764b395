import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import { colors, radii } from "../../styles/theme.js";
import Icon from "../common/Icon.js";
import Touchable from "../common/Touchable.js";

export default function ViewToggle({ isList, onChange }) {
  return (
    <View role="radiogroup" style={styles.toggle}>
      <Segment icon="map" label="Map view" isSelected={!isList} onPress={() => onChange(false)} />
      <Segment icon="list" label="List view" isSelected={isList} onPress={() => onChange(true)} />
    </View>
  );
}

function Segment({ icon, label, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={3}
      onPress={onPress}
      style={[layout.center, styles.segment, isSelected && styles.selected]}
    >
      <Icon name={icon} size={18} color={isSelected ? "background" : "body"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  segment: { width: 42, height: 38, borderRadius: radii.pill },
  selected: { backgroundColor: colors.accent },
});
