import type { Page } from "@playwright/test";

/**
 * - `demo`: the demo business.
 * - `empty`: first-run set-up is complete, and there are no other records.
 * - `new`: registered, before first-run set-up.
 */
export type ScenarioAccount = "demo" | "empty" | "new" | "signedOut";

/** One screenshot. Each scenario starts on a remounted app and an account of its own. */
export interface Scenario {
  /** The file name, without the theme and the extension. */
  name: string;
  /** Defaults to `demo`. */
  account?: ScenarioAccount;
  /** Disconnects the phone after its first sync. */
  offline?: boolean;
  /** Navigates to the state to capture. */
  prepare?: (page: Page) => Promise<unknown>;
}
