import { createRecord, deleteRecord, updateRecord } from "@/database/records";
import { addStarterBlueprints } from "@/database/repositories/jobs/blueprints";
import { renderInspectionReport } from "@/documents/inspections/inspection-document";
import { countRatedItems, deriveInspectionId } from "@/domain/inspections/inspections";
import { buildLineItem } from "@test/builders/documents";
import { buildJob } from "@test/builders/jobs";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";
import { buildVehicle } from "@test/builders/vehicles";
import { getDocumentText } from "@test/documents/document-text";
import { openTestDatabase } from "@test/storage/test-database";

import {
  findInspectionDetail,
  getInspectionReport,
  listVehicleInspections,
} from "../inspection-queries";
import { buildFindingsQuoteSource } from "../inspection-quotes";
import {
  addInspectionPhoto,
  finishInspection,
  rateSectionGood,
  removeInspectionItem,
  restoreInspectionItem,
  saveCustomItem,
  updateInspectionItems,
} from "../inspections";

const KEY = { jobId: "job-1", vehicleId: "vehicle-1" };

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write(async (tx) => {
    await createRecord(tx, "vehicle", buildVehicle(), KEY.vehicleId);
    await createRecord(
      tx,
      "job",
      buildJob({ vehicleIds: [KEY.vehicleId], status: "in_progress" }),
      KEY.jobId,
    );
  });
});

afterEach(() => database.close());

function runMutation(mutation, ...args) {
  return database.write((tx) => mutation(tx, KEY, ...args));
}

function updateItem(name, changes) {
  return runMutation(updateInspectionItems, [name], changes);
}

function getDetail() {
  return findInspectionDetail(database.reader, KEY);
}

async function getItem(itemName) {
  return (await getDetail()).items.find(({ name }) => name === itemName);
}

function listInspections() {
  return listVehicleInspections(database.reader, KEY.vehicleId, { limit: 30, offset: 0 });
}

describe("inspection checklist", () => {
  it("offers the checklist before any record exists", async () => {
    const { items, inspection } = await getDetail();

    expect(items).toHaveLength(40);
    expect(inspection).toBeUndefined();
  });

  it("keeps both of two concurrent changes to an item", async () => {
    await Promise.all([
      updateItem("Horn", { rating: "watch" }),
      updateItem("Horn", { notes: "Weak" }),
    ]);

    expect(await getItem("Horn")).toMatchObject({ rating: "watch", notes: "Weak" });
  });

  it("rates only one section good", async () => {
    await runMutation(rateSectionGood, "Brakes");

    expect(countRatedItems((await getDetail()).items)).toBe(6);
  });

  it("keeps a finding when its section is rated good", async () => {
    await updateItem("Front pads", { rating: "needs_work" });

    await runMutation(rateSectionGood, "Brakes");

    expect((await getItem("Front pads")).rating).toBe("needs_work");
  });

  it("keeps a custom item's results when it is renamed", async () => {
    await runMutation(saveCustomItem, { section: "Other", name: "Hich" });
    await updateItem("Hich", { rating: "watch" });

    await runMutation(saveCustomItem, { section: "Other", name: "Hitch" }, "Hich");

    expect((await getItem("Hitch")).rating).toBe("watch");
  });

  it("rejects a second item with the same name", async () => {
    await expect(runMutation(saveCustomItem, { section: "Other", name: "Horn" })).rejects.toThrow(
      "already on this inspection",
    );
  });

  it("restores a removed item at its index", async () => {
    const expectedItems = (await getDetail()).items;
    const removedItem = await runMutation(removeInspectionItem, "Horn");

    await runMutation(restoreInspectionItem, removedItem);

    expect((await getDetail()).items).toEqual(expectedItems);
  });

  it("omits a photo that was deleted from the job", async () => {
    await runMutation(addInspectionPhoto, "Horn", "media-1");
    const [photo] = (await getItem("Horn")).photos;

    await database.write((tx) => deleteRecord(tx, "photo", photo.id));

    expect((await getItem("Horn")).photos).toEqual([]);
  });

  it("refuses to finish with nothing rated", async () => {
    await expect(runMutation(finishInspection)).rejects.toThrow("Rate at least one item");
  });

  it("starts from a blank checklist after a deletion", async () => {
    await updateItem("Horn", { rating: "watch" });
    await database.write((tx) => deleteRecord(tx, "inspection", deriveInspectionId(KEY)));

    await updateItem("Battery", { rating: "good" });

    expect((await getItem("Horn")).rating).toBeUndefined();
  });
});

describe("listVehicleInspections", () => {
  beforeEach(() => updateItem("Horn", { rating: "good" }));

  it("lists a started inspection", async () => {
    expect(await listInspections()).toMatchObject([{ data: KEY }]);
  });

  it("omits the inspection of a deleted job", async () => {
    await database.write((tx) => deleteRecord(tx, "job", KEY.jobId));

    expect(await listInspections()).toEqual([]);
  });
});

describe("buildFindingsQuoteSource", () => {
  beforeEach(() => database.write(addStarterBlueprints));

  async function buildSource() {
    return buildFindingsQuoteSource(database.reader, await getDetail());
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

  it("lists needed work before items to watch, and omits good items", async () => {
    await updateItem("Horn", { rating: "watch" });
    await updateItem("Seat belts", { rating: "good" });
    await updateItem("Exhaust", { rating: "needs_work" });

    expect((await buildSource()).lineItems).toMatchObject([
      { description: "Exhaust" },
      { description: "Horn" },
    ]);
  });

  it("omits a repair that the client has already approved on the job", async () => {
    const quote = buildQuote({
      jobId: KEY.jobId,
      vehicles: [{ ...buildVehicle(), vehicleId: KEY.vehicleId }],
      lineItems: [buildLineItem({ description: "Battery replacement" })],
    });
    await database.write(async (tx) => {
      const record = await createRecord(tx, "quote", quote);
      await createRecord(tx, "quoteApproval", buildQuoteApproval({ quoteId: record.id, quote }));
    });
    await updateItem("Battery", { rating: "needs_work" });

    expect((await buildSource()).lineItems).toEqual([]);
  });

  it("links the quote to an open job", async () => {
    expect((await buildSource()).jobId).toBe(KEY.jobId);
  });

  it("does not link the quote to a completed job", async () => {
    await database.write((tx) => updateRecord(tx, "job", KEY.jobId, { status: "completed" }));

    expect((await buildSource()).jobId).toBeUndefined();
  });
});

describe("inspection report", () => {
  async function renderReport() {
    return renderInspectionReport(await getInspectionReport(database.reader, KEY));
  }

  it("prints a finding with its note, measurement and rating", async () => {
    await updateItem("Front pads", { rating: "needs_work", measurement: "2", notes: "Worn" });

    expect(getDocumentText(await renderReport())).toMatch(/Front pads\s*Worn\s*2 mm\s*Needs work/);
  });

  it("lists unrated items as not checked", async () => {
    await updateItem("Warning lights", { rating: "good" });

    expect(getDocumentText(await renderReport())).toMatch(/Not checked\s*Headlights/);
  });

  it("includes an item's photo", async () => {
    await runMutation(addInspectionPhoto, "Front pads", "media-1");

    expect((await renderReport()).markup).toContain('data-media-id="media-1"');
  });
});
