import { randomUUID } from "node:crypto";

import { createRecord, deleteRecord, updateRecord } from "@/database/records";
import {
  getClientLifetimeValueCents,
  getRevenueTotals,
} from "@/database/repositories/reports/revenue";
import { addDays, getPeriodRange } from "@/domain/dates";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { buildLineItem } from "@test/builders/documents";
import { openTestDatabase } from "@test/storage/test-database";

import { getAgingSummary, getClientBalanceCents, listInvoices } from "../invoice-queries";

const TODAY = "2027-01-08";
const CLIENT_ID = randomUUID();
const TAXED_INVOICE = {
  clientId: CLIENT_ID,
  lineItems: [buildLineItem({ unitPriceCents: 20000 })],
  taxRate: "8",
};

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

afterEach(() => database.close());

function createInvoice(overrides, id = undefined) {
  return database.write((tx) => createRecord(tx, "invoice", buildInvoice(overrides), id));
}

function createPayment(invoiceId, amountCents, date = TODAY) {
  return database.write((tx) =>
    createRecord(tx, "payment", buildPayment({ invoiceId, amountCents, date })),
  );
}

async function listNumbers(filter, page = { limit: 30, offset: 0 }) {
  const invoices = await listInvoices(database.reader, filter, page);
  return invoices.map(({ data }) => data.number);
}

describe("listInvoices", () => {
  it("lists open invoices by earliest due date", async () => {
    await createInvoice({ number: "later", dueAt: "2027-02-01" });
    await createInvoice({ number: "earlier", dueAt: "2027-01-01" });
    await createInvoice({ number: "draft", status: "draft" });
    await createInvoice({ number: "void", status: "void" });

    expect(await listNumbers({ status: "open" })).toEqual(["earlier", "later"]);
  });

  it("does not list an invoice as overdue on its due date", async () => {
    await createInvoice({ number: "due", dueAt: TODAY });
    await createInvoice({ number: "late", dueAt: addDays(TODAY, -1) });

    expect(await listNumbers({ status: "open", dueBefore: TODAY })).toEqual(["late"]);
  });

  it("pages all invoices by latest issue date", async () => {
    await createInvoice({ number: "second", issuedAt: "2027-01-02" });
    await createInvoice({ number: "third", issuedAt: "2027-01-03" });
    await createInvoice({ number: "first", issuedAt: "2027-01-01" });

    expect(await listNumbers({}, { limit: 2, offset: 1 })).toEqual(["second", "first"]);
  });

  it.each(["o'brien", "1043", "INV-01043", "100%"])("finds an invoice by %j", async (search) => {
    await createInvoice({ number: "INV-01043", billTo: { name: "O'Brien 100% Auto" } });
    await createInvoice({ number: "INV-01000", billTo: { name: "Dana Ruiz" } });

    expect(await listNumbers({ search })).toEqual(["INV-01043"]);
  });

  it("counts a payment that was stored before its invoice", async () => {
    const invoiceId = randomUUID();
    await createPayment(invoiceId, 10000);
    await createInvoice({ number: "paid", totalCents: 10000 }, invoiceId);

    expect(await listNumbers({ status: "paid" })).toEqual(["paid"]);
  });

  it("reopens an invoice when its payment is deleted", async () => {
    const { id } = await createInvoice({ number: "reopened", totalCents: 10000 });
    const payment = await createPayment(id, 10000);

    await database.write((tx) => deleteRecord(tx, "payment", payment.id));

    expect(await listNumbers({ status: "open" })).toEqual(["reopened"]);
  });

  it("lists a deleted draft that another device recorded a payment on", async () => {
    const { id } = await createInvoice({ number: "deleted", status: "draft" });
    await database.write((tx) => deleteRecord(tx, "invoice", id));

    await createPayment(id, 100);

    expect(await listNumbers({ status: "open" })).toEqual(["deleted"]);
  });
});

describe("getAgingSummary", () => {
  it("divides balances at the due date and at 30 days late", async () => {
    await createInvoice({ totalCents: 1, dueAt: TODAY });
    await createInvoice({ totalCents: 20, dueAt: addDays(TODAY, -1) });
    await createInvoice({ totalCents: 300, dueAt: addDays(TODAY, -30) });
    await createInvoice({ totalCents: 4000, dueAt: addDays(TODAY, -31) });

    expect(await getAgingSummary(database.reader, TODAY)).toEqual({
      owedCents: 4321,
      notDueCents: 1,
      overdueCents: 320,
      longOverdueCents: 4000,
    });
  });

  it("does not offset one invoice with the overpayment of another", async () => {
    await createInvoice({ totalCents: 5000 });
    await createPayment((await createInvoice({ totalCents: 1000 })).id, 3000);

    expect((await getAgingSummary(database.reader, TODAY)).owedCents).toBe(5000);
  });
});

describe("getClientBalanceCents", () => {
  it("sums only that client's open invoices", async () => {
    await createPayment((await createInvoice({ clientId: CLIENT_ID, totalCents: 5000 })).id, 1000);
    await createInvoice({ clientId: CLIENT_ID, status: "draft" });
    await createInvoice({ clientId: randomUUID() });

    expect(await getClientBalanceCents(database.reader, CLIENT_ID)).toBe(4000);
  });
});

describe("revenue", () => {
  function getYearTotals(date) {
    return getRevenueTotals(database.reader, getPeriodRange(date, "year"));
  }

  it("splits three equal payments into the exact subtotal and tax", async () => {
    const { id } = await createInvoice(TAXED_INVOICE);
    await createPayment(id, 7200);
    await createPayment(id, 7200);
    await createPayment(id, 7200);

    expect(await getYearTotals(TODAY)).toEqual({ revenueCents: 20000, taxCents: 1600 });
  });

  it("counts each payment in the year of its date", async () => {
    const { id } = await createInvoice(TAXED_INVOICE);
    await createPayment(id, 5400, "2026-12-31");
    await createPayment(id, 16200, "2027-01-01");

    expect(await getYearTotals("2026-06-01")).toEqual({ revenueCents: 5000, taxCents: 400 });
  });

  it("gives a lifetime value without tax or unpaid amounts", async () => {
    await createPayment((await createInvoice(TAXED_INVOICE)).id, 10800);

    expect(await getClientLifetimeValueCents(database.reader, CLIENT_ID)).toBe(10000);
  });

  it("removes the lifetime value when the invoice moves to another client", async () => {
    const { id } = await createInvoice(TAXED_INVOICE);
    await createPayment(id, 21600);

    await database.write((tx) => updateRecord(tx, "invoice", id, { clientId: randomUUID() }));

    expect(await getClientLifetimeValueCents(database.reader, CLIENT_ID)).toBe(0);
  });
});
