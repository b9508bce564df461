import { randomUUID } from "node:crypto";

import { storeVersions } from "@/database/record-storage";
import { createRecord } from "@/database/records";
import { findInvoiceDetail } from "@/database/repositories/billing/invoice-details";
import { listInvoiceDuplicates } from "@/database/repositories/billing/invoice-duplicates";
import { getClientBalanceCents } from "@/database/repositories/billing/invoice-queries";
import { deleteDraftInvoice, voidInvoice } from "@/database/repositories/billing/invoices";
import { findStatement } from "@/database/repositories/billing/statements";
import {
  getClientLifetimeValueCents,
  getRevenueTotals,
} from "@/database/repositories/reports/revenue";
import { addDays, getPeriodRange } from "@/domain/dates";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildQuote } from "@test/builders/quotes";
import { openTestDatabase } from "@test/storage/test-database";

import {
  correctPayment,
  deletePayment,
  recordDeposit,
  recordPayment,
  recordSplitPayment,
  saveRefund,
} from "../payments";

const TODAY = "2027-01-08";
const CLIENT_ID = randomUUID();
const QUOTE_ID = randomUUID();

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write((tx) => createRecord(tx, "client", buildClient(), CLIENT_ID));
});

afterEach(() => database.close());

function buildInput(amountCents) {
  return { amountCents, method: "cash" as const, date: TODAY };
}

/** 200.00 plus 16.00 tax. Returns the id. */
async function createInvoice(overrides = {}) {
  const lineItems = [buildLineItem({ unitPriceCents: 20000 })];
  const data = buildInvoice({ clientId: CLIENT_ID, lineItems, taxRate: "8", ...overrides });
  return (await database.write((tx) => createRecord(tx, "invoice", data))).id;
}

function convertQuote(overrides = {}) {
  return createInvoice({ quoteIds: [QUOTE_ID], ...overrides });
}

function payInvoice(invoiceId, amountCents) {
  return database.write((tx) => recordPayment(tx, invoiceId, buildInput(amountCents)));
}

function refundMoney(target, amountCents, refundId = undefined) {
  return database.write((tx) => saveRefund(tx, target, buildInput(amountCents), refundId));
}

function readInvoice(invoiceId) {
  return findInvoiceDetail(database.reader, invoiceId);
}

function readRevenue() {
  return getRevenueTotals(database.reader, getPeriodRange(TODAY, "year"));
}

describe("a deposit", () => {
  beforeEach(() => database.write((tx) => recordDeposit(tx, QUOTE_ID, buildInput(10800))));

  it("is revenue with no tax share before its quote is invoiced", async () => {
    expect(await readRevenue()).toEqual({ revenueCents: 10800, taxCents: 0 });
  });

  it("counts toward the client's lifetime value once its quote arrives", async () => {
    await database.write((tx) =>
      createRecord(tx, "quote", buildQuote({ clientId: CLIENT_ID }), QUOTE_ID),
    );

    expect(await getClientLifetimeValueCents(database.reader, CLIENT_ID)).toBe(10800);
  });

  it("lowers the balance of a draft without issuing it", async () => {
    const invoiceId = await convertQuote({ status: "draft" });

    expect(await readInvoice(invoiceId)).toMatchObject({ status: "draft", balanceCents: 10800 });
  });

  it("takes its share of tax once the invoice is issued", async () => {
    await convertQuote();

    expect(await readRevenue()).toEqual({ revenueCents: 10000, taxCents: 800 });
  });

  it("loses its tax share when the invoice is voided", async () => {
    const invoiceId = await convertQuote();

    await database.write((tx) => voidInvoice(tx, invoiceId));

    expect(await readRevenue()).toEqual({ revenueCents: 10800, taxCents: 0 });
  });

  it("does not keep a deleted draft in force", async () => {
    const invoiceId = await convertQuote({ status: "draft" });

    await database.write((tx) => deleteDraftInvoice(tx, invoiceId));

    expect(await readInvoice(invoiceId)).toBeNull();
  });

  it("does not lower a later invoice once it is refunded on the quote", async () => {
    await refundMoney({ quoteId: QUOTE_ID }, 10800);

    expect((await readInvoice(await convertQuote())).balanceCents).toBe(21600);
  });

  it("leaves the credit of its refund on the invoice that was voided", async () => {
    const invoiceId = await convertQuote();
    await payInvoice(invoiceId, 10800);
    await refundMoney({ invoiceId }, 21600);
    await database.write((tx) => voidInvoice(tx, invoiceId));

    expect(await readInvoice(await convertQuote())).toMatchObject({
      paidCents: 0,
      balanceCents: 21600,
    });
  });

  describe("on a quote that another device converted earlier", () => {
    const earlierId = randomUUID();
    let laterId;

    beforeEach(async () => {
      laterId = await convertQuote();
      const later = await readInvoice(laterId);
      const data = { ...later.data, number: "INV-00021" };
      const earlier = { ...later, id: earlierId, createdAt: "2020-01-01T00:00:00.000Z", data };
      await database.write((tx) => storeVersions(tx, "invoice", [earlier], "synced"));
    });

    it("counts once, on the earlier invoice", async () => {
      expect((await readInvoice(earlierId)).paidCents).toBe(10800);
      expect(await getClientBalanceCents(database.reader, CLIENT_ID)).toBe(10800 + 21600);
    });

    it("moves to the later invoice when the earlier is voided", async () => {
      await database.write((tx) => voidInvoice(tx, earlierId));

      expect(await getClientBalanceCents(database.reader, CLIENT_ID)).toBe(10800);
    });

    it("has its invoices flagged", async () => {
      expect(await listInvoiceDuplicates(database.reader)).toContainEqual({
        reason: "quote",
        invoiceId: laterId,
        otherInvoiceId: earlierId,
      });
    });
  });
});

describe("a refund on a paid invoice", () => {
  let invoiceId;
  let paymentId;

  beforeEach(async () => {
    invoiceId = await createInvoice();
    paymentId = (await payInvoice(invoiceId, 21600)).id;
  });

  it("does not fall due again", async () => {
    await refundMoney({ invoiceId }, 5400);

    expect(await readInvoice(invoiceId)).toMatchObject({
      status: "paid",
      creditCents: 5400,
      balanceCents: 0,
    });
  });

  it("lowers revenue and tax in proportion", async () => {
    await refundMoney({ invoiceId }, 5400);

    expect(await readRevenue()).toEqual({ revenueCents: 15000, taxCents: 1200 });
  });

  it.each([
    [2000, 0],
    [5000, 3000],
  ])(
    "of %i cents after an overpayment of 2000 is credited %i",
    async (refundCents, creditCents) => {
      await payInvoice(invoiceId, 2000);

      await refundMoney({ invoiceId }, refundCents);

      expect(await readInvoice(invoiceId)).toMatchObject({ creditCents, balanceCents: 0 });
    },
  );

  it("cannot exceed what was paid", async () => {
    await expect(refundMoney({ invoiceId }, 21601)).rejects.toThrow("more than the $216.00 paid");
  });

  it("is replaced by its correction", async () => {
    await refundMoney({ invoiceId }, 21600);
    const refund = (await readInvoice(invoiceId)).payments.find(({ id }) => id !== paymentId);

    await refundMoney({ invoiceId }, 1600, refund.id);

    expect(await readInvoice(invoiceId)).toMatchObject({ paidCents: 20000, balanceCents: 0 });
  });

  it("prevents deleting the payment that it returns", async () => {
    await refundMoney({ invoiceId }, 100);

    await expect(database.write((tx) => deletePayment(tx, paymentId))).rejects.toThrow(
      "was refunded",
    );
  });
});

describe("a provider's payment", () => {
  it.each([
    ["corrected", (tx, id) => correctPayment(tx, id, buildInput(100))],
    ["deleted", deletePayment],
  ])("cannot be %s", async (_outcome, changePayment) => {
    const data = buildPayment({ invoiceId: await createInvoice(), providerRef: "cs_1" });
    const { id } = await database.write((tx) => createRecord(tx, "payment", data));

    await expect(database.write((tx) => changePayment(tx, id))).rejects.toThrow("payment provider");
  });
});

describe("recordSplitPayment", () => {
  function splitPayment(allocations) {
    return database.write((tx) => recordSplitPayment(tx, { ...buildInput(30000), allocations }));
  }

  it("groups one payment per invoice with a share", async () => {
    const [first, ...others] = await splitPayment([
      { invoiceId: await createInvoice(), amountCents: 21600 },
      { invoiceId: await createInvoice(), amountCents: 8400 },
      { invoiceId: await createInvoice(), amountCents: 0 },
    ]);

    expect(first.data.paymentGroupId).toBeDefined();
    expect(others).toMatchObject([
      { data: { amountCents: 8400, paymentGroupId: first.data.paymentGroupId } },
    ]);
  });

  it("records nothing when one invoice is void", async () => {
    const allocations = [
      { invoiceId: await createInvoice(), amountCents: 21600 },
      { invoiceId: await createInvoice({ status: "void" }), amountCents: 8400 },
    ];

    await expect(splitPayment(allocations)).rejects.toThrow("is void");
    expect((await readRevenue()).revenueCents).toBe(0);
  });
});

describe("findStatement", () => {
  function readStatement(date = TODAY) {
    return findStatement(database.reader, CLIENT_ID, date);
  }

  it("lists the client's unpaid invoices earliest first", async () => {
    const laterId = await createInvoice();
    const earlierId = await createInvoice({ issuedAt: "2026-12-01" });
    await createInvoice({ status: "draft" });
    await createInvoice({ clientId: randomUUID() });
    await payInvoice(await createInvoice(), 21600);

    expect((await readStatement()).invoices.map(({ id }) => id)).toEqual([earlierId, laterId]);
  });

  it("subtracts an overpayment from the balance", async () => {
    await createInvoice();
    await payInvoice(await createInvoice(), 23200);

    expect((await readStatement()).balanceCents).toBe(20000);
  });

  it.each([
    [90, 1],
    [91, 0],
  ])("lists a payment that is %i days old %i times", async (dayCount, expectedCount) => {
    await payInvoice(await createInvoice(), 100);

    expect((await readStatement(addDays(TODAY, dayCount))).payments).toHaveLength(expectedCount);
  });
});
