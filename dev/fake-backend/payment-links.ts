import { randomUUID } from "node:crypto";

import { calculateInvoiceBalance } from "@/domain/billing/invoice-balance";
import { toLocalDate } from "@/domain/dates";
import type { PaymentLinkData, PaymentLinkStatus } from "@/domain/entities";
import type { SyncRecord } from "@/domain/records";

import { appendRecord, commitWrites } from "./record-store";
import type { Account } from "./state";

type LinkRecord = Extract<SyncRecord, { entity: "paymentLink" }>;

function listRecords(account: Account): SyncRecord[] {
  return [...account.records.values()]
    .map(({ record }) => record)
    .filter(({ deletedAt }) => !deletedAt);
}

function createEnvelope(): Omit<SyncRecord, "entity" | "data"> {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    revision: randomUUID(),
    ancestorRevisions: [],
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
}

export function listActiveLinks(account: Account): LinkRecord[] {
  return listRecords(account)
    .filter((record) => record.entity === "paymentLink")
    .filter(({ data }) => data.status === "active");
}

export function findActiveLink(account: Account, invoiceId: string): LinkRecord | undefined {
  return listActiveLinks(account).find(({ data }) => data.invoiceId === invoiceId);
}

export function insertLink(account: Account, data: PaymentLinkData): void {
  appendRecord(account, { ...createEnvelope(), entity: "paymentLink", data });
  commitWrites(account);
}

export function updateLinkStatus(
  account: Account,
  link: LinkRecord,
  status: PaymentLinkStatus,
): void {
  appendRecord(account, {
    ...link,
    revision: randomUUID(),
    ancestorRevisions: [...link.ancestorRevisions, link.revision],
    updatedAt: new Date(Date.parse(link.updatedAt) + 1).toISOString(),
    data: { ...link.data, status },
  });
  commitWrites(account);
}

export function payLink(account: Account, link: LinkRecord): void {
  const { invoiceId, amountCents, providerRef } = link.data;
  appendRecord(account, {
    ...createEnvelope(),
    entity: "payment",
    data: { invoiceId, amountCents, providerRef, method: "link", date: toLocalDate(new Date()) },
  });
  updateLinkStatus(account, link, "paid");
}

function findBalanceCents(account: Account, invoiceId: string): number | undefined {
  const records = listRecords(account);
  const invoice = records.find(({ id }) => id === invoiceId);
  if (invoice?.entity !== "invoice") return undefined;
  const documentIds = [invoiceId, ...invoice.data.quoteIds];
  const payments = records
    .filter((record) => record.entity === "payment")
    .map(({ data }) => data)
    .filter((data) => documentIds.some((id) => id === data.invoiceId || id === data.quoteId));
  return calculateInvoiceBalance(invoice.data, payments).balanceCents;
}

export function deactivateOutdatedLinks(account: Account): void {
  if (account.merchantStatus !== "active") return;
  for (const link of listActiveLinks(account)) {
    if (link.data.amountCents !== findBalanceCents(account, link.data.invoiceId)) {
      updateLinkStatus(account, link, "deactivated");
    }
  }
}
