import { create } from "zustand";

/** The dialog or sheet on screen. There is only one, because iOS presents one modal at a time. */
export const useOverlayStore = create(() => ({ element: null }));

export function showOverlay(element) {
  useOverlayStore.setState({ element });
}

export function hideOverlay() {
  useOverlayStore.setState({ element: null });
}
