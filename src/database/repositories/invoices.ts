import { and, eq, ne } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import {
  createRecord,
  deleteRecord,
  findRecord,
  getRecord,
  saveRecord,
  updateRecord,
} from "@/database/records";
import { invoices } from "@/database/schema/billing";
import { calculateDocumentTotals } from "@/domain/document-totals";
import type { Invoice } from "@/domain/entities";
import { findIssuedData, type InvoiceInput } from "@/domain/invoices";
import { getJobStatusChanges } from "@/domain/jobs";
import { RuleError } from "@/domain/rule-error";
import { takeDocumentNumber } from "@/sync/number-blocks";

import { readDocumentSnapshots } from "./document-snapshots";
import { getEditableInvoice } from "./invoice-details";
import { listUnnumberedInvoiceIds } from "./invoice-queries";
import { getSettings } from "./settings";

async function takeInvoiceNumber(tx: Transaction): Promise<string | undefined> {
  const { numbering } = await getSettings(tx);
  return takeDocumentNumber(tx, "invoice", numbering.invoicePrefix);
}

/** A job that is not cancelled is invoiced exactly while it has an invoice that is not void. */
async function updateJobInvoicedStatus(tx: Transaction, jobId: string | undefined): Promise<void> {
  const job = jobId ? await findRecord(tx, "job", jobId) : undefined;
  if (!job || job.data.status === "cancelled") return;

  const invoiceCount = await tx.$count(
    invoices,
    and(eq(invoices.jobId, job.id), ne(invoices.status, "void"), isNotDeleted(invoices)),
  );
  const hasInvoice = invoiceCount > 0;
  if (hasInvoice !== (job.data.status === "invoiced")) {
    const status = hasInvoice ? "invoiced" : "completed";
    const now = tx.getNow().toISOString();
    await updateRecord(tx, "job", job.id, getJobStatusChanges(job.data, status, now));
  }
}

/**
 * Updates the invoice `invoiceId`, or creates a draft when it is undefined. An invoice without a
 * number takes the next reserved one, and stays unnumbered if none is left.
 */
export async function saveInvoice(
  tx: Transaction,
  input: InvoiceInput,
  invoiceId?: string,
): Promise<Invoice> {
  const { vehicleIds, ...fields } = input;
  const { clientId, lineItems, discountCents, taxRate } = fields;
  const previous = invoiceId ? await getEditableInvoice(tx, invoiceId) : undefined;
  const issuedData = findIssuedData(previous, clientId);
  const snapshots = await readDocumentSnapshots(tx, { clientId, vehicleIds }, issuedData);
  const totals = calculateDocumentTotals({
    lineItems,
    discountCents,
    taxRatePercent: taxRate,
    taxExempt: snapshots.taxExempt,
  });
  const number = previous?.data.number ?? (await takeInvoiceNumber(tx));

  const changes = { ...fields, ...snapshots, ...totals, number };
  const invoice = previous
    ? await updateRecord(tx, "invoice", previous.id, changes)
    : await createRecord(tx, "invoice", { ...changes, status: "draft", quoteIds: [] });
  await updateJobInvoicedStatus(tx, previous?.data.jobId);
  await updateJobInvoicedStatus(tx, invoice.data.jobId);
  return invoice;
}

/** Turns a draft into an invoice that is owed, and numbers it if a reserved number is left. */
export async function issueInvoice(tx: Transaction, invoiceId: string): Promise<Invoice> {
  const invoice = await getEditableInvoice(tx, invoiceId);
  // An unchanged invoice is not rewritten, as that could overwrite another device's edit.
  if (invoice.data.status === "sent" && invoice.data.number) return invoice;
  const number = invoice.data.number ?? (await takeInvoiceNumber(tx));
  return updateRecord(tx, "invoice", invoiceId, { status: "sent", voidedAt: undefined, number });
}

/** Like `issueInvoice`, but refuses to leave the invoice without a number. */
export async function markInvoiceSent(tx: Transaction, invoiceId: string): Promise<void> {
  const { data } = await issueInvoice(tx, invoiceId);
  if (!data.number) {
    throw new RuleError("This invoice needs a number first. Connect to get more numbers.");
  }
}

export async function revertInvoiceToDraft(tx: Transaction, invoiceId: string): Promise<void> {
  const { payments } = await getEditableInvoice(tx, invoiceId);
  if (payments.length > 0) throw new RuleError("An invoice with payments can't go back to draft.");
  await updateRecord(tx, "invoice", invoiceId, { status: "draft" });
}

/** Numbers the unnumbered invoices in order of creation, as far as the reserved numbers last. */
export async function assignInvoiceNumbers(tx: Transaction): Promise<void> {
  for (const invoiceId of await listUnnumberedInvoiceIds(tx)) {
    const number = await takeInvoiceNumber(tx);
    if (!number) return;
    await updateRecord(tx, "invoice", invoiceId, { number });
  }
}

export async function voidInvoice(tx: Transaction, invoiceId: string): Promise<void> {
  const { paidCents, data } = await getEditableInvoice(tx, invoiceId);
  if (paidCents !== 0) {
    throw new RuleError("An invoice with payments can't be voided. Delete its payments first.");
  }
  const voidedAt = tx.getNow().toISOString();
  await updateRecord(tx, "invoice", invoiceId, { status: "void", voidedAt });
  await updateJobInvoicedStatus(tx, data.jobId);
}

export async function deleteDraftInvoice(tx: Transaction, invoiceId: string): Promise<void> {
  const { status, data } = await getEditableInvoice(tx, invoiceId);
  if (status !== "draft") {
    throw new RuleError("Only a draft can be deleted. Void this invoice instead.");
  }
  await deleteRecord(tx, "invoice", invoiceId);
  await updateJobInvoicedStatus(tx, data.jobId);
}

/** Reverses `voidInvoice` or `deleteDraftInvoice`. */
export async function restoreInvoice(tx: Transaction, invoiceId: string): Promise<void> {
  const { data } = await getRecord(tx, "invoice", invoiceId);
  const status = data.status === "void" ? "sent" : data.status;
  await saveRecord(tx, "invoice", invoiceId, { ...data, status, voidedAt: undefined });
  await updateJobInvoicedStatus(tx, data.jobId);
}
