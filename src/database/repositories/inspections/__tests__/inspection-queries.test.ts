import { INSPECTION_KEY, setUpInspectionFixture } from "@test/fixtures/inspection-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { listVehicleInspections } from "../inspection-queries";
import { addInspectionPhoto } from "../inspections";

const { database, readInspection, readItem, updateItem } = setUpInspectionFixture();

function listInspections() {
  return listVehicleInspections(database.reader, INSPECTION_KEY.vehicleId, FIRST_PAGE);
}

describe("findInspectionDetail", () => {
  it("offers the checklist before any record exists", async () => {
    const { items, inspection } = await readInspection();

    expect(items).toHaveLength(40);
    expect(inspection).toBeUndefined();
  });

  it("omits a photo that was deleted from the job", async () => {
    await database.write((tx) => addInspectionPhoto(tx, INSPECTION_KEY, "Horn", "media-1"));
    const [photo] = (await readItem("Horn")).photos;

    await database.deleteRecord("photo", photo.id);

    expect((await readItem("Horn")).photos).toEqual([]);
  });
});

describe("listVehicleInspections", () => {
  beforeEach(() => updateItem("Horn", { rating: "good" }));

  it("lists a started inspection", async () => {
    expect(await listInspections()).toMatchObject([{ data: INSPECTION_KEY }]);
  });

  it("omits the inspection of a deleted job", async () => {
    await database.deleteRecord("job", INSPECTION_KEY.jobId);

    expect(await listInspections()).toEqual([]);
  });
});
