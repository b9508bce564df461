import fc from "fast-check";

import { writeRecords } from "@/database/records";
import { invoices, payments } from "@/database/schema/billing";
import { invoiceSummaries, revenueEntries } from "@/database/schema/billing-projections";
import { quotes } from "@/database/schema/quotes";
import { calculateInvoiceBalance } from "@/domain/billing/invoice-balance";
import { calculatePaymentShares, calculateSaleAmounts } from "@/domain/reports/revenue";
import { sumBy } from "@/utils/collections";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { buildLineItem } from "@test/builders/documents";
import { buildQuote } from "@test/builders/quotes";
import { openTestDatabase } from "@test/storage/test-database";

import { rebuildProjections } from "../projection-rebuild";

const SEED = 20270108;

// Few ids, so that writes often edit an existing record or refer to one that has not arrived.
const invoiceId = fc.constantFrom("invoice1", "invoice2", "invoice3");
const quoteId = fc.constantFrom("quote1", "quote2");
const paymentId = fc.constantFrom("payment1", "payment2", "payment3", "payment4", "payment5");
const clientId = fc.constantFrom("client1", "client2");
const date = fc.constantFrom("2027-01-07", "2027-01-08");
const amountCents = fc.constantFrom(5000, 7200, 30000);
const refundFields = { date, amountCents: fc.constant(-5000), creditCents: fc.constant(5000) };

const invoiceData = fc
  .record({
    clientId,
    quoteIds: fc.uniqueArray(quoteId),
    status: fc.constantFrom("draft", "sent", "void"),
    taxRate: fc.constantFrom("0", "8.25"),
  })
  .map((fields) =>
    buildInvoice({ ...fields, lineItems: [buildLineItem({ unitPriceCents: 20000 })] }),
  );
const paymentData = fc
  .oneof(
    fc.record({ invoiceId, date, amountCents }),
    fc.record({ quoteId, date, amountCents }),
    fc.record({ invoiceId, ...refundFields }),
    fc.record({ quoteId, creditedInvoiceId: invoiceId, ...refundFields }),
  )
  .map((fields) => buildPayment(fields));
const quoteData = fc.record({ clientId }).map((fields) => buildQuote(fields));

function createWriteArbitrary(entity, id, data) {
  const isDeleted = fc.constantFrom(false, false, false, true);
  return fc.record({ entity: fc.constant(entity), id, data, isDeleted });
}

/** Writes bypass the repositories' rules, as the records of a pull do. */
const recordWrite = fc.oneof(
  { weight: 3, arbitrary: createWriteArbitrary("invoice", invoiceId, invoiceData) },
  { weight: 3, arbitrary: createWriteArbitrary("payment", paymentId, paymentData) },
  { weight: 1, arbitrary: createWriteArbitrary("quote", quoteId, quoteData) },
);
const transactions = fc.array(fc.array(recordWrite, { minLength: 1, maxLength: 3 }), {
  minLength: 15,
  maxLength: 25,
});

async function applyWrites(tx, writes) {
  for (const { entity, ...write } of writes) await writeRecords(tx, entity, [write]);
}

/** Computes the expected rows from all source records, without reading any projection. */
async function recomputeRows(reader) {
  const allInvoices = await reader.select().from(invoices).orderBy(invoices.createdAt, invoices.id);
  const allQuotes = await reader.select().from(quotes);
  const allPayments = await reader
    .select()
    .from(payments)
    .orderBy(payments.date, payments.createdAt, payments.id);
  const livePayments = allPayments.filter(({ deletedAt }) => !deletedAt);

  const listDirectPayments = (invoice) =>
    livePayments.filter((payment) => payment.invoiceId === invoice.id);
  const isVoid = (invoice) =>
    invoice.data.status === "void" &&
    sumBy(listDirectPayments(invoice), ({ data }) => data.amountCents) === 0;
  const liveInvoices = allInvoices.filter(
    (invoice) => !invoice.deletedAt || listDirectPayments(invoice).length > 0,
  );
  const findInvoiceId = (payment) =>
    payment.invoiceId ??
    liveInvoices.find(
      (invoice) => !isVoid(invoice) && invoice.data.quoteIds.includes(payment.quoteId),
    )?.id;

  const summaries = [];
  const entries = [];
  for (const { id, data } of liveInvoices) {
    const invoicePayments = livePayments.filter((payment) => findInvoiceId(payment) === id);
    const { status, balanceCents } = calculateInvoiceBalance(
      data,
      invoicePayments.map(({ data: payment }) =>
        (payment.creditedInvoiceId ?? id) === id ? payment : { ...payment, creditCents: 0 },
      ),
    );
    summaries.push([id, data.clientId, status, balanceCents]);
    if (status === "void") continue;
    const taxShares = calculatePaymentShares(
      calculateSaleAmounts(data),
      invoicePayments.map((payment) => payment.data.amountCents),
    ).map(({ taxCents }) => (status === "draft" ? 0 : taxCents));
    invoicePayments.forEach((payment, index) =>
      entries.push([
        payment.id,
        id,
        data.clientId,
        payment.data.amountCents - taxShares[index],
        taxShares[index],
      ]),
    );
  }
  for (const deposit of livePayments.filter((payment) => !findInvoiceId(payment))) {
    const quote = allQuotes.find(({ id }) => id === deposit.quoteId);
    entries.push([deposit.id, null, quote?.data.clientId ?? null, deposit.data.amountCents, 0]);
  }
  return { summaries: summaries.sort(), entries: entries.sort() };
}

async function readProjectedRows(reader) {
  const summaries = await reader.select().from(invoiceSummaries);
  const entries = await reader.select().from(revenueEntries);
  return {
    summaries: summaries
      .map((row) => [row.invoiceId, row.clientId, row.status, row.balanceCents])
      .sort(),
    entries: entries
      .filter(({ basis }) => basis === "payment")
      .map((row) => [row.paymentId, row.invoiceId, row.clientId, row.revenueCents, row.taxCents])
      .sort(),
  };
}

/** Compares the rows with a full recomputation after each call of `runTransaction`. */
function assertProjectedRows(runCount, runTransaction) {
  const property = fc.asyncProperty(transactions, async (writeGroups) => {
    const database = await openTestDatabase();
    try {
      for (const writes of writeGroups) {
        await database.write((tx) => runTransaction(tx, writes));
        expect(await readProjectedRows(database.reader)).toEqual(
          await recomputeRows(database.reader),
        );
      }
    } finally {
      await database.close();
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: runCount });
}

it("equals a full recomputation after every random transaction", () =>
  assertProjectedRows(60, applyWrites));

it("equals a full recomputation after a rebuild", () =>
  assertProjectedRows(20, async (tx, writes) => {
    await applyWrites(tx, writes);
    await rebuildProjections(tx);
  }));
