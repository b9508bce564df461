import type { Page } from "@playwright/test";

/**
 * - `demo`: the demo business.
 * - `stress`: the demo business with long names and large amounts.
 * - `empty`: first-run set-up is complete, and there are no other records.
 * - `new`: registered, before first-run set-up.
 */
export type ScenarioAccount = "demo" | "stress" | "empty" | "new" | "signedOut";

/** One screenshot. Each scenario starts on a remounted app and an account of its own. */
export interface Scenario {
  /** The file name, without the theme and the extension. */
  name: string;
  /** Defaults to `demo`. */
  account?: ScenarioAccount;
  /** Disconnects the phone after its first sync. */
  offline?: boolean;
  /** The text size setting, applied after `prepare`. 2 is 200%. */
  fontScale?: number;
  /** Navigates to the state to capture. */
  prepare?: (page: Page) => Promise<unknown>;
}
