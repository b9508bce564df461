import { randomBytes } from "node:crypto";

import type { StoredSession } from "@/session/stored-session";
import { DEMO_CREDENTIALS, seedAccount } from "@dev/demo/demo-account";
import { buildDemoBusiness } from "@dev/demo/demo-business";
import { buildDemoSettings } from "@dev/demo/settings";

import type { ScenarioAccount } from "./scenario";
import { buildStressBusiness } from "./stress-business";

const recordBuilders = {
  demo: buildDemoBusiness,
  stress: buildStressBusiness,
  empty: () => ({ records: buildDemoSettings() }),
  new: () => ({ records: [] }),
};

export async function createScenarioSession(
  serverUrl: string,
  account: ScenarioAccount,
): Promise<StoredSession | undefined> {
  if (account === "signedOut") {
    return undefined;
  }
  const email = `owner.${randomBytes(4).toString("hex")}@example.com`;
  const credentials = { ...DEMO_CREDENTIALS, email };
  return { email, ...(await seedAccount(serverUrl, credentials, recordBuilders[account]())) };
}
