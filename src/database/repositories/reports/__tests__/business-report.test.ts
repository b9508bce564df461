import { buildInvoice } from "@test/builders/billing";
import { buildJob } from "@test/builders/jobs";
import {
  PART_LINE,
  REPORT_DATE,
  setUpReportFixture,
  UNTAXED_LABOR_LINE,
} from "@test/fixtures/report-fixture";

import { getBusinessReport } from "../business-report";

const { database, createSale, createRefund } = setUpReportFixture();

function getReport(overrides = {}) {
  return getBusinessReport(database.reader, {
    basis: "payment",
    period: "month",
    date: REPORT_DATE,
    today: REPORT_DATE,
    ...overrides,
  });
}

it("compares a running month with the same days of the previous one", async () => {
  await createSale({ totalCents: 10000 }, "2025-05-10");
  await createSale({ totalCents: 90000 }, "2025-05-11");
  await createSale({ totalCents: 11200 });

  expect((await getReport()).comparison).toMatchObject({
    revenueCents: 10000,
    changePercent: 12,
  });
});

it.each([
  ["sent", 10000],
  ["draft", 0],
  ["void", 0],
] as const)("counts an unpaid %s invoice as %i on the invoice basis", async (status, expected) => {
  await database.createRecord("invoice", buildInvoice({ status, issuedAt: REPORT_DATE }));

  expect((await getReport({ basis: "invoice" })).revenueCents).toBe(expected);
});

it("dates a credit by its refund on the invoice basis", async () => {
  const { id } = await createSale({ totalCents: 10000 }, "2025-05-10");
  await createRefund(id, 2500);

  expect(await getReport({ basis: "invoice" })).toMatchObject({
    revenueCents: -2500,
    comparison: { revenueCents: 10000 },
  });
});

it("separates the margins of parts and labor", async () => {
  await createSale({ lineItems: [PART_LINE, UNTAXED_LABOR_LINE], taxRate: "8.25" });

  expect((await getReport()).kindMargins).toMatchObject([
    { label: "Parts", salesCents: 20000, profitCents: 8000 },
    { label: "Labor", salesCents: 30000, profitCents: 30000 },
  ]);
});

it("counts the cost of free work on the payment basis", async () => {
  await database.createRecord(
    "invoice",
    buildInvoice({ issuedAt: REPORT_DATE, lineItems: [PART_LINE], discountCents: 20000 }),
  );

  expect((await getReport()).businessMargin.profitCents).toBe(-12000);
});

it("counts a job with two invoices once, under its current type", async () => {
  const { id: jobId } = await database.createRecord("job", buildJob({ type: "standard" }));
  await createSale({ jobId });
  await createSale({ jobId });
  await database.updateRecord("job", jobId, { type: "custom" });

  expect((await getReport()).jobTypeTotals).toEqual([
    { jobType: "custom", jobCount: 1, invoicedCents: 20000 },
  ]);
});

it("charts each month of the year up to today", async () => {
  await createSale({ totalCents: 10000 }, "2025-05-31");
  await createSale({ totalCents: 20000 }, REPORT_DATE);
  await createSale({ totalCents: 40000 }, "2025-06-30");

  const { buckets } = await getReport({ period: "year" });

  expect(buckets.filter(({ revenueCents }) => revenueCents !== 0)).toMatchObject([
    { label: "May", revenueCents: 10000 },
    { label: "Jun", revenueCents: 20000 },
  ]);
});
