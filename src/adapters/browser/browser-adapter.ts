export interface BrowserAdapter {
  /** Opens an HTTP or HTTPS `url` in the in-app browser. Rejects if the device has no browser. */
  openPage(url: string): Promise<void>;
}
