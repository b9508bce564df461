import { randomUUID } from "node:crypto";

import type { ApiClient } from "@/api/api-client";
import { createPaymentLink, startOnboarding } from "@/api/payments-api";
import { pushRecords, pullRecords } from "@/api/sync-api";
import type { InvoiceData } from "@/domain/entities";
import type { EntityData, EntityName, SyncRecord } from "@/domain/records";
import { type FakeStripe, startFakeStripe } from "@dev/fake-stripe/fake-stripe";
import { buildInvoice } from "@test/builders/billing";
import { buildSyncRecord } from "@test/builders/sync-records";
import { type ApiAccount, registerApiAccount } from "@test/sync/api-account";

import { type RealServer, startRealServer } from "./real-server";

export const TOTAL_CENTS = 21600;

export interface PaymentServers {
  stripe: FakeStripe;
  server: RealServer;
  webhookUrl: string;
  close(): Promise<void>;
}

export interface LinkedInvoice extends ApiAccount {
  invoice: SyncRecord;
  linkRef: string;
}

/** The real server, pointed at a fake Stripe that sends it webhooks. */
export async function startPaymentServers(variables = {}): Promise<PaymentServers> {
  const stripe = await startFakeStripe();
  const server = await startRealServer({
    ...stripe.serverVariables,
    PUBLIC_URL: "https://api.jackstand.example",
    ...variables,
  });
  const webhookUrl = `${server.url}/webhooks/stripe`;
  stripe.state.webhookUrl = webhookUrl;
  return {
    stripe,
    server,
    webhookUrl,
    async close() {
      await server.close();
      await stripe.close();
    },
  };
}

/** Submits the fake Stripe's onboarding form, and returns the redirect without following it. */
export async function submitOnboarding(apiClient: ApiClient, status = "active"): Promise<Response> {
  const { url } = await startOnboarding(apiClient);
  return fetch(url, { method: "POST", body: new URLSearchParams({ status }), redirect: "manual" });
}

export async function pushNewRecord<E extends EntityName>(
  apiClient: ApiClient,
  entity: E,
  data: EntityData<E>,
): Promise<SyncRecord> {
  const record = { ...buildSyncRecord(), entity, data } as SyncRecord;
  await pushRecords(apiClient, [record]);
  return record;
}

export async function pushEdit(
  apiClient: ApiClient,
  record: SyncRecord,
  { deletedAt = null, ...changes }: { deletedAt?: string | null } & Record<string, unknown>,
): Promise<void> {
  const version = {
    ...record,
    revision: randomUUID(),
    ancestorRevisions: [record.revision],
    updatedAt: new Date(Date.parse(record.updatedAt) + 1000).toISOString(),
    deletedAt,
    data: { ...record.data, ...changes },
  };
  await pushRecords(apiClient, [version as SyncRecord]);
}

export function pushInvoice(
  apiClient: ApiClient,
  overrides: Partial<InvoiceData> = {},
): Promise<SyncRecord> {
  return pushNewRecord(
    apiClient,
    "invoice",
    buildInvoice({ totalCents: TOTAL_CENTS, ...overrides }),
  );
}

/** The data of the account's records of `entity` that are not deleted, in sequence order. */
export async function pullData<E extends EntityName>(
  apiClient: ApiClient,
  entity: E,
): Promise<EntityData<E>[]> {
  const { records } = await pullRecords(apiClient);
  return records
    .filter((record) => record.entity === entity && !record.deletedAt)
    .map(({ data }) => data as EntityData<E>);
}

/** A new connected account with one invoice and an active link for its total. */
export async function createLinkedInvoice(
  { server }: PaymentServers,
  overrides: Partial<InvoiceData> = {},
): Promise<LinkedInvoice> {
  const account = await registerApiAccount(server.url);
  await submitOnboarding(account.apiClient);
  const invoice = await pushInvoice(account.apiClient, overrides);
  const { ref } = await createPaymentLink(account.apiClient, invoice.id, {
    amountCents: TOTAL_CENTS,
  });
  return { ...account, invoice, linkRef: ref };
}
