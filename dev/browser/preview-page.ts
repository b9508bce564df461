import type { Browser, Page, ViewportSize } from "@playwright/test";

const ACTION_TIMEOUT_MS = 20_000;
/** Includes Metro's first build on an empty cache. */
const BUNDLE_TIMEOUT_MS = 600_000;

interface PreviewOptions {
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  /** Receives uncaught exceptions and `console.error` messages. */
  onError: (message: string) => void;
}

/** Opens the preview as a new phone, which shares no storage with any other page. */
export async function openPreview(
  browser: Browser,
  previewUrl: string,
  { viewport = { width: 390, height: 844 }, deviceScaleFactor = 2, onError }: PreviewOptions,
): Promise<Page> {
  const page = await browser.newPage({ viewport, deviceScaleFactor, reducedMotion: "reduce" });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on("pageerror", (error) => onError(error.stack ?? error.message));
  page.on("console", (message) => {
    // Chromium's own entries, such as one for a 401 response, have no arguments.
    if (message.type() === "error" && message.args().length > 0) {
      onError(message.text());
    }
  });
  // React's development build profiles every render if these functions exist, which is slow.
  await page.addInitScript("delete console.createTask; delete console.timeStamp;");
  // Metro's sockets stay unconnected, so that saving a source file does not reload the page.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\.bundle\?/, { timeout: BUNDLE_TIMEOUT_MS }),
    page.goto(previewUrl, { timeout: BUNDLE_TIMEOUT_MS }),
  ]);
  if (!bundleResponse.ok()) {
    // Chromium discards the body of a failed script request.
    const { message } = await (await page.request.get(bundleResponse.url())).json();
    throw new Error(`Metro could not build the preview: ${message}`);
  }
  await page.waitForFunction(() => "preview" in globalThis);
  return page;
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate((value) => preview.standIns.network.setOnline(value), isOnline);
}
