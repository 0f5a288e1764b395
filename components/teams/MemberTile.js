import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import { colors, radii, spacing } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import NameText from "../common/NameText.js";
import Avatar from "../players/Avatar.js";

export default function MemberTile({ member, caption, isHighlighted = false, children }) {
  return (
    <View style={[styles.tile, isHighlighted && styles.highlighted]}>
      <Avatar player={member} size={30} />
      <View style={[layout.fill, styles.text]}>
        <NameText
          isPlaceholder={member.isPlaceholder}
          variant="label"
          color="title"
          numberOfLines={1}
        >
          {member.displayName}
        </NameText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 54,
    paddingLeft: 6,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.selected },
  text: { marginLeft: spacing.small },
});
