import { getRecord } from "@/database/records";
import { listMaintenanceTemplates } from "@/database/repositories/maintenance/maintenance-templates";
import { listRecordsByName } from "@/database/repositories/named-records";
import { updateSettings } from "@/database/repositories/settings";
import { STARTER_BLUEPRINT_IDS } from "@/domain/jobs/starter-blueprints";
import { buildMaintenanceTemplate } from "@test/builders/maintenance";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { addStarterBlueprints } from "../blueprints";

const database = setUpDatabase();

it("prices the starter set from the owner's rate and tax settings", async () => {
  await database.write((tx) =>
    updateSettings(tx, { pricing: { hourlyRateCents: 11000 }, tax: { laborTaxable: true } }),
  );

  await database.write(addStarterBlueprints);

  const [brakes] = await listRecordsByName(database.reader, "blueprint", "front brake", FIRST_PAGE);
  expect(brakes.data.lineItems).toMatchObject([
    { kind: "labor", qty: "1.5", unitPriceCents: 11000, taxable: true },
  ]);
});

it("keeps an edited starter blueprint when the set is added again", async () => {
  const [id] = STARTER_BLUEPRINT_IDS;
  await database.write(addStarterBlueprints);
  await database.updateRecord("blueprint", id, { title: "Express lube" });

  await database.write(addStarterBlueprints);

  expect((await getRecord(database.reader, "blueprint", id)).data.title).toBe("Express lube");
});

it("adds no second maintenance template for a service that the owner already has", async () => {
  await database.createRecord(
    "maintenanceTemplate",
    buildMaintenanceTemplate({ service: "Oil and filter" }),
  );

  await database.write(addStarterBlueprints);

  const templates = await listMaintenanceTemplates(database.reader);
  expect(templates.filter(({ data }) => data.service === "Oil and filter")).toHaveLength(1);
});
