import { createOrUpdateRecord } from "@/database/records";
import { MISSING_RECORD_ID } from "@test/builders/defaults";
import { buildBlueprint } from "@test/builders/templates";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { blueprintSchema, toBlueprintFormValues } from "../blueprint-schema";

const database = setUpDatabase();

it("keeps the fields that the form does not show", async () => {
  const data = buildBlueprint({ maintenanceTemplateIds: [MISSING_RECORD_ID] });
  const { id } = await database.createRecord("blueprint", data);
  const input = blueprintSchema.parse(toBlueprintFormValues(data));

  const saved = await database.write((tx) => createOrUpdateRecord(tx, "blueprint", input, id));

  expect(saved.data).toEqual(data);
});
