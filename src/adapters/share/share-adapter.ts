/** A file to hand to another app. */
export interface SharedFile {
  /** A `file://` URI in the app's sandbox. */
  uri: string;
  mimeType: string;
  fileName: string;
}

/** Neither platform reports whether the user picked a target or closed the share sheet. */
export type ShareResult = "unknown" | "unavailable";

export interface ShareAdapter {
  shareFile(file: SharedFile): Promise<ShareResult>;
  /** Only iOS reports `cancelled`. */
  shareText(text: string): Promise<ShareResult | "cancelled">;
}
