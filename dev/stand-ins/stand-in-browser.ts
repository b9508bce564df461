import type { BrowserAdapter } from "@/adapters/browser/browser-adapter";

export interface StandInBrowser extends BrowserAdapter {
  readonly openedUrls: string[];
}

export function createStandInBrowser(): StandInBrowser {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openPage(url) {
      openedUrls.push(url);
    },
  };
}
