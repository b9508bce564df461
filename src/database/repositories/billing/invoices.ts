import type { Transaction } from "@/database/database";
import {
  createRecord,
  deleteRecord,
  findRecord,
  getRecord,
  saveRecord,
  updateRecord,
} from "@/database/records";
import { completeJob } from "@/database/repositories/jobs/job-status";
import { getSettings } from "@/database/repositories/settings";
import {
  calculateDueDate,
  findIssuedData,
  type InvoiceInput,
  type NewInvoiceInput,
} from "@/domain/billing/invoices";
import { toLocalDate } from "@/domain/dates";
import type { Invoice } from "@/domain/entities";
import { getDirectPayments, sumPayments } from "@/domain/payments/payments";
import { RuleError } from "@/domain/rule-error";

import { buildDocumentFields, takeNextDocumentNumber } from "./document-content";
import { readDraftDetails } from "./draft-details";
import { getEditableInvoice } from "./invoice-details";

/**
 * Updates the invoice `invoiceId`, or creates a draft when it is undefined. An invoice without a
 * number takes the next reserved one, and stays unnumbered if none is left.
 */
export async function saveInvoice(
  tx: Transaction,
  input: InvoiceInput,
  invoiceId?: string,
): Promise<Invoice> {
  const previous = invoiceId ? await getEditableInvoice(tx, invoiceId) : undefined;
  const changes = {
    ...(await buildDocumentFields(tx, input, findIssuedData(previous, input.clientId))),
    number: previous?.data.number ?? (await takeNextDocumentNumber(tx, "invoice")),
  };

  if (previous) return updateRecord(tx, "invoice", previous.id, changes);

  // A cancelled job can be billed, as for a trip fee, and stays cancelled.
  const job = input.jobId ? await findRecord(tx, "job", input.jobId) : undefined;
  if (job && !job.deletedAt && job.data.status !== "cancelled") await completeJob(tx, job.id);
  return createRecord(tx, "invoice", { ...changes, status: "draft" });
}

/** Creates a draft dated today, with the client's terms and the defaults for what `input` omits. */
export async function createInvoice(tx: Transaction, input: NewInvoiceInput): Promise<Invoice> {
  const { clientId, jobId, quoteIds, vehicleIds, lineItems, notes } = input;
  const settings = await getSettings(tx);
  const client = await findRecord(tx, "client", clientId);
  const issuedAt = toLocalDate(tx.getNow());
  return saveInvoice(tx, {
    clientId,
    jobId,
    quoteIds,
    vehicleIds,
    lineItems,
    notes,
    issuedAt,
    dueAt: calculateDueDate(issuedAt, client?.data, settings),
    discountCents: input.discountCents ?? 0,
    taxRate: input.taxRate ?? settings.tax.taxRate,
    poNumber: input.poNumber ?? client?.data.poNumber,
  });
}

/** Turns a draft into an invoice that is owed, and numbers it if a reserved number is left. */
export async function issueInvoice(tx: Transaction, invoiceId: string): Promise<Invoice> {
  const invoice = await getEditableInvoice(tx, invoiceId);
  // An unchanged invoice is not rewritten, as that could overwrite another device's edit.
  if (invoice.data.status === "sent" && invoice.data.number) return invoice;
  const number = invoice.data.number ?? (await takeNextDocumentNumber(tx, "invoice"));
  const details = await readDraftDetails(tx, invoice.data.status, invoice.data.clientId);
  return updateRecord(tx, "invoice", invoiceId, {
    ...details,
    status: "sent",
    voidedAt: undefined,
    number,
  });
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
  if (getDirectPayments(payments).length > 0) {
    throw new RuleError("An invoice with payments can't go back to draft.");
  }
  await updateRecord(tx, "invoice", invoiceId, { status: "draft" });
}

/** Gives the invoice the next reserved number, to resolve a duplicate. */
export async function renumberInvoice(tx: Transaction, invoiceId: string): Promise<void> {
  const number = await takeNextDocumentNumber(tx, "invoice");
  if (!number) throw new RuleError("No invoice numbers are left. Connect to get more.");
  await updateRecord(tx, "invoice", invoiceId, { number });
}

/** A deposit does not prevent this: it returns to its quote, or moves to the quote's next invoice. */
export async function voidInvoice(tx: Transaction, invoiceId: string): Promise<void> {
  const { payments } = await getEditableInvoice(tx, invoiceId);
  if (sumPayments(getDirectPayments(payments)) !== 0) {
    throw new RuleError("An invoice with payments can't be voided. Refund or delete them first.");
  }
  const voidedAt = tx.getNow().toISOString();
  await updateRecord(tx, "invoice", invoiceId, { status: "void", voidedAt });
}

export async function deleteDraftInvoice(tx: Transaction, invoiceId: string): Promise<void> {
  const { status } = await getEditableInvoice(tx, invoiceId);
  if (status !== "draft") {
    throw new RuleError("Only a draft can be deleted. Void this invoice instead.");
  }
  await deleteRecord(tx, "invoice", invoiceId);
}

/** Reverses `voidInvoice` or `deleteDraftInvoice`. */
export async function restoreInvoice(tx: Transaction, invoiceId: string): Promise<void> {
  const { data } = await getRecord(tx, "invoice", invoiceId);
  const status = data.status === "void" ? "sent" : data.status;
  await saveRecord(tx, "invoice", invoiceId, { ...data, status, voidedAt: undefined });
}
