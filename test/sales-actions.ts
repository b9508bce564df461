import type { Transaction } from "@/database/database";
import { createRecord } from "@/database/records";
import type { LocalDate } from "@/domain/dates";
import type { Invoice, InvoiceData } from "@/domain/entities";

import { buildInvoice, buildPayment } from "./builders/billing";

/** Creates an invoice that is paid in full on `date`, which is also its default issue date. */
export async function createPaidInvoice(
  tx: Transaction,
  date: LocalDate,
  overrides: Partial<InvoiceData> = {},
): Promise<Invoice> {
  const invoice = await createRecord(tx, "invoice", buildInvoice({ issuedAt: date, ...overrides }));
  const payment = buildPayment({
    invoiceId: invoice.id,
    amountCents: invoice.data.totalCents,
    date,
  });
  await createRecord(tx, "payment", payment);
  return invoice;
}
