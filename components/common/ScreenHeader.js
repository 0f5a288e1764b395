import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import { MIN_TOUCH_SIZE, spacing } from "../../styles/theme.js";
import AppText from "./AppText.js";
import IconButton from "./IconButton.js";

export const SCREEN_HEADER_HEIGHT = spacing.small + MIN_TOUCH_SIZE + spacing.gap;

/** The header of a pushed screen. `children` are its trailing controls. */
export default function ScreenHeader({ title, children }) {
  const navigation = useNavigation();
  return (
    <View style={[layout.row, styles.header]}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={layout.fill}>
        {title && (
          <AppText
            isInFixedArea
            variant="heading"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

/** The header of a tab, with a large title. */
export function TabHeader({ overline, title, children }) {
  return (
    <View style={[layout.row, styles.header]}>
      <View style={layout.fill}>
        {overline && (
          <AppText isInFixedArea variant="caption" color="secondary" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
    paddingBottom: spacing.gap,
  },
});
