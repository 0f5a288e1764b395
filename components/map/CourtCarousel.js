import { useNavigation } from "@react-navigation/native";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { sortByDistance } from "../../functions/domain/geography.js";
import { sortByNumber } from "../../functions/domain/lists.js";
import { useMapOrigin } from "../../hooks/useMapView.js";
import { useIsOnline } from "../../stores/sessionStore.js";
import { layout } from "../../styles/layout.js";
import { colors, radii, spacing } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import Logo from "../common/Logo.js";
import Skeleton from "../common/Skeleton.js";
import Tag from "../common/Tag.js";
import CourtCard from "./CourtCard.js";

// Below this window height the cards drop their image, to leave the map enough room.
const MIN_WINDOW_HEIGHT_FOR_IMAGES = 720;

/** The panel under the map. Its height is constant, because resizing the map changes its region. */
export default function CourtCarousel({ mapContent }) {
  const navigation = useNavigation();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const imageHeight = windowHeight / fontScale >= MIN_WINDOW_HEIGHT_FOR_IMAGES ? 72 : 0;
  const cardHeight = imageHeight + 24 + 60 * Math.min(fontScale, 2);
  const origin = useMapOrigin();
  const { courts, gamesByCourtId } = mapContent;
  const sortedCourts = sortByNumber(sortByDistance(courts, origin), (court) =>
    gamesByCourtId.has(court.id) ? 0 : 1,
  );

  return (
    <View style={styles.panel}>
      <View style={[layout.tightRow, styles.header]}>
        <AppText variant="heading" role="heading" numberOfLines={1} style={layout.shrink}>
          Courts nearby
        </AppText>
        {courts.length > 0 && <Tag label={courts.length} />}
        <Button
          label="Add court"
          variant="link"
          onPress={() => navigation.navigate("CourtForm")}
          style={styles.addButton}
        />
      </View>
      <View style={{ height: cardHeight }}>
        {courts.length > 0 ? (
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
        ) : (
          <CarouselPlaceholder
            mapContent={mapContent}
            height={cardHeight}
            hasLogo={imageHeight > 0}
          />
        )}
      </View>
    </View>
  );
}

function CarouselPlaceholder({ mapContent, height, hasLogo }) {
  const text = getPlaceholderText(mapContent, useIsOnline());
  return (
    <View style={[layout.fill, layout.gutters, text && layout.center]}>
      {text ? (
        <>
          {hasLogo && <Logo size={48} />}
          <AppText variant="heading" style={styles.placeholderTitle}>
            {text.title}
          </AppText>
          <AppText variant="caption" style={layout.centerText}>
            {text.message}
          </AppText>
        </>
      ) : (
        <Skeleton cardHeights={[height]} />
      )}
    </View>
  );
}

function getPlaceholderText({ summaries, hasLoaded, error }, isOnline) {
  if (summaries) {
    return { title: "Zoom in to see courts", message: "Tap a number on the map to look closer." };
  }
  if (!isOnline || error) {
    return { title: "No courts saved here", message: "They'll load when the connection is back." };
  }
  return hasLoaded
    ? { title: "Put your court on the map", message: "Nobody has added one around here yet." }
    : null;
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
  header: { paddingLeft: spacing.gutter, padding: spacing.tiny },
  addButton: { marginLeft: "auto" },
  cards: { gap: 10 },
  placeholderTitle: { marginVertical: spacing.tiny },
});
