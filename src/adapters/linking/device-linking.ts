import * as Linking from "expo-linking";

import { buildDirectionsUrl, buildPhoneUrl } from "./link-urls";
import type { LinkingAdapter, LinkResult } from "./linking-adapter";

// canOpenURL is false for any scheme missing from the manifest, so the rejection is used instead.
async function openUrl(url: string): Promise<LinkResult> {
  try {
    await Linking.openURL(url);
    return "opened";
  } catch {
    return "unavailable";
  }
}

export const deviceLinking: LinkingAdapter = {
  callPhone: (phoneNumber) => openUrl(buildPhoneUrl(phoneNumber)),
  openDirections: (address) => openUrl(buildDirectionsUrl(address)),
  openUrl,
  openSettings: () => Linking.openSettings(),
};
