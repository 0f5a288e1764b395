import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useDistanceText } from "../../hooks/useCourts.js";
import { useExternalLinks } from "../../hooks/useExternalLinks.js";
import { useUserId } from "../../stores/sessionStore.js";
import { layout } from "../../styles/layout.js";
import { radii, spacing } from "../../styles/theme.js";
import { listCourtFacts } from "../../utils/courtText.js";
import { OPENSTREETMAP_CREDIT } from "../../utils/dataCredits.js";
import { joinDetails } from "../../utils/labels.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import SectionHeader from "../common/SectionHeader.js";
import Tag from "../common/Tag.js";
import Touchable from "../common/Touchable.js";
import CourtBackground from "./CourtBackground.js";

const ACTION_PROPS = { variant: "secondary", isCompact: true, style: layout.grow };

/** `topBarHeight` is the space that CourtTopBar covers. */
export default function CourtHeader({ court, topBarHeight }) {
  const navigation = useNavigation();
  const { openDirections, openUrl } = useExternalLinks();
  const location = joinDetails(court.address, useDistanceText(court));
  const isCreator = court.createdBy === useUserId();

  return (
    <>
      <View style={[styles.cover, { paddingTop: topBarHeight }]}>
        <CourtBackground court={court} bottomOpacity={0.85} />
        <View style={[layout.tightColumn, styles.section]}>
          <AppText variant="title" role="heading">
            {court.name}
          </AppText>
          {location !== "" && <AppText color="secondary">{location}</AppText>}
          <View style={layout.wrapRow}>
            {listCourtFacts(court).map((fact) => (
              <Tag key={fact} label={fact} color="body" />
            ))}
          </View>
        </View>
      </View>

      <View style={[layout.column, styles.section]}>
        <View style={layout.wrapRow}>
          <Button
            {...ACTION_PROPS}
            label="Directions"
            icon="navigate-outline"
            onPress={() => openDirections(court)}
          />
          {isCreator ? (
            <Button
              {...ACTION_PROPS}
              label="Edit court"
              icon="create-outline"
              onPress={() => navigation.navigate("CourtForm", { courtId: court.id })}
            />
          ) : (
            <Button
              {...ACTION_PROPS}
              label="Add court"
              icon="location-outline"
              onPress={() => navigation.navigate("CourtForm")}
            />
          )}
        </View>
        {court.source === "openstreetmap" && (
          <Touchable role="link" hitSlop={13} onPress={() => openUrl(OPENSTREETMAP_CREDIT.url)}>
            <AppText variant="caption">Court data {OPENSTREETMAP_CREDIT.attribution}</AppText>
          </Touchable>
        )}
        <SectionHeader title="Upcoming games" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    overflow: "hidden",
    borderBottomLeftRadius: radii.map,
    borderBottomRightRadius: radii.map,
  },
  section: { padding: spacing.gutter },
});
