import { useNavigation } from "@react-navigation/native";
import Touchable from "../common/Touchable.js";

/** Makes `children` open a player's profile. */
export default function PlayerLink({ player, ...touchableProps }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${player.displayName}'s profile`}
      onPress={() => navigation.navigate("Player", { userId: player.id })}
      {...touchableProps}
    />
  );
}
