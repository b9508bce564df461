import { buildLineItem } from "@test/builders/documents";
import { buildJob } from "@test/builders/jobs";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";

import { convertQuoteToJob } from "../quote-conversion";
import { findQuoteEditorData } from "../quote-editor-data";

const TODAY = "2027-01-08";

const { database, submitApprovedQuote, submitDeclinedFleetQuote } = setUpQuoteFixture();

async function readInitialInput(source) {
  return (await findQuoteEditorData(database.reader, source, TODAY)).initialInput;
}

describe("a job with a flat rate", () => {
  const flatRateLineItems = [buildLineItem({ description: "Oil change" })];

  it("starts its quote with the flat-rate lines", async () => {
    const job = await database.createRecord("job", buildJob({ flatRateLineItems }));

    expect((await readInitialInput({ jobId: job.id })).lineItems).toEqual(flatRateLineItems);
  });

  it("repeats the lines for each vehicle on Fleet Service", async () => {
    const vehicleIds = ["van", "truck"];
    const job = await database.createRecord(
      "job",
      buildJob({ type: "fleet_service", vehicleIds, flatRateLineItems }),
    );

    const { lineItems } = await readInitialInput({ jobId: job.id });

    expect(lineItems.map(({ vehicleId }) => vehicleId)).toEqual(vehicleIds);
  });
});

it("starts a supplement for a job that has an approved quote", async () => {
  const quote = await submitApprovedQuote();
  const job = await database.write((tx) => convertQuoteToJob(tx, quote.id));

  const input = await readInitialInput({ jobId: job.id });

  expect(input).toMatchObject({ parentQuoteId: quote.id, jobId: job.id, lineItems: [] });
});

it("copies only the given vehicle's lines", async () => {
  const { quoteId, vehicleIds } = await submitDeclinedFleetQuote();

  const input = await readInitialInput({ copiedQuoteId: quoteId, vehicleId: vehicleIds[0] });

  expect(input.lineItems).toMatchObject([{ vehicleId: vehicleIds[0] }]);
});

it("gives a copy a new expiry date", async () => {
  const { quoteId } = await submitDeclinedFleetQuote();

  expect((await readInitialInput({ copiedQuoteId: quoteId })).expiresAt).toBe("2027-02-07");
});
