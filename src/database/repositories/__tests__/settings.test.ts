import { findRecord } from "@/database/records";
import { deriveRecordId } from "@/domain/record-ids";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { getSettings, updateSettings } from "../settings";

const database = setUpDatabase();

function applyChanges(changes) {
  return database.write((tx) => updateSettings(tx, changes));
}

function findTaxRecord() {
  return findRecord(database.reader, "taxSettings", deriveRecordId("taxSettings"));
}

it("returns the defaults before anything is saved", async () => {
  expect(await getSettings(database.reader)).toEqual(DEFAULT_SETTINGS);
});

it("keeps the fields that a change omits", async () => {
  await applyChanges({ business: { name: "Ortega", timeZone: "America/Chicago" } });

  await applyChanges({ business: { name: "Ortega Auto" } });

  const { business } = await getSettings(database.reader);
  expect(business).toEqual({ name: "Ortega Auto", timeZone: "America/Chicago" });
});

it("removes a field that is changed to undefined", async () => {
  await applyChanges({ pricing: { hourlyRateCents: 12000, hourlyCostCents: 4000 } });

  await applyChanges({ pricing: { hourlyCostCents: undefined } });

  expect((await getSettings(database.reader)).pricing).toEqual({
    hourlyRateCents: 12000,
    partsMarkupPercent: "30",
  });
});

it("writes no new revision of an unchanged section", async () => {
  await applyChanges({ tax: { taxRate: "8.25" } });
  const { revision } = await findTaxRecord();

  await applyChanges({ tax: { taxRate: "8.25" }, pricing: { hourlyRateCents: 12000 } });

  expect(await findTaxRecord()).toMatchObject({ revision });
});
