import { addStarterBlueprints } from "@/database/repositories/jobs/blueprints";
import { buildLineItem } from "@test/builders/documents";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";
import { buildVehicle } from "@test/builders/vehicles";
import { INSPECTION_KEY, setUpInspectionFixture } from "@test/fixtures/inspection-fixture";

import { buildFindingsQuoteSource } from "../inspection-quotes";

const { database, readInspection, updateItem } = setUpInspectionFixture();

beforeEach(() => database.write(addStarterBlueprints));

async function buildSource() {
  return buildFindingsQuoteSource(database.reader, await readInspection());
}

it("adds a blueprint once for the findings that share it", async () => {
  await updateItem("Front pads", { rating: "needs_work" });
  await updateItem("Front rotors", { rating: "needs_work" });

  expect((await buildSource()).lineItems).toMatchObject([
    { description: "Front brake pads and rotors", qty: "1.5" },
  ]);
});

it.each([
  ["Warning lights", "Check engine light diagnosis"],
  ["Engine oil", "Oil and filter change"],
  ["Coolant", "Coolant drain and fill"],
  ["Brake fluid", "Brake fluid flush"],
  ["Battery", "Battery replacement"],
  ["Drive belt", "Serpentine belt replacement"],
  ["Rear pads or shoes", "Rear brake pads and rotors"],
])("quotes %s as %s", async (itemName, description) => {
  await updateItem(itemName, { rating: "needs_work" });

  expect((await buildSource()).lineItems).toMatchObject([{ description }]);
});

it("adds an unpriced line for a finding without a blueprint", async () => {
  await updateItem("Left front tire", { rating: "watch", measurement: "4" });

  expect((await buildSource()).lineItems).toMatchObject([
    { description: "Left front tire · 4/32 in", unitPriceCents: 0 },
  ]);
});

it("lists needed work before items to watch", async () => {
  await updateItem("Horn", { rating: "watch" });
  await updateItem("Exhaust", { rating: "needs_work" });

  expect((await buildSource()).lineItems).toMatchObject([
    { description: "Exhaust" },
    { description: "Horn" },
  ]);
});

it("omits a good item", async () => {
  await updateItem("Seat belts", { rating: "good" });

  expect((await buildSource()).lineItems).toEqual([]);
});

it("omits a repair that the client has already approved on the job", async () => {
  const quote = buildQuote({
    jobId: INSPECTION_KEY.jobId,
    vehicles: [{ ...buildVehicle(), vehicleId: INSPECTION_KEY.vehicleId }],
    lineItems: [buildLineItem({ description: "Battery replacement" })],
  });
  const { id: quoteId } = await database.createRecord("quote", quote);
  await database.createRecord("quoteApproval", buildQuoteApproval({ quoteId, quote }));
  await updateItem("Battery", { rating: "needs_work" });

  expect((await buildSource()).lineItems).toEqual([]);
});

it("links the quote to an open job", async () => {
  expect((await buildSource()).jobId).toBe(INSPECTION_KEY.jobId);
});

it("does not link the quote to a completed job", async () => {
  await database.updateRecord("job", INSPECTION_KEY.jobId, { status: "completed" });

  expect((await buildSource()).jobId).toBeUndefined();
});
