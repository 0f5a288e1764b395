import { StyleSheet, View } from "react-native";
import { useStackedLayout } from "../../hooks/useStackedLayout.js";
import { layout } from "../../styles/layout.js";
import { MIN_TOUCH_SIZE, spacing } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import NameText from "./NameText.js";
import Touchable from "./Touchable.js";

/** A title and subtitle between `leading` and `trailing`. A tappable row ends in a chevron by default. */
export default function ListRow({
  icon,
  leading,
  title,
  titleLineCount = 2,
  isPlaceholder = false,
  subtitle,
  trailing,
  isDestructive = false,
  style,
  ...containerProps
}) {
  const isStacked = useStackedLayout();
  const Container = containerProps.onPress ? Touchable : View;
  const chevron = containerProps.onPress && !isStacked && (
    <Icon name="chevron-forward" size={18} color="muted" />
  );
  return (
    <Container
      style={[layout.row, styles.row, isStacked && styles.wrappingRow, style]}
      {...containerProps}
    >
      {icon ? (
        <Icon name={icon} size={22} color={isDestructive ? "dangerText" : "link"} />
      ) : (
        leading
      )}
      <View style={[layout.fill, isStacked && styles.wideText]}>
        <NameText
          isPlaceholder={isPlaceholder}
          variant="subheading"
          color={isDestructive ? "dangerText" : "title"}
          numberOfLines={titleLineCount}
        >
          {title}
        </NameText>
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  // Together these move a wide `leading` or `trailing` to a line of its own.
  wrappingRow: { flexWrap: "wrap", rowGap: spacing.tiny },
  wideText: { minWidth: "58%" },
});
