import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import { colors, radii } from "../../styles/theme.js";
import Card from "./Card.js";

const ROW_HEIGHT = 76;
export const ROW_SKELETON = Array(4).fill(ROW_HEIGHT);
export const CARD_SKELETON = Array(3).fill(124);
export const DETAIL_SKELETON = [ROW_HEIGHT, ROW_HEIGHT, 240];

/** Placeholder cards with the heights of the content that is loading. */
export default function Skeleton({ cardHeights }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={layout.column}>
      {cardHeights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <View style={layout.row}>
            <View style={[styles.shape, styles.thumbnail]} />
            <View style={[layout.fill, layout.tightColumn]}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </View>
          {height > ROW_HEIGHT && <View style={[styles.shape, layout.fill]} />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.divider },
  shape: { borderRadius: radii.tile, backgroundColor: colors.raised },
  thumbnail: { width: 42, height: 42 },
  title: { width: "65%", height: 14 },
  subtitle: { width: "40%", height: 10 },
});
