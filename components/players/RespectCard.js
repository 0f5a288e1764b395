import { StyleSheet, View } from "react-native";
import { RESPECT_TAGS } from "../../functions/domain/respect.js";
import { layout } from "../../styles/layout.js";
import { colors, radii } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import Icon from "../common/Icon.js";
import SectionHeader from "../common/SectionHeader.js";

const ICON_BY_TAG = {
  Teamwork: "people",
  Defense: "shield",
  Scoring: "basketball",
  "Fair play": "heart",
};

export default function RespectCard({ player: { respectCount, respectCountByTag } }) {
  const maxCount = Math.max(1, ...Object.values(respectCountByTag));
  return (
    <Card style={layout.tightColumn}>
      <SectionHeader title="Respect received" variant="subheading">
        <AppText variant="subheading">{respectCount}</AppText>
      </SectionHeader>
      {RESPECT_TAGS.map((tag) => {
        const count = respectCountByTag[tag] ?? 0;
        return (
          <View key={tag} accessible aria-label={`${tag}: ${count}`} style={layout.tightRow}>
            <Icon name={ICON_BY_TAG[tag]} size={16} color="orangeText" />
            <AppText style={styles.tag}>{tag}</AppText>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
            </View>
            <AppText variant="label" style={styles.count}>
              {count}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  tag: { minWidth: 82 },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.raised },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.orangeText },
  count: { minWidth: 22, textAlign: "right" },
});
