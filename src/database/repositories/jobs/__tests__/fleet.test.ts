import { setUpJobFixture } from "@test/fixtures/job-fixture";

import { countJobTasks, listFleetVehicles, revertVehicleStatus, setVehicleStatus } from "../fleet";

const { database, submitFleetJob } = setUpJobFixture();

it.each([
  ["done", { taskCount: 4, doneTaskCount: 2 }],
  ["skipped", { taskCount: 2, doneTaskCount: 0 }],
] as const)("with one of two vehicles %s, counts %j", async (status, expectedCounts) => {
  const { jobId, firstVehicleKey } = await submitFleetJob(2);

  await database.write((tx) => setVehicleStatus(tx, firstVehicleKey, status));

  expect(await countJobTasks(database.reader, jobId)).toEqual(expectedCounts);
});

it("unchecks the tasks when marking a vehicle done is reverted", async () => {
  const { jobId, firstVehicleKey } = await submitFleetJob(1);
  const change = await database.write((tx) => setVehicleStatus(tx, firstVehicleKey, "done"));

  await database.write((tx) => revertVehicleStatus(tx, firstVehicleKey, change));

  expect(await listFleetVehicles(database.reader, jobId)).toMatchObject([
    { status: "pending", doneTaskCount: 0 },
  ]);
});
