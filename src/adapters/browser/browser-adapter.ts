export interface BrowserAdapter {
  /** Opens an HTTP or HTTPS `url` in the in-app browser. Rejects if the device has no browser. */
  openPage(url: string): Promise<void>;
  /** Like `openPage`, but closes when a page opens `returnUrl`, and resolves once it has closed. */
  openAuthSession(url: string, returnUrl: string): Promise<void>;
}
