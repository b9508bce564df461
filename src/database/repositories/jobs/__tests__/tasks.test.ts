import { setUpJobFixture } from "@test/fixtures/job-fixture";

import { addTasks, listChecklistTasks, moveTask } from "../tasks";

const { database, listTaskTitles, submitJob } = setUpJobFixture();

it("moves a task", async () => {
  const jobId = await submitJob();
  const [, { id: taskId }] = await listChecklistTasks(database.reader, { jobId });

  await database.write((tx) => moveTask(tx, { jobId }, { taskId, offset: -1 }));

  expect(await listTaskTitles({ jobId })).toEqual(["Refill", "Drain"]);
});

it("adds one task per trouble code", async () => {
  const jobId = await submitJob({ blueprintId: undefined });
  const codeTasks = [{ title: "P0301", troubleCode: "P0301" }];
  await database.write((tx) => addTasks(tx, jobId, codeTasks));

  await database.write((tx) => addTasks(tx, jobId, codeTasks));

  expect(await listTaskTitles({ jobId })).toEqual(["P0301"]);
});
