import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import type { ShareAdapter } from "./share-adapter";

export const deviceShare: ShareAdapter = {
  async shareFile({ uri, mimeType, fileName }) {
    if (!(await Sharing.isAvailableAsync())) return "unavailable";
    await Sharing.shareAsync(uri, { mimeType, dialogTitle: fileName });
    return "unknown";
  },

  async shareText(text) {
    const { action } = await Share.share({ message: text });
    return action === Share.dismissedAction ? "cancelled" : "unknown";
  },
};
