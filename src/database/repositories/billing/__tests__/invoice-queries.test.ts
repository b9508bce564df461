import { randomUUID } from "node:crypto";

import { addDays } from "@/domain/dates";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { CLIENT_ID } from "@test/builders/defaults";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { getAgingSummary, getClientBalanceCents, listInvoices } from "../invoice-queries";

const TODAY = "2027-01-08";

const database = setUpDatabase();

function createInvoice(overrides, id?: string) {
  return database.createRecord("invoice", buildInvoice(overrides), id);
}

function createPayment(invoiceId, amountCents) {
  return database.createRecord("payment", buildPayment({ invoiceId, amountCents }));
}

async function listNumbers(filter, page = FIRST_PAGE) {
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

  it.each(["o'brien", "1043", "INV-01043", "inv-1043", "100%"])(
    "finds an invoice by %j",
    async (search) => {
      await createInvoice({ number: "INV-01043", billTo: { name: "O'Brien 100% Auto" } });
      await createInvoice({ number: "INV-01000", billTo: { name: "Dana Ruiz" } });

      expect(await listNumbers({ search })).toEqual(["INV-01043"]);
    },
  );

  it("counts a payment that was stored before its invoice", async () => {
    const invoiceId = randomUUID();
    await createPayment(invoiceId, 10000);
    await createInvoice({ number: "paid", totalCents: 10000 }, invoiceId);

    expect(await listNumbers({ status: "paid" })).toEqual(["paid"]);
  });

  it("reopens an invoice when its payment is deleted", async () => {
    const { id } = await createInvoice({ number: "reopened", totalCents: 10000 });
    const payment = await createPayment(id, 10000);

    await database.deleteRecord("payment", payment.id);

    expect(await listNumbers({ status: "open" })).toEqual(["reopened"]);
  });

  it("lists a deleted draft that another device recorded a payment on", async () => {
    const { id } = await createInvoice({ number: "deleted", status: "draft" });
    await database.deleteRecord("invoice", id);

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
