import type { Adapters } from "@/adapters/adapters";
import { createApiClient } from "@/api/api-client";
import { registerAccount } from "@/api/auth-api";
import { createTokenClient } from "@/api/authenticated-client";
import { reserveNumbers } from "@/api/numbers-api";
import { initializeDatabase, type Transaction } from "@/database/database";
import { updateSettings } from "@/database/repositories/settings";
import { addNumberBlock, NUMBER_KINDS } from "@/database/repositories/sync/number-blocks";
import { saveStoredSession } from "@/session/stored-session";
import {
  buildBusinessSettings,
  buildNumberingSettings,
  buildPricingSettings,
  buildTaxSettings,
} from "@test/builders/settings";

export const TEST_CREDENTIALS = { email: "owner@example.com", password: "correct-password" };

export interface AccountOptions {
  /** Whether first-run set-up is complete and numbers 1 to 20 are reserved. Defaults to true. */
  setUp?: boolean;
  /** Writes records before the app starts, after set-up. */
  seed?: (tx: Transaction) => Promise<unknown>;
}

/** Registers `TEST_CREDENTIALS`, stores its session and fills its database. */
export async function createSignedInAccount(
  adapters: Adapters,
  { setUp = true, seed }: AccountOptions,
): Promise<void> {
  const anonymousClient = createApiClient(adapters.server);
  const tokens = await registerAccount(anonymousClient, TEST_CREDENTIALS);
  const client = createTokenClient(anonymousClient, tokens);
  await saveStoredSession(adapters.secureStore, { email: TEST_CREDENTIALS.email, ...tokens });

  const connection = await adapters.openDatabase(tokens.accountId);
  const database = await initializeDatabase(connection, { createId: adapters.createId });
  await database.write(async (tx) => {
    if (setUp) {
      await updateSettings(tx, {
        business: buildBusinessSettings(),
        numbering: buildNumberingSettings(),
        pricing: buildPricingSettings(),
        tax: buildTaxSettings(),
      });
      for (const kind of NUMBER_KINDS) {
        await addNumberBlock(tx, kind, await reserveNumbers(client, kind));
      }
    }
    await seed?.(tx);
  });
  await database.close();
}
