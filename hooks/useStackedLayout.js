import { useWindowDimensions } from "react-native";

// The least window width, in points at the default text size, that fits text beside a control.
const MIN_ROW_WIDTH = 290;

/** True when the system's text is so large that items which share a row must be stacked. */
export function useStackedLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
