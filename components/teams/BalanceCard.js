import { StyleSheet, View } from "react-native";
import { getTeamGap, getTeamTotal, MAX_BALANCED_GAP } from "../../functions/domain/balancing.js";
import { layout } from "../../styles/layout.js";
import { colors, radii } from "../../styles/theme.js";
import Card from "../common/Card.js";
import Icon from "../common/Icon.js";
import SectionHeader from "../common/SectionHeader.js";

export default function BalanceCard({ teams, ratingById }) {
  const gap = getTeamGap(teams, ratingById);
  const isBalanced = gap <= MAX_BALANCED_GAP;
  return (
    <Card aria-live="polite">
      <View style={layout.tightRow}>
        <Icon
          name={isBalanced ? "checkmark-circle" : "warning"}
          size={22}
          color={isBalanced ? "success" : "warning"}
        />
        <View style={layout.fill}>
          <SectionHeader
            variant="subheading"
            title={isBalanced ? "Even match" : "Uneven match"}
            detail={`Teams are ${(gap * 100).toFixed(1)}% apart`}
          />
        </View>
      </View>
      <View style={styles.bars}>
        <View
          style={[
            styles.bar,
            { flex: getTeamTotal(teams.A, ratingById), backgroundColor: colors.accent },
          ]}
        />
        <View
          style={[
            styles.bar,
            { flex: getTeamTotal(teams.B, ratingById), backgroundColor: colors.orange },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", gap: 3 },
  bar: { height: 10, borderRadius: radii.pill },
});
