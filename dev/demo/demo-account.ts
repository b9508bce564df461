import { type ApiClient, createApiClient } from "@/api/api-client";
import { hasErrorCode } from "@/api/api-error";
import type { Credentials, SessionTokens, SetNextNumberRequest } from "@/api/api-types";
import { createSession, registerAccount } from "@/api/auth-api";
import { createTokenClient } from "@/api/authenticated-client";
import { getNextNumbers, setNextNumber } from "@/api/numbers-api";
import { MAX_PUSH_RECORD_COUNT, pushRecords, pullRecords } from "@/api/sync-api";
import type { SyncRecord } from "@/domain/records";
import { splitIntoChunks } from "@/utils/collections";

import type { DemoRecord } from "./demo-record";
import { buildDemoVersions } from "./demo-versions";
import { uploadDemoMedia } from "./media";

export const DEMO_CREDENTIALS = { email: "demo@jackstand.example", password: "torque-wrench" };

export interface AccountContent {
  records: DemoRecord[];
  /** The counter values that follow the documents in `records`. */
  nextNumbers?: SetNextNumberRequest[];
}

async function registerOrSignIn(
  client: ApiClient,
  credentials: Credentials,
): Promise<SessionTokens> {
  try {
    return await registerAccount(client, credentials);
  } catch (error) {
    if (hasErrorCode(error, "email_taken")) {
      return createSession(client, credentials);
    }
    throw error;
  }
}

async function pullAllRecords(client: ApiClient, cursor?: string): Promise<SyncRecord[]> {
  const page = await pullRecords(client, cursor);
  return page.hasMore
    ? page.records.concat(await pullAllRecords(client, page.cursor))
    : page.records;
}

async function raiseCounters(client: ApiClient, requests: SetNextNumberRequest[]): Promise<void> {
  const { nextInvoiceNumber, nextQuoteNumber } = await getNextNumbers(client);
  const currentNumbers = { invoice: nextInvoiceNumber, quote: nextQuoteNumber };
  for (const request of requests) {
    if (currentNumbers[request.kind] < request.nextNumber) {
      await setNextNumber(client, request);
    }
  }
}

/** Creates the account if it is missing and stores its content. Repeating it changes nothing. */
export async function seedAccount(
  serverUrl: string,
  credentials: Credentials,
  { records, nextNumbers = [] }: AccountContent,
): Promise<SessionTokens> {
  const anonymousClient = createApiClient({ baseUrl: serverUrl });
  const tokens = await registerOrSignIn(anonymousClient, credentials);
  const client = createTokenClient(anonymousClient, tokens);

  await raiseCounters(client, nextNumbers);
  await uploadDemoMedia(client, records);
  const versions = buildDemoVersions(records, await pullAllRecords(client), new Date());
  for (const batch of splitIntoChunks(versions, MAX_PUSH_RECORD_COUNT)) {
    const [rejection] = (await pushRecords(client, batch)).rejectedRecords;
    if (rejection) {
      const entity = batch.find(({ id }) => id === rejection.id)?.entity;
      throw new Error(`The server rejected demo ${entity} ${rejection.id}: ${rejection.error}`);
    }
  }
  return tokens;
}
