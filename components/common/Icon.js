import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../../styles/theme.js";

/** A decorative icon. `color` is a key of `colors`. */
export default function Icon({ name, size = 20, color = "body" }) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
