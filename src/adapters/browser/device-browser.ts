import { openAuthSessionAsync, openBrowserAsync } from "expo-web-browser";

import type { BrowserAdapter } from "./browser-adapter";

export const deviceBrowser: BrowserAdapter = {
  async openPage(url) {
    await openBrowserAsync(url);
  },
  async openAuthSession(url, returnUrl) {
    await openAuthSessionAsync(url, returnUrl);
  },
};
