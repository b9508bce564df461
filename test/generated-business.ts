import fc from "fast-check";

import type { Database } from "@/database/database";
import { createRecord } from "@/database/records";
import { findInvoiceDetail } from "@/database/repositories/invoice-details";
import { saveRefund } from "@/database/repositories/payments";
import { addDays, type DateRange, countDaysBetween } from "@/domain/dates";
import { JOB_TYPES } from "@/domain/jobs";
import { LINE_ITEM_KINDS } from "@/domain/line-items";

import { buildInvoice, buildPayment } from "./builders/billing";
import { buildClient } from "./builders/clients";
import { buildLineItem } from "./builders/documents";
import { buildJob } from "./builders/jobs";
import { buildQuote } from "./builders/quotes";
import { openTestDatabase } from "./test-database";

/** Every generated date is in this range, which spans a month, quarter and year boundary. */
export const GENERATED_RANGE: DateRange = { startDate: "2026-12-01", endDate: "2027-01-31" };

/** Each is both the id and the name of a client. */
export const GENERATED_CLIENTS = ["Dana", "Lee", "Harbor Plumbing"];

const dateArbitrary = fc
  .nat(countDaysBetween(GENERATED_RANGE.startDate, GENERATED_RANGE.endDate))
  .map((dayCount) => addDays(GENERATED_RANGE.startDate, dayCount));

const lineItemArbitrary = fc
  .tuple(
    fc.record({
      kind: fc.constantFrom(...LINE_ITEM_KINDS),
      unitPriceCents: fc.nat(50000),
      unitCostCents: fc.nat(30000),
      taxable: fc.boolean(),
    }),
    fc.oneof(
      fc.record({ qty: fc.constantFrom("1", "2.25", "5.7") }),
      fc.record({ minutes: fc.integer({ min: 1, max: 300 }) }),
    ),
  )
  .map(([fields, quantity]) => buildLineItem({ ...fields, ...quantity }));

/** A share of the invoice's total; for a refund, of what was paid. Two payments can overpay. */
const transferArbitrary = fc.record({
  date: dateArbitrary,
  percent: fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 99 })),
});

const saleArbitrary = fc.record({
  invoice: fc.record({
    clientId: fc.constantFrom(...GENERATED_CLIENTS),
    issuedAt: dateArbitrary,
    status: fc.constantFrom("sent", "sent", "sent", "draft", "void"),
    lineItems: fc.array(lineItemArbitrary, { maxLength: 4 }),
    discountCents: fc.constantFrom(0, 0, 333, 5000),
    taxRate: fc.constantFrom("0", "7.25", "8.25", "8.875"),
    taxExempt: fc.constantFrom(false, false, false, true),
  }),
  jobType: fc.option(fc.constantFrom(...JOB_TYPES)),
  deposits: fc.array(transferArbitrary, { maxLength: 1 }),
  payments: fc.array(transferArbitrary, { maxLength: 2 }),
  refunds: fc.array(transferArbitrary, { maxLength: 2 }),
});

export type GeneratedSale = typeof saleArbitrary extends fc.Arbitrary<infer Sale> ? Sale : never;

export const businessArbitrary = fc.array(saleArbitrary, { minLength: 1, maxLength: 8 });

function calculateShareCents(cents: number, percent: number): number {
  return Math.max(Math.floor((cents * percent) / 100), 1);
}

async function writeSale(
  database: Database,
  { invoice, jobType, deposits, payments, refunds }: GeneratedSale,
): Promise<void> {
  const invoiceId = await database.write(async (tx) => {
    const { clientId } = invoice;
    const job = jobType && (await createRecord(tx, "job", buildJob({ clientId, type: jobType })));
    const quote = await createRecord(tx, "quote", buildQuote({ clientId }));
    const data = buildInvoice({
      ...invoice,
      jobId: job?.id,
      quoteIds: [quote.id],
      billTo: { name: clientId },
    });
    const { id } = await createRecord(tx, "invoice", data);
    const transfers = [
      ...deposits.map((deposit) => ({ ...deposit, quoteId: quote.id })),
      ...payments.map((payment) => ({ ...payment, invoiceId: id })),
    ];
    for (const { percent, ...fields } of transfers) {
      const amountCents = calculateShareCents(data.totalCents, percent);
      await createRecord(tx, "payment", buildPayment({ ...fields, amountCents }));
    }
    return id;
  });

  for (const refund of refunds) {
    const paidCents = (await findInvoiceDetail(database.reader, invoiceId))?.paidCents;
    if (!paidCents) return;
    const amountCents = calculateShareCents(paidCents, refund.percent);
    await database.write((tx) =>
      saveRefund(tx, { invoiceId }, { amountCents, method: "cash", date: refund.date }),
    );
  }
}

export async function openGeneratedBusiness(sales: readonly GeneratedSale[]): Promise<Database> {
  const database = await openTestDatabase();
  for (const name of GENERATED_CLIENTS) {
    await database.write((tx) => createRecord(tx, "client", buildClient({ name }), name));
  }
  for (const generatedSale of sales) await writeSale(database, generatedSale);
  return database;
}
