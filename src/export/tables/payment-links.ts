import type { Reader } from "@/database/database";
import { findRecords } from "@/database/records";
import type { InvoiceData, PaymentLink, PaymentLinkData } from "@/domain/entities";
import type { ExportTable } from "@/export/export-table";
import { findDataById } from "@/export/related-records";

import { defineRowsByCreation } from "./row-sources";

const STATUS_LABELS: Record<PaymentLinkData["status"], string> = {
  active: "Active",
  processing: "Processing",
  paid: "Paid",
  deactivated: "Turned off",
};

type PaymentLinkRow = PaymentLink & { invoice?: InvoiceData };

async function findPaymentLinkRows(reader: Reader, ids: string[]): Promise<PaymentLinkRow[]> {
  const links = await findRecords(reader, "paymentLink", ids);
  const invoiceIds = links.map(({ data }) => data.invoiceId);
  const invoices = await findDataById(reader, "invoice", invoiceIds);
  return links.map((link) => ({ ...link, invoice: invoices.get(link.data.invoiceId) }));
}

export const paymentLinkExportTable: ExportTable<PaymentLinkRow> = {
  title: "Payment links",
  columns: [
    { header: "Created", kind: "instant", getValue: ({ createdAt }) => createdAt },
    { header: "Invoice", kind: "text", getValue: ({ invoice }) => invoice?.number },
    { header: "Client", kind: "text", getValue: ({ invoice }) => invoice?.billTo?.name },
    { header: "Amount", kind: "money", getValue: ({ data }) => data.amountCents },
    { header: "Status", kind: "text", getValue: ({ data }) => STATUS_LABELS[data.status] },
    { header: "Link", kind: "text", getValue: ({ data }) => data.url },
  ],
  pdfHeaders: ["Created", "Invoice", "Client", "Amount", "Status"],
  ...defineRowsByCreation("paymentLink"),
  findRows: findPaymentLinkRows,
};
