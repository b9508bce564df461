import type { Reader } from "@/database/database";
import { findRecord } from "@/database/records";
import { findClientDetail } from "@/database/repositories/clients/clients";
import { getSettings } from "@/database/repositories/settings";
import { toDocumentInput } from "@/domain/billing/documents";
import { calculateDueDate, type InvoiceInput } from "@/domain/billing/invoices";
import type { LocalDate } from "@/domain/dates";
import { getClientDefaults } from "@/domain/jobs/jobs";
import type { Settings } from "@/domain/settings";

import { findInvoiceDetail, type InvoiceDetail } from "./invoice-details";

/** The invoice to edit, or the job or client that a new invoice is for. */
export interface InvoiceSource {
  invoiceId?: string;
  clientId?: string;
  jobId?: string;
}

export interface InvoiceEditorData {
  /** Undefined for a new invoice. */
  invoice?: InvoiceDetail;
  /** `clientId` is empty when the client is still to be chosen. */
  initialInput: InvoiceInput;
  settings: Settings;
}

/** Returns null when `invoiceId` names an invoice that does not exist. */
export async function findInvoiceEditorData(
  reader: Reader,
  source: InvoiceSource,
  today: LocalDate,
): Promise<InvoiceEditorData | null> {
  const settings = await getSettings(reader);

  if (source.invoiceId) {
    const invoice = await findInvoiceDetail(reader, source.invoiceId);
    if (!invoice) return null;
    const { quoteIds, issuedAt, dueAt } = invoice.data;
    return {
      invoice,
      initialInput: { ...toDocumentInput(invoice.data), quoteIds, issuedAt, dueAt },
      settings,
    };
  }

  const job = source.jobId ? await findRecord(reader, "job", source.jobId) : undefined;
  const clientId = job?.data.clientId ?? source.clientId ?? "";
  const client = await findClientDetail(reader, clientId);
  const initialInput = {
    clientId,
    jobId: job?.id,
    quoteIds: [],
    vehicleIds: job?.data.vehicleIds ?? (client ? getClientDefaults(client).vehicleIds : []),
    issuedAt: today,
    dueAt: calculateDueDate(today, client?.data, settings),
    lineItems: [],
    discountCents: 0,
    taxRate: settings.tax.taxRate,
    poNumber: job?.data.poNumber ?? client?.data.poNumber,
  };
  return { initialInput, settings };
}
