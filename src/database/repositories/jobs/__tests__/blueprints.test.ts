import type { Database } from "@/database/database";
import { createOrUpdateRecord, createRecord, getRecord, updateRecord } from "@/database/records";
import { listRecordsByName } from "@/database/repositories/named-records";
import { updateSettings } from "@/database/repositories/settings";
import { STARTER_BLUEPRINT_IDS } from "@/domain/jobs/starter-blueprints";
import { blueprintSchema, toBlueprintFormValues } from "@/schemas/blueprint-schema";
import { MISSING_RECORD_ID } from "@test/builders/defaults";
import { buildBlueprint } from "@test/builders/templates";
import { FIRST_PAGE, openTestDatabase } from "@test/storage/test-database";

import { addStarterBlueprints } from "../blueprints";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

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
  await database.write((tx) => updateRecord(tx, "blueprint", id, { title: "Express lube" }));

  await database.write(addStarterBlueprints);

  expect((await getRecord(database.reader, "blueprint", id)).data.title).toBe("Express lube");
});

it("keeps the fields that the form does not show", async () => {
  const data = buildBlueprint({ maintenanceTemplateIds: [MISSING_RECORD_ID] });
  const { id } = await database.write((tx) => createRecord(tx, "blueprint", data));
  const input = blueprintSchema.parse(toBlueprintFormValues(data));

  const saved = await database.write((tx) => createOrUpdateRecord(tx, "blueprint", input, id));

  expect(saved.data).toEqual(data);
});
