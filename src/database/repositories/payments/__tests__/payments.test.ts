import { getRevenueTotals } from "@/database/repositories/reports/revenue";
import { discardNumberBlocks } from "@/database/repositories/sync/number-blocks";
import { getYearRange } from "@/domain/dates";
import { buildPayment, buildPaymentInput } from "@test/builders/billing";
import { setUpBillingFixture } from "@test/fixtures/billing-fixture";

import { correctPayment, deletePayment, recordSplitPayment } from "../payments";

const { database, createTaxedInvoice, readInvoice, submitInvoice, submitPayment, submitRefund } =
  setUpBillingFixture();

async function createProviderPayment() {
  const data = buildPayment({ invoiceId: await createTaxedInvoice(), providerRef: "cs_1" });
  return database.createRecord("payment", data);
}

describe("recordPayment", () => {
  it("issues a draft", async () => {
    const { id } = await submitInvoice();

    await submitPayment(id, 10010);

    expect(await readInvoice(id)).toMatchObject({ status: "partial", data: { status: "sent" } });
  });

  it("reaches a balance of zero when a note is edited between two payments", async () => {
    const { id } = await submitInvoice();
    await submitPayment(id, 10010);
    await submitInvoice({ notes: "Thank you" }, id);

    await submitPayment(id, 20020);

    expect(await readInvoice(id)).toMatchObject({ status: "paid", balanceCents: 0 });
  });

  it("does not rewrite a sent invoice", async () => {
    const { id, revision } = await readInvoice(await createTaxedInvoice());

    await submitPayment(id, 10010);

    expect((await readInvoice(id)).revision).toBe(revision);
  });

  it("accepts a draft with no reserved number left", async () => {
    await database.write(discardNumberBlocks);
    const { id } = await submitInvoice();

    await submitPayment(id, 30030);

    expect((await readInvoice(id)).status).toBe("paid");
  });

  it("refuses a void invoice", async () => {
    const invoiceId = await createTaxedInvoice({ status: "void" });

    await expect(submitPayment(invoiceId, 100)).rejects.toThrow("is void");
  });
});

describe("recordSplitPayment", () => {
  function splitPayment(allocations) {
    return database.write((tx) =>
      recordSplitPayment(tx, { ...buildPaymentInput({ amountCents: 30000 }), allocations }),
    );
  }

  it("groups one payment per invoice with a share", async () => {
    const [first, ...others] = await splitPayment([
      { invoiceId: await createTaxedInvoice(), amountCents: 21600 },
      { invoiceId: await createTaxedInvoice(), amountCents: 8400 },
      { invoiceId: await createTaxedInvoice(), amountCents: 0 },
    ]);

    expect(first.data.paymentGroupId).toBeDefined();
    expect(others).toMatchObject([
      { data: { amountCents: 8400, paymentGroupId: first.data.paymentGroupId } },
    ]);
  });

  it("records nothing when one invoice is void", async () => {
    const allocations = [
      { invoiceId: await createTaxedInvoice(), amountCents: 21600 },
      { invoiceId: await createTaxedInvoice({ status: "void" }), amountCents: 8400 },
    ];

    await expect(splitPayment(allocations)).rejects.toThrow("is void");
    expect((await getRevenueTotals(database.reader, getYearRange(2027))).revenueCents).toBe(0);
  });
});

describe("correctPayment", () => {
  function submitCorrection(paymentId, amountCents) {
    return database.write((tx) =>
      correctPayment(tx, paymentId, buildPaymentInput({ amountCents })),
    );
  }

  it("reopens an invoice when its payment is corrected to less", async () => {
    const { id } = await submitInvoice();
    const payment = await submitPayment(id, 30030);

    await submitCorrection(payment.id, 30000);

    expect(await readInvoice(id)).toMatchObject({ status: "partial", balanceCents: 30 });
  });

  it("refuses a provider's payment", async () => {
    const { id } = await createProviderPayment();

    await expect(submitCorrection(id, 100)).rejects.toThrow("payment provider");
  });
});

describe("deletePayment", () => {
  it("refuses a payment that was partly refunded", async () => {
    const invoiceId = await createTaxedInvoice();
    const { id } = await submitPayment(invoiceId, 21600);
    await submitRefund({ invoiceId }, 100);

    await expect(database.write((tx) => deletePayment(tx, id))).rejects.toThrow("was refunded");
  });

  it("refuses a provider's payment", async () => {
    const { id } = await createProviderPayment();

    await expect(database.write((tx) => deletePayment(tx, id))).rejects.toThrow("payment provider");
  });
});

describe("a refund on a paid invoice", () => {
  let invoiceId;
  let paymentId;

  beforeEach(async () => {
    invoiceId = await createTaxedInvoice();
    paymentId = (await submitPayment(invoiceId, 21600)).id;
  });

  it("does not fall due again", async () => {
    await submitRefund({ invoiceId }, 5400);

    expect(await readInvoice(invoiceId)).toMatchObject({
      status: "paid",
      creditCents: 5400,
      balanceCents: 0,
    });
  });

  it.each([
    [2000, 0],
    [5000, 3000],
  ])(
    "of %i cents after an overpayment of 2000 is credited %i",
    async (refundCents, creditCents) => {
      await submitPayment(invoiceId, 2000);

      await submitRefund({ invoiceId }, refundCents);

      expect(await readInvoice(invoiceId)).toMatchObject({ creditCents, balanceCents: 0 });
    },
  );

  it("cannot exceed what was paid", async () => {
    await expect(submitRefund({ invoiceId }, 21601)).rejects.toThrow("more than the $216.00 paid");
  });

  it("is replaced by its correction", async () => {
    await submitRefund({ invoiceId }, 21600);
    const refund = (await readInvoice(invoiceId)).payments.find(({ id }) => id !== paymentId);

    await submitRefund({ invoiceId }, 1600, refund.id);

    expect(await readInvoice(invoiceId)).toMatchObject({ paidCents: 20000, balanceCents: 0 });
  });
});
