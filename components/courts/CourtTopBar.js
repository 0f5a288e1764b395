import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors } from "../../styles/theme.js";
import MenuButton from "../common/MenuButton.js";
import ScreenHeader from "../common/ScreenHeader.js";
import TopInset from "../common/TopInset.js";

/** Stays above Court detail's list. Once that scrolls, it gets a background and the court's name. */
export default function CourtTopBar({ court, isScrolled, onHeightChange }) {
  const navigation = useNavigation();
  const menuItems = [
    {
      icon: "location-outline",
      title: "Add another court",
      onPress: () => navigation.navigate("CourtForm"),
    },
    {
      icon: "flag-outline",
      title: "Report court",
      onPress: () => navigation.navigate("Report", { targetType: "court", targetId: court.id }),
    },
  ];

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.bar, isScrolled && styles.opaque]}
    >
      <TopInset />
      <ScreenHeader title={isScrolled && court.name}>
        <MenuButton items={menuItems} />
      </ScreenHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  opaque: { backgroundColor: colors.surface },
});
