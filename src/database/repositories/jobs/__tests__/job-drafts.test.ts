import { toInstant } from "@/domain/dates";
import { buildClient } from "@test/builders/clients";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { OIL_TEMPLATE_ID, seedServicedVehicle } from "@test/fixtures/maintenance-records";

import { addStarterBlueprints } from "../blueprints";
import { findJobDraft } from "../job-drafts";

const TODAY = "2027-01-08";
const NOW = new Date(toInstant(TODAY, "10:20"));

const database = setUpDatabase();

it("takes the client's address and only vehicle", async () => {
  const { id: clientId } = await database.createRecord(
    "client",
    buildClient({ address: "418 Alder St" }),
  );
  const vehicle = await database.createRecord("vehicle", buildVehicle({ clientId }));

  const draft = await findJobDraft(database.reader, { clientId }, NOW);

  expect(draft).toMatchObject({ address: "418 Alder St", vehicleIds: [vehicle.id] });
});

it("selects the given vehicle and its owner", async () => {
  const { id: clientId } = await database.createRecord("client", buildClient());
  await database.createRecord("vehicle", buildVehicle({ clientId }));
  const { id: vehicleId } = await database.createRecord("vehicle", buildVehicle({ clientId }));

  const draft = await findJobDraft(database.reader, { vehicleId }, NOW);

  expect(draft).toMatchObject({ clientId, vehicleIds: [vehicleId] });
});

it.each([
  ["10:20", "11:00"],
  ["23:20", "23:00"],
])("at %s suggests %s today", async (time, expectedTime) => {
  const draft = await findJobDraft(database.reader, {}, new Date(toInstant(TODAY, time)));

  expect(draft.scheduledAt).toBe(toInstant(TODAY, expectedTime));
});

it("selects the starter blueprint for the service that a job is booked for", async () => {
  const { vehicleId } = await database.write((tx) => seedServicedVehicle(tx, { daysAgo: 91 }));
  await database.write(addStarterBlueprints);
  const source = { vehicleId, maintenanceTemplateId: OIL_TEMPLATE_ID };

  expect(await findJobDraft(database.reader, source, NOW)).toMatchObject({
    title: "Oil and filter change",
    blueprintId: expect.any(String),
    maintenanceTemplateIds: [OIL_TEMPLATE_ID],
  });
});
