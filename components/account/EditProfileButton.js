import { useNavigation } from "@react-navigation/native";
import Button from "../common/Button.js";

export default function EditProfileButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Edit"
      aria-label="Edit profile"
      variant="accent"
      isCompact
      onPress={() => navigation.navigate("EditProfile")}
    />
  );
}
