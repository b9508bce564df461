import {
  finishJob,
  fixture,
  insertVehicles,
  listTitles,
  setUpJobFixture,
  submitFleetJob,
  submitJob,
} from "@test/fixtures/job-fixture";

import {
  countJobTasks,
  listFleetVehicles,
  revertVehicleStatus,
  saveFleetVehicle,
  setVehicleStatus,
} from "../fleet";

setUpJobFixture();

describe("Fleet Service", () => {
  it("gives an added vehicle the blueprint's steps", async () => {
    const { jobId, vehicleIds } = await submitFleetJob(1);
    const [vehicleId] = await insertVehicles(1);

    await submitJob({ type: "fleet_service", vehicleIds: [...vehicleIds, vehicleId] }, jobId);

    expect(await listTitles({ jobId, vehicleId })).toEqual(["Drain", "Refill"]);
  });

  it.each([
    ["done", { taskCount: 4, doneTaskCount: 2 }],
    ["skipped", { taskCount: 2, doneTaskCount: 0 }],
  ])("with one of two vehicles %s, counts %j", async (status, expectedCounts) => {
    const { jobId, firstVehicleKey } = await submitFleetJob(2);

    await fixture.database.write((tx) => setVehicleStatus(tx, firstVehicleKey, status));

    expect(await countJobTasks(fixture.database.reader, jobId)).toEqual(expectedCounts);
  });

  it("unchecks the tasks when marking a vehicle done is reverted", async () => {
    const { jobId, firstVehicleKey } = await submitFleetJob(1);
    const change = await fixture.database.write((tx) =>
      setVehicleStatus(tx, firstVehicleKey, "done"),
    );

    await fixture.database.write((tx) => revertVehicleStatus(tx, firstVehicleKey, change));

    expect(await listFleetVehicles(fixture.database.reader, jobId)).toMatchObject([
      { status: "pending", doneTaskCount: 0 },
    ]);
  });

  it("leaves a skipped vehicle off the invoice", async () => {
    const { jobId, vehicleIds, firstVehicleKey } = await submitFleetJob(2);
    await fixture.database.write((tx) => setVehicleStatus(tx, firstVehicleKey, "skipped"));

    const { data } = await finishJob(jobId);

    const expectedEntries = [{ vehicleId: vehicleIds[1] }];
    expect(data).toMatchObject({ lineItems: expectedEntries, vehicles: expectedEntries });
  });

  it("prints the job's odometer reading on the invoice", async () => {
    const { jobId, firstVehicleKey } = await submitFleetJob(1);
    await fixture.database.write((tx) =>
      saveFleetVehicle(tx, firstVehicleKey, { odometer: 88430 }),
    );

    expect((await finishJob(jobId)).data.vehicles).toMatchObject([{ odometer: 88430 }]);
  });

  it("invoices 500 vehicles under the job's PO number", async () => {
    const { jobId } = await submitFleetJob(500);

    expect((await finishJob(jobId)).data).toMatchObject({
      totalCents: 3_000_000,
      poNumber: "7731",
    });
  });
});
