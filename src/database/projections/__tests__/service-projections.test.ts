import { listVehicleServices } from "@/database/repositories/maintenance/vehicle-services";
import { buildMaintenanceRecord, buildMaintenanceTemplate } from "@test/builders/maintenance";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";

const database = setUpDatabase();

beforeEach(async () => {
  await database.createRecord("vehicle", buildVehicle(), "van");
  await database.createRecord(
    "maintenanceTemplate",
    buildMaintenanceTemplate({ service: "Oil" }),
    "oil",
  );
});

function addRecord(fields) {
  return database.createRecord(
    "maintenanceRecord",
    buildMaintenanceRecord({ vehicleId: "van", ...fields }),
  );
}

async function listTemplateIds() {
  return (await listVehicleServices(database.reader, "van")).map(({ templateId }) => templateId);
}

it("rewrites no vehicle's row when an interval changes", async () => {
  await addRecord({ service: "Oil" });
  const listener = jest.fn();
  database.subscribe(listener);

  await database.updateRecord("maintenanceTemplate", "oil", { intervalDays: 45 });

  const [[changedTableNames]] = listener.mock.calls;
  expect(changedTableNames).not.toContain("last_services");
});

it("matches an earlier record to a new template", async () => {
  await addRecord({ service: "WIPERS" });

  await database.createRecord(
    "maintenanceTemplate",
    buildMaintenanceTemplate({ service: "Wipers" }),
    "wipers",
  );

  expect(await listTemplateIds()).toEqual(["wipers"]);
});

it.each([
  ["matches a record of the new service", { service: "Lube" }, ["oil"]],
  ["drops a record of the previous service", { service: "Oil" }, []],
  ["keeps a record that names the template", { service: "Oil", templateId: "oil" }, ["oil"]],
])("%s when a template's service changes", async (_description, recordFields, expectedIds) => {
  await addRecord(recordFields);

  await database.updateRecord("maintenanceTemplate", "oil", { service: "Lube" });

  expect(await listTemplateIds()).toEqual(expectedIds);
});
