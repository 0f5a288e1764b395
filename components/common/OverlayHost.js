import { hideOverlay, useOverlayStore } from "../../stores/overlayStore.js";
import OverlayFrame from "./OverlayFrame.js";

export default function OverlayHost() {
  const element = useOverlayStore((state) => state.element);
  return element && <OverlayFrame onDismiss={hideOverlay}>{element}</OverlayFrame>;
}
