import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../contexts/DependenciesContext.js";
import { useUserPosition } from "../../stores/sessionStore.js";
import { colors, radii, spacing } from "../../styles/theme.js";
import { BLOCK_SPAN, createRegion } from "../../utils/regions.js";
import Button from "../common/Button.js";
import Field from "../common/Field.js";
import CourtPin from "../map/CourtPin.js";
import SatelliteButton from "../map/SatelliteButton.js";

/** A map on which a tap drops the court's pin. */
export default function PositionField({ control, initialCenter }) {
  const { MapView, MapMarker } = useAdapters();
  const userPosition = useUserPosition();
  const [region, setRegion] = useState(() => createRegion(initialCenter, BLOCK_SPAN));
  const [isSatellite, setIsSatellite] = useState(false);
  const {
    field: { ref, value: position, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: "position",
    rules: { required: "Tap the map where the court is." },
  });

  return (
    <Field
      ref={ref}
      label="Where is it?"
      hint={position ? "Tap the map to move the pin." : "Tap the map to drop a pin."}
      error={error?.message}
    >
      <View style={styles.frame}>
        <MapView
          initialRegion={region}
          userPosition={userPosition}
          isSatellite={isSatellite}
          onRegionChange={setRegion}
          onPress={onChange}
        >
          {position && (
            <MapMarker lat={position.lat} lng={position.lng} label="Dropped pin">
              <CourtPin isToday gameCount={0} />
            </MapMarker>
          )}
        </MapView>
        <View style={styles.controls}>
          <Button
            label="Pin the centre"
            icon="pin-outline"
            variant="secondary"
            isCompact
            onPress={() => onChange({ lat: region.lat, lng: region.lng })}
          />
          <SatelliteButton isSatellite={isSatellite} onChange={setIsSatellite} />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 240,
    overflow: "hidden",
    borderRadius: radii.map,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  controls: {
    flexDirection: "row",
    justifyContent: "space-between",
    padding: spacing.small,
    pointerEvents: "box-none",
  },
});
