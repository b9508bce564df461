import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import type { Statement } from "@/database/repositories/billing/statements";
import { renderStatement } from "@/documents/billing/statement-document";
import { calculateInvoiceBalance } from "@/domain/billing/invoice-balance";
import type { InvoiceData, PaymentData } from "@/domain/entities";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildSyncRecord } from "@test/builders/sync-records";

import { type DocumentSample, SAMPLE_BUSINESS } from "../sample";

const ENVELOPE = { ...buildSyncRecord(), syncState: "synced" as const };
const CHECK = buildPayment({ method: "check", reference: "5118", date: "2026-12-30" });

function buildInvoiceDetail(
  overrides: Partial<InvoiceData>,
  payments: PaymentData[],
): InvoiceDetail {
  const vehicles = [{ vehicleId: "van", year: 2019, make: "Ford", model: "Transit" }];
  const data = buildInvoice({ vehicles, poNumber: "7690", ...overrides });
  return { ...ENVELOPE, data, payments: [], ...calculateInvoiceBalance(data, payments) };
}

const STATEMENT: Statement = {
  business: SAMPLE_BUSINESS,
  client: {
    ...ENVELOPE,
    data: buildClient({ name: "Harbor Plumbing", address: "90 Dock St, Austin, TX 78702" }),
  },
  date: "2027-01-08",
  invoices: [
    buildInvoiceDetail(
      { number: "INV-01027", issuedAt: "2026-12-03", dueAt: "2027-01-02", totalCents: 158000 },
      [],
    ),
    buildInvoiceDetail(
      { number: "INV-01031", issuedAt: "2026-12-17", dueAt: "2027-01-16", totalCents: 35472 },
      [CHECK],
    ),
  ],
  balanceCents: 183472,
  aging: { owedCents: 183472, notDueCents: 25472, overdueCents: 158000, longOverdueCents: 0 },
  payments: [{ ...ENVELOPE, data: CHECK, invoiceId: ENVELOPE.id, documentNumber: "INV-01031" }],
};

const LARGE_INVOICE_CENTS = 123_456_789;
const LARGE_INVOICE_COUNT = 24;
const LARGE_BALANCE_CENTS = LARGE_INVOICE_CENTS * LARGE_INVOICE_COUNT;

const LONG_STATEMENT: Statement = {
  ...STATEMENT,
  client: {
    ...ENVELOPE,
    data: buildClient({ name: "Hill Country Consolidated Plumbing, Heating & Air Conditioning" }),
  },
  invoices: Array.from({ length: LARGE_INVOICE_COUNT }, (_, index) =>
    buildInvoiceDetail(
      {
        number: `INV-0${1100 + index}`,
        issuedAt: "2026-12-03",
        dueAt: "2027-01-02",
        totalCents: LARGE_INVOICE_CENTS,
      },
      [],
    ),
  ),
  balanceCents: LARGE_BALANCE_CENTS,
  aging: {
    owedCents: LARGE_BALANCE_CENTS,
    notDueCents: 0,
    overdueCents: LARGE_BALANCE_CENTS,
    longOverdueCents: 0,
  },
};

export const samples: DocumentSample[] = [
  { name: "statement", render: () => renderStatement(STATEMENT) },
  { name: "statement-long-values", render: () => renderStatement(LONG_STATEMENT) },
];
