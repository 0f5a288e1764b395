import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useOrganiserActions } from "../../hooks/useOrganiserActions.js";
import { layout } from "../../styles/layout.js";
import Button from "../common/Button.js";

const BUTTON_PROPS = { variant: "secondary", isCompact: true, style: layout.grow };

export default function OrganiserButtons({ game }) {
  const navigation = useNavigation();
  const { confirmCancel } = useOrganiserActions(game);
  return (
    <View style={layout.wrapRow}>
      {game.teams && (
        <Button
          {...BUTTON_PROPS}
          label="Teams"
          icon="people-outline"
          onPress={() => navigation.navigate("FormTeams", { gameId: game.id })}
        />
      )}
      <Button
        {...BUTTON_PROPS}
        label="Edit"
        icon="create-outline"
        onPress={() => navigation.navigate("GameForm", { gameId: game.id })}
      />
      <Button
        {...BUTTON_PROPS}
        label="Cancel"
        icon="close-circle-outline"
        onPress={confirmCancel}
      />
    </View>
  );
}
