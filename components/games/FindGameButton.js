import { useNavigation } from "@react-navigation/native";
import Button from "../common/Button.js";

export default function FindGameButton() {
  const navigation = useNavigation();
  return (
    <Button label="Find a game" icon="map" isCompact onPress={() => navigation.navigate("Map")} />
  );
}
