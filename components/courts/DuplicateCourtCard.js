import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { DUPLICATE_COURT_DISTANCE_METERS } from "../../functions/domain/court.js";
import { getDistanceMeters } from "../../functions/domain/geography.js";
import { useCourtRequest, useLoadedCourts } from "../../hooks/useCourts.js";
import { colors } from "../../styles/theme.js";
import { BLOCK_SPAN, createRegion } from "../../utils/regions.js";
import Button from "../common/Button.js";
import Card from "../common/Card.js";
import SectionHeader from "../common/SectionHeader.js";
import CourtRow from "./CourtRow.js";

/** Offers the court that is already at `position`, if there is one. */
export default function DuplicateCourtCard({ position, onSelect }) {
  useCourtRequest(useMemo(() => createRegion(position, BLOCK_SPAN), [position]));
  const [court] = useLoadedCourts(position);
  if (!court || getDistanceMeters(position, court) > DUPLICATE_COURT_DISTANCE_METERS) return null;

  return (
    <Card style={styles.card}>
      <SectionHeader title="Is it this one?" variant="subheading" detail="Right by your pin" />
      <CourtRow court={court} />
      <Button
        label="Use this court"
        variant="accent"
        isCompact
        onPress={() => onSelect(court.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.accent },
});
