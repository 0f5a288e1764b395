import { View } from "react-native";
import { layout } from "../../styles/layout.js";
import { applyOpacity, colors } from "../../styles/theme.js";
import Icon from "./Icon.js";

export default function IconDisc({ icon, color = "accent", size = 56 }) {
  const backgroundColor = applyOpacity(colors[color], 0.16);
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
