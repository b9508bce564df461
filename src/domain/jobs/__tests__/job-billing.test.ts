import { calculateLineTotalCents } from "@/domain/document-totals";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { buildInvoice } from "@test/builders/billing";
import { buildLineItem } from "@test/builders/documents";
import { buildJobPart } from "@test/builders/inventory";
import { buildJob } from "@test/builders/jobs";
import { buildQuote } from "@test/builders/quotes";
import { buildTimeEntry } from "@test/builders/time";

import { calculateJobBill, calculateRemainingQuotedParts } from "../job-billing";

const FLAT_LABOR = buildLineItem({ description: "Oil change" });
const FLAT_OIL = buildLineItem({ kind: "part", description: "Oil", qty: "5" });
const FLAT_RATE_JOB = buildJob({ flatRateLineItems: [FLAT_LABOR, FLAT_OIL] });
const FLEET_JOB = buildJob({ type: "fleet_service", flatRateLineItems: [FLAT_OIL] });

function buildTime(overrides = {}) {
  return { id: "time-1", data: buildTimeEntry(overrides) };
}

function buildUsedPart(name, overrides = {}) {
  return { id: `used-${name}`, name, ...overrides, data: buildJobPart(overrides) };
}

function buildApprovedQuote(overrides = {}, id = "quote-1") {
  const lineItems = [buildLineItem({ description: "Quoted labor" })];
  return { id, data: buildQuote({ lineItems, ...overrides }) };
}

function calculateBill(overrides) {
  return calculateJobBill({
    job: buildJob(),
    servicedVehicleIds: [],
    timeEntries: [],
    parts: [],
    approvedQuotes: [],
    invoices: [],
    settings: DEFAULT_SETTINGS,
    ...overrides,
  });
}

function getDescriptions(lines) {
  return lines.map(({ description }) => description);
}

describe("a job without an agreed price", () => {
  it("bills 50 minutes at 95.00 as a timed line of 79.17", () => {
    const [line] = calculateBill({
      timeEntries: [buildTime({ minutes: 50, rateCents: 9500 })],
    }).lineItems;

    expect(line).toMatchObject({ minutes: 50, qty: undefined });
    expect(calculateLineTotalCents(line)).toBe(7917);
  });

  it("takes the cost and tax treatment of time from the settings", () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      tax: { ...DEFAULT_SETTINGS.tax, laborTaxable: true },
      pricing: { ...DEFAULT_SETTINGS.pricing, hourlyCostCents: 2500 },
    };

    const { lineItems } = calculateBill({ timeEntries: [buildTime()], settings });

    expect(lineItems).toMatchObject([{ unitCostCents: 2500, taxable: true }]);
  });

  it("leaves out time that is not billable", () => {
    const bill = calculateBill({ timeEntries: [buildTime({ billable: false })] });

    expect(bill).toMatchObject({ lineItems: [], offeredLineItems: [] });
  });

  it("bills the parts used", () => {
    const { lineItems } = calculateBill({ parts: [buildUsedPart("Oil", { qty: "5.7" })] });

    expect(lineItems).toMatchObject([{ description: "Oil", qty: "5.7" }]);
  });
});

describe("a flat-rate job", () => {
  it("bills the flat rate in place of timed labor", () => {
    const bill = calculateBill({ job: FLAT_RATE_JOB, timeEntries: [buildTime()] });

    expect(bill).toMatchObject({ lineItems: [FLAT_LABOR, FLAT_OIL], offeredLineItems: [] });
  });

  it.each([
    ["name", {}, "OIL"],
    ["inventory part", { partId: "part-1" }, "5W-30"],
    ["part number", { partNumber: "M1-530" }, "5W-30"],
  ])("covers a part with the same %s", (_label, sharedFields, name) => {
    const job = buildJob({ flatRateLineItems: [{ ...FLAT_OIL, ...sharedFields }] });

    const bill = calculateBill({ job, parts: [buildUsedPart(name, sharedFields)] });

    expect(bill.offeredLineItems).toEqual([]);
  });

  it("offers the quantity used beyond the flat rate", () => {
    const parts = [buildUsedPart("Oil", { qty: "4" }), buildUsedPart("oil", { qty: "1.7" })];

    const { offeredLineItems } = calculateBill({ job: FLAT_RATE_JOB, parts });

    expect(offeredLineItems).toMatchObject([{ qty: "0.7" }]);
  });

  it("offers any other part", () => {
    const bill = calculateBill({ job: FLAT_RATE_JOB, parts: [buildUsedPart("Drain plug")] });

    expect(getDescriptions(bill.offeredLineItems)).toEqual(["Drain plug"]);
  });

  it("bills the parts used when the flat rate has no parts", () => {
    const job = buildJob({ flatRateLineItems: [FLAT_LABOR] });

    const { lineItems } = calculateBill({ job, parts: [buildUsedPart("Oil")] });

    expect(getDescriptions(lineItems)).toEqual(["Oil change", "Oil"]);
  });

  it("bills time when the flat rate has no labor", () => {
    const job = buildJob({ flatRateLineItems: [FLAT_OIL] });

    const { lineItems } = calculateBill({ job, timeEntries: [buildTime()] });

    expect(lineItems).toMatchObject([FLAT_OIL, { timeEntryId: "time-1" }]);
  });
});

describe("a quoted job", () => {
  it("bills the quote in place of timed labor", () => {
    const bill = calculateBill({
      approvedQuotes: [buildApprovedQuote()],
      timeEntries: [buildTime()],
    });

    expect(getDescriptions([...bill.lineItems, ...bill.offeredLineItems])).toEqual([
      "Quoted labor",
    ]);
  });

  it("only offers a part that the client did not approve", () => {
    const parts = [buildUsedPart("Oil")];

    const { offeredLineItems } = calculateBill({ approvedQuotes: [buildApprovedQuote()], parts });

    expect(getDescriptions(offeredLineItems)).toEqual(["Oil"]);
  });

  it("carries the ids and discounts of a quote and its supplement", () => {
    const approvedQuotes = [
      buildApprovedQuote({ discountCents: 1000 }),
      buildApprovedQuote({ discountCents: 500 }, "quote-2"),
    ];

    expect(calculateBill({ approvedQuotes })).toMatchObject({
      quoteIds: ["quote-1", "quote-2"],
      quoteTerms: { discountCents: 1500 },
    });
  });

  it("only offers the flat-rate lines that the quote lacks", () => {
    const approvedQuotes = [buildApprovedQuote({ lineItems: [FLAT_LABOR] })];

    const bill = calculateBill({ job: FLAT_RATE_JOB, approvedQuotes });

    expect(bill).toMatchObject({ lineItems: [FLAT_LABOR], offeredLineItems: [FLAT_OIL] });
  });
});

describe("a Fleet Service job", () => {
  const fleetSources = { job: FLEET_JOB, servicedVehicleIds: ["van-1", "van-2"] };

  it("bills the flat rate under each serviced vehicle", () => {
    expect(calculateBill(fleetSources).lineItems).toMatchObject([
      { vehicleId: "van-1" },
      { vehicleId: "van-2" },
    ]);
  });

  it("does not cover one vehicle's part with another's flat rate", () => {
    const parts = [buildUsedPart("Oil", { qty: "6", vehicleId: "van-2" })];

    const { offeredLineItems } = calculateBill({ ...fleetSources, parts });

    expect(offeredLineItems).toMatchObject([{ qty: "1", vehicleId: "van-2" }]);
  });

  it("only offers a part on a vehicle that was skipped", () => {
    const job = buildJob({ type: "fleet_service", flatRateLineItems: [FLAT_LABOR] });
    const parts = [buildUsedPart("Filter", { vehicleId: "van-3" })];

    const { offeredLineItems } = calculateBill({ ...fleetSources, job, parts });

    expect(getDescriptions(offeredLineItems)).toEqual(["Filter"]);
  });

  it("keeps the flat rate of the vehicles that a quote is not for", () => {
    const approvedQuotes = [buildApprovedQuote({ vehicles: [{ vehicleId: "van-1" }] })];

    const { lineItems } = calculateBill({ ...fleetSources, approvedQuotes });

    expect(lineItems).toMatchObject([
      { description: "Quoted labor" },
      { description: "Oil", vehicleId: "van-2" },
    ]);
  });
});

describe("an invoiced job", () => {
  it.each([
    ["time and parts", { timeEntries: [buildTime()], parts: [buildUsedPart("Oil")] }],
    [
      "a flat rate",
      { job: FLAT_RATE_JOB, timeEntries: [buildTime()], parts: [buildUsedPart("Oil")] },
    ],
    ["a quote", { approvedQuotes: [buildApprovedQuote()], timeEntries: [buildTime()] }],
  ])("does not bill %s twice", (_label, sources) => {
    const { lineItems, quoteIds } = calculateBill(sources);
    const invoices = [{ data: buildInvoice({ lineItems, quoteIds }) }];

    expect(calculateBill({ ...sources, invoices })).toMatchObject({
      lineItems: [],
      offeredLineItems: [],
    });
  });

  it("offers a part that was added afterwards", () => {
    const bill = calculateBill({
      invoices: [{ data: buildInvoice() }],
      parts: [buildUsedPart("Oil")],
    });

    expect(bill).toMatchObject({ lineItems: [], offeredLineItems: [{ description: "Oil" }] });
  });
});

describe("a quote for two vehicles of a fleet", () => {
  const lineItems = ["van", "truck"].map((vehicleId) => buildLineItem({ vehicleId }));

  function listBilledVehicleIds(vehicleIds) {
    const bill = calculateBill({
      job: buildJob({ type: "fleet_service", vehicleIds }),
      servicedVehicleIds: ["van"],
      approvedQuotes: [buildApprovedQuote({ lineItems })],
    });
    return bill.lineItems.map(({ vehicleId }) => vehicleId);
  }

  it("is not billed for a vehicle that was skipped", () => {
    expect(listBilledVehicleIds(["van", "truck"])).toEqual(["van"]);
  });

  it("is billed for a vehicle that was never on the job", () => {
    expect(listBilledVehicleIds(["van"])).toEqual(["van", "truck"]);
  });
});

describe("a discounted quote for a skipped vehicle alone", () => {
  const sources = {
    job: buildJob({ type: "fleet_service", vehicleIds: ["van", "truck"] }),
    servicedVehicleIds: ["van"],
    approvedQuotes: [
      buildApprovedQuote({ vehicles: [{ vehicleId: "van" }], discountCents: 0 }, "van-quote"),
      buildApprovedQuote({ vehicles: [{ vehicleId: "truck" }], discountCents: 5000 }),
    ],
  };

  it("does not discount the other vehicles", () => {
    expect(calculateBill(sources).quoteTerms?.discountCents).toBe(0);
  });

  it("is not marked as invoiced", () => {
    expect(calculateBill(sources).quoteIds).toEqual(["van-quote"]);
  });
});

describe("a quoted vehicle that is serviced after an invoice skipped it", () => {
  const vehicleIds = ["van", "truck"];
  const quotedLines = vehicleIds.map((vehicleId) => ({ ...FLAT_LABOR, vehicleId }));

  function listOfferedLines(invoicedLines) {
    const invoice = buildInvoice({
      lineItems: invoicedLines,
      vehicles: [{ vehicleId: "van", year: 2019, make: "Ford", model: "Transit" }],
      quoteIds: ["quote-1"],
    });
    return calculateBill({
      job: buildJob({ type: "fleet_service", vehicleIds }),
      servicedVehicleIds: vehicleIds,
      approvedQuotes: [buildApprovedQuote({ lineItems: quotedLines })],
      invoices: [{ data: invoice }],
    }).offeredLineItems;
  }

  it("has its quoted lines offered", () => {
    expect(listOfferedLines([quotedLines[0]])).toEqual([quotedLines[1]]);
  });

  it("has no line offered that has been billed since", () => {
    expect(listOfferedLines(quotedLines)).toEqual([]);
  });
});

describe("calculateRemainingQuotedParts", () => {
  const lineItems = [FLAT_LABOR, FLAT_OIL];
  const sources = {
    job: buildJob({ type: "fleet_service", vehicleIds: ["van"] }),
    servicedVehicleIds: ["van"],
    approvedQuotes: [buildApprovedQuote({ lineItems, vehicles: [{ vehicleId: "van" }] })],
    parts: [],
  };

  it("lists only the part lines", () => {
    expect(getDescriptions(calculateRemainingQuotedParts(sources))).toEqual(["Oil"]);
  });

  it("subtracts the quantity that is already on the job", () => {
    const parts = [buildUsedPart("Oil", { qty: "2" })];

    expect(calculateRemainingQuotedParts({ ...sources, parts })).toMatchObject([{ qty: "3" }]);
  });

  it("omits the parts of a skipped vehicle", () => {
    expect(calculateRemainingQuotedParts({ ...sources, servicedVehicleIds: [] })).toEqual([]);
  });
});
