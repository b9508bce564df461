import { getInspectionReport } from "@/database/repositories/inspections/inspection-queries";
import { addInspectionPhoto } from "@/database/repositories/inspections/inspections";
import { getDocumentText } from "@test/documents/document-text";
import { INSPECTION_KEY, setUpInspectionFixture } from "@test/fixtures/inspection-fixture";

import { renderInspectionReport } from "../inspection-document";

const { database, updateItem } = setUpInspectionFixture();

async function renderReport() {
  return renderInspectionReport(await getInspectionReport(database.reader, INSPECTION_KEY));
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
  await database.write((tx) => addInspectionPhoto(tx, INSPECTION_KEY, "Front pads", "media-1"));

  expect((await renderReport()).markup).toContain('data-media-id="media-1"');
});
