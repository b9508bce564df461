import type { BrowserAdapter } from "@/adapters/browser/browser-adapter";

const LOOPBACK_URL_PREFIX = "http://127.0.0.1:";

interface StandInBrowser extends BrowserAdapter {
  readonly openedUrls: string[];
}

/** Records each URL. The preview also opens the fakes' hosted pages in a new tab. */
export function createStandInBrowser(): StandInBrowser {
  const openedUrls: string[] = [];

  async function openPage(url: string): Promise<void> {
    openedUrls.push(url);
    if (url.startsWith(LOOPBACK_URL_PREFIX)) globalThis.open?.(url);
  }

  return { openedUrls, openPage, openAuthSession: openPage };
}
