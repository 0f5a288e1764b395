import { Linking } from "react-native";

export const links = {
  openUrl: (url) => Linking.openURL(url),

  /** Calls `onUrl` with the link that launched the app, if any, and with each later one. */
  subscribeToUrls(onUrl) {
    Linking.getInitialURL().then((url) => url && onUrl(url));
    const subscription = Linking.addEventListener("url", ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
};
