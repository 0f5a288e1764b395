import { useNavigation } from "@react-navigation/native";
import { useIsOnline } from "../../stores/sessionStore.js";
import { layout } from "../../styles/layout.js";
import Button from "../common/Button.js";

export default function NewGameButton() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={isOnline ? "New game" : "Reconnect to create"}
      icon={isOnline && "add"}
      variant="orange"
      requiresNetwork
      onPress={() => navigation.navigate("GameForm")}
      style={layout.gutters}
    />
  );
}
