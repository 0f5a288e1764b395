import { createStore } from "zustand";

export function createFakeNetwork() {
  const store = createStore(() => ({ isOnline: true }));
  return {
    setOnline: (isOnline) => store.setState({ isOnline }),

    subscribeToConnection(onChange) {
      onChange(store.getState().isOnline);
      return store.subscribe(({ isOnline }) => onChange(isOnline));
    },
  };
}
