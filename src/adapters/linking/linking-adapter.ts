/** `unavailable` means that no installed app handles the URL's scheme. */
export type LinkResult = "opened" | "unavailable";

export interface LinkingAdapter {
  callPhone(phoneNumber: string): Promise<LinkResult>;
  /** Starts directions to `address` in the platform's maps app. */
  openDirections(address: string): Promise<LinkResult>;
  openUrl(url: string): Promise<LinkResult>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
