import { RuleError } from "@/domain/rule-error";
import { buildInvoice } from "@test/builders/billing";
import { buildJob } from "@test/builders/jobs";
import { buildBlueprint } from "@test/builders/templates";
import { BLUEPRINT_ID, setUpJobFixture } from "@test/fixtures/job-fixture";

import { saveJob } from "../job-mutations";
import { addTasks, listChecklistTasks } from "../tasks";

const { database, createVehicles, listTaskTitles, submitFleetJob, submitJob } = setUpJobFixture();

it("clears the coordinates when the address changes", async () => {
  const { id, data } = await database.createRecord(
    "job",
    buildJob({ address: "418 Alder St", lat: 30.2, lng: -97.7 }),
  );

  const saved = await database.write((tx) => saveJob(tx, { ...data, address: "92 Pine Ave" }, id));

  expect(saved.data).toMatchObject({ lat: undefined, lng: undefined });
});

it("refuses to move an invoiced job to another client", async () => {
  const { id, data } = await database.createRecord("job", buildJob({ status: "completed" }));
  await database.createRecord("invoice", buildInvoice({ jobId: id }));

  const result = database.write((tx) => saveJob(tx, { ...data, clientId: "other-client" }, id));

  await expect(result).rejects.toThrow(RuleError);
});

describe("the checklist", () => {
  it("starts with the blueprint's steps", async () => {
    expect(await listTaskTitles({ jobId: await submitJob() })).toEqual(["Drain", "Refill"]);
  });

  it("keeps done and added tasks when the blueprint changes", async () => {
    const jobId = await submitJob();
    const [firstTask] = await listChecklistTasks(database.reader, { jobId });
    await database.updateRecord("task", firstTask.id, { done: true });
    await database.write((tx) => addTasks(tx, jobId, [{ title: "Wipers" }]));
    const blueprint = await database.createRecord(
      "blueprint",
      buildBlueprint({ steps: ["Rotate"] }),
    );

    await submitJob({ blueprintId: blueprint.id }, jobId);

    expect(await listTaskTitles({ jobId })).toEqual(["Drain", "Wipers", "Rotate"]);
  });

  it("is unchanged by an edit after its blueprint was edited", async () => {
    const jobId = await submitJob();
    await database.updateRecord("blueprint", BLUEPRINT_ID, { steps: ["Flush"] });

    await submitJob({ title: "Oil service" }, jobId);

    expect(await listTaskTitles({ jobId })).toEqual(["Drain", "Refill"]);
  });

  it("gives an added vehicle the blueprint's steps", async () => {
    const { jobId, vehicleIds } = await submitFleetJob(1);
    const [vehicleId] = await createVehicles(1);

    await submitJob({ type: "fleet_service", vehicleIds: [...vehicleIds, vehicleId] }, jobId);

    expect(await listTaskTitles({ jobId, vehicleId })).toEqual(["Drain", "Refill"]);
  });
});
