import { useNavigation } from "@react-navigation/native";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { sortByDistance } from "../../functions/domain/geography.js";
import { sortByNumber } from "../../functions/domain/lists.js";
import { useMapOrigin } from "../../hooks/useMapView.js";
import { layout } from "../../styles/layout.js";
import { colors, MAX_FIXED_TEXT_SCALE, radii, spacing } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import Tag from "../common/Tag.js";
import CourtCard from "./CourtCard.js";
import NoCourtsState from "./NoCourtsState.js";

// Below this window height the cards drop their image, to leave the map enough room.
const MIN_WINDOW_HEIGHT_FOR_IMAGES = 720;
const HEADER_HEIGHT = 52;

/** The panel under the map. Its height is constant, because resizing the map changes its region. */
export default function CourtCarousel({ mapContent }) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const imageHeight = windowHeight / fontScale >= MIN_WINDOW_HEIGHT_FOR_IMAGES ? 72 : 0;
  const cardHeight = imageHeight + 24 + 60 * Math.min(fontScale, MAX_FIXED_TEXT_SCALE);

  return (
    <View style={[styles.panel, { height: HEADER_HEIGHT + cardHeight + spacing.gap }]}>
      {mapContent.courts.length > 0 ? (
        <CourtCards mapContent={mapContent} imageHeight={imageHeight} />
      ) : (
        <NoCourtsState mapContent={mapContent} cardHeight={cardHeight} hasLogo={imageHeight > 0} />
      )}
    </View>
  );
}

function CourtCards({ mapContent: { courts, gamesByCourtId }, imageHeight }) {
  const navigation = useNavigation();
  const sortedCourts = sortByNumber(sortByDistance(courts, useMapOrigin()), (court) =>
    gamesByCourtId.has(court.id) ? 0 : 1,
  );

  return (
    <>
      <View style={[layout.tightRow, styles.header]}>
        <AppText
          isInFixedArea
          variant="heading"
          role="heading"
          numberOfLines={1}
          style={layout.shrink}
        >
          Courts nearby
        </AppText>
        <Tag label={courts.length} />
        <Button
          label="Add court"
          variant="link"
          onPress={() => navigation.navigate("CourtForm")}
          style={styles.addButton}
        />
      </View>
      <FlatList
        horizontal
        data={sortedCourts}
        renderItem={({ item }) => (
          <CourtCard
            court={item}
            nextGame={gamesByCourtId.get(item.id)?.[0]}
            imageHeight={imageHeight}
          />
        )}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layout.gutters, styles.cards]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingBottom: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    borderTopLeftRadius: radii.map,
    borderTopRightRadius: radii.map,
    backgroundColor: colors.surface,
  },
  header: { height: HEADER_HEIGHT, paddingLeft: spacing.gutter, paddingRight: spacing.tiny },
  addButton: { marginLeft: "auto" },
  cards: { gap: 10 },
});
