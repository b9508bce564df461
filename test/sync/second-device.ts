import type { ServerAdapter } from "@/adapters/server/server-adapter";
import { createApiClient } from "@/api/api-client";
import { createSession } from "@/api/auth-api";
import { createTokenClient } from "@/api/authenticated-client";
import type { Transaction } from "@/database/database";
import { syncRecords } from "@/sync/sync-engine";
import { TEST_CREDENTIALS } from "@test/app/test-account";
import { openTestDatabase } from "@test/storage/test-database";

/** Signs another device in to the test account, runs `action` there and syncs the result. */
export async function writeOnSecondDevice(
  server: ServerAdapter,
  action: (tx: Transaction) => Promise<unknown>,
): Promise<void> {
  const anonymousClient = createApiClient(server);
  const tokens = await createSession(anonymousClient, TEST_CREDENTIALS);
  const apiClient = createTokenClient(anonymousClient, tokens);
  const database = await openTestDatabase();
  await syncRecords({ apiClient, database });
  await database.write(action);
  await syncRecords({ apiClient, database });
  await database.close();
}
