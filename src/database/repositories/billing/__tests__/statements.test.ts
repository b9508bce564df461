import { randomUUID } from "node:crypto";

import { addDays } from "@/domain/dates";
import { CLIENT_ID, DEFAULT_DATE } from "@test/builders/defaults";
import { setUpBillingFixture } from "@test/fixtures/billing-fixture";

import { findStatement } from "../statements";

const { database, createTaxedInvoice, submitPayment } = setUpBillingFixture();

function readStatement(date = DEFAULT_DATE) {
  return findStatement(database.reader, CLIENT_ID, date);
}

it("lists the client's unpaid invoices earliest first", async () => {
  const laterId = await createTaxedInvoice();
  const earlierId = await createTaxedInvoice({ issuedAt: "2026-12-01" });
  await createTaxedInvoice({ status: "draft" });
  await createTaxedInvoice({ clientId: randomUUID() });
  await submitPayment(await createTaxedInvoice(), 21600);

  expect((await readStatement()).invoices.map(({ id }) => id)).toEqual([earlierId, laterId]);
});

it("subtracts an overpayment from the balance", async () => {
  await createTaxedInvoice();
  await submitPayment(await createTaxedInvoice(), 23200);

  expect((await readStatement()).balanceCents).toBe(20000);
});

it.each([
  [90, 1],
  [91, 0],
])("lists a payment that is %i days old %i times", async (dayCount, expectedCount) => {
  await submitPayment(await createTaxedInvoice(), 100);

  expect((await readStatement(addDays(DEFAULT_DATE, dayCount))).payments).toHaveLength(
    expectedCount,
  );
});
