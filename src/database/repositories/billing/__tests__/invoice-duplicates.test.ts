import { setUpBillingFixture } from "@test/fixtures/billing-fixture";

import { listInvoiceDuplicates } from "../invoice-duplicates";
import { renumberInvoice, voidInvoice } from "../invoices";

const { database, createTaxedInvoice } = setUpBillingFixture();

describe("a duplicate number", () => {
  let duplicateId;

  beforeEach(async () => {
    await createTaxedInvoice({ number: "INV-00001" });
    duplicateId = await createTaxedInvoice({ number: "INV-00001" });
  });

  it("flags both invoices", async () => {
    expect(await listInvoiceDuplicates(database.reader)).toMatchObject([
      { reason: "number" },
      { reason: "number" },
    ]);
  });

  it.each([
    ["voided", voidInvoice],
    ["renumbered", renumberInvoice],
  ])("is resolved when one is %s", async (_outcome, resolveDuplicate) => {
    await database.write((tx) => resolveDuplicate(tx, duplicateId));

    expect(await listInvoiceDuplicates(database.reader)).toEqual([]);
  });
});

it("flags the invoices of a quote that two devices converted", async () => {
  const otherInvoiceId = await createTaxedInvoice({ number: "INV-00001", quoteIds: ["quote"] });
  const invoiceId = await createTaxedInvoice({ number: "INV-00021", quoteIds: ["quote"] });

  expect(await listInvoiceDuplicates(database.reader)).toContainEqual({
    reason: "quote",
    invoiceId,
    otherInvoiceId,
  });
});
