import { Share } from "react-native";

export const shareSheet = {
  /** The link belongs in `message`, because Android drops the `url` option. */
  shareText: (message) => Share.share({ message }),
};
