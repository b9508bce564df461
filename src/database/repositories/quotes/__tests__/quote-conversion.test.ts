import { setVehicleStatus } from "@/database/repositories/jobs/fleet";
import { listJobTasks } from "@/database/repositories/jobs/tasks";
import { buildLineItem } from "@test/builders/documents";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";

import { convertQuoteToInvoice, convertQuoteToJob } from "../quote-conversion";
import { listApprovedJobQuotes } from "../quote-details";

const { database, submitApprovedQuote, submitQuote } = setUpQuoteFixture();

describe("convertQuoteToInvoice", () => {
  it("bills the quote with its approved supplements only", async () => {
    const quote = await submitApprovedQuote({ discountCents: 1000 });
    const supplement = await submitApprovedQuote({ parentQuoteId: quote.id });
    await submitQuote({ parentQuoteId: quote.id });

    const { data } = await database.write((tx) => convertQuoteToInvoice(tx, quote.id));

    expect(data).toMatchObject({ quoteIds: [quote.id, supplement.id], totalCents: 59000 });
  });

  it("refuses a second conversion", async () => {
    const quote = await submitApprovedQuote();
    await database.write((tx) => convertQuoteToInvoice(tx, quote.id));

    await expect(database.write((tx) => convertQuoteToInvoice(tx, quote.id))).rejects.toThrow(
      "already on an invoice",
    );
  });
});

describe("convertQuoteToInvoice for a fleet job", () => {
  const vehicleIds = ["van", "truck"];

  async function convertAfterSkipping(skippedIds: string[]) {
    for (const id of vehicleIds) await database.createRecord("vehicle", buildVehicle(), id);
    const lineItems = vehicleIds.map((vehicleId) => buildLineItem({ vehicleId }));
    const quote = await submitApprovedQuote({ vehicleIds, lineItems });
    const { id: jobId } = await database.write((tx) => convertQuoteToJob(tx, quote.id));
    for (const vehicleId of skippedIds) {
      await database.write((tx) => setVehicleStatus(tx, { jobId, vehicleId }, "skipped"));
    }
    return database.write((tx) => convertQuoteToInvoice(tx, quote.id));
  }

  it("omits a skipped vehicle", async () => {
    const { data } = await convertAfterSkipping(["truck"]);

    expect(data).toMatchObject({
      lineItems: [{ vehicleId: "van" }],
      vehicles: [{ vehicleId: "van" }],
    });
  });

  it("refuses a quote whose vehicles were all skipped", async () => {
    await expect(convertAfterSkipping(vehicleIds)).rejects.toThrow("was skipped");
  });
});

describe("convertQuoteToJob", () => {
  it("fills in the job from the quote, with the pre-tax total as its budget", async () => {
    const quote = await submitApprovedQuote({ title: "Front brakes", taxRate: "8" });

    const { data } = await database.write((tx) => convertQuoteToJob(tx, quote.id));

    expect(data).toMatchObject({
      title: "Front brakes",
      address: "418 Alder St",
      budgetCents: 30000,
    });
  });

  it("adds a task for each labor line", async () => {
    const lineItems = [
      buildLineItem({ description: "Bleed brakes" }),
      buildLineItem({ kind: "part" }),
    ];
    const quote = await submitApprovedQuote({ lineItems });

    const job = await database.write((tx) => convertQuoteToJob(tx, quote.id));

    expect(await listJobTasks(database.reader, job.id)).toMatchObject([
      { data: { title: "Bleed brakes" } },
    ]);
  });

  it("links the locked quote to the job", async () => {
    const quote = await submitApprovedQuote();

    const job = await database.write((tx) => convertQuoteToJob(tx, quote.id));

    expect(await listApprovedJobQuotes(database.reader, job.id)).toMatchObject([{ id: quote.id }]);
  });
});
