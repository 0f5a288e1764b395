import IconButton from "../common/IconButton.js";

export default function SatelliteButton({ isSatellite, onChange }) {
  return (
    <IconButton
      isSquare
      icon={isSatellite ? "map-outline" : "layers-outline"}
      label={isSatellite ? "Standard view" : "Satellite view"}
      onPress={() => onChange(!isSatellite)}
    />
  );
}
