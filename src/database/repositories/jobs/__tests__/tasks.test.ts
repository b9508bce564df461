import { updateRecord } from "@/database/records";
import { buildBlueprint } from "@test/builders/templates";
import {
  fixture,
  insertRecord,
  listTitles,
  setUpJobFixture,
  submitJob,
} from "@test/fixtures/job-fixture";

import { addTasks, listChecklistTasks, moveTask } from "../tasks";

setUpJobFixture();

describe("checklist", () => {
  it("starts with the blueprint's steps", async () => {
    expect(await listTitles({ jobId: await submitJob() })).toEqual(["Drain", "Refill"]);
  });

  it("keeps done and added tasks when the blueprint changes", async () => {
    const jobId = await submitJob();
    const [firstTask] = await listChecklistTasks(fixture.database.reader, { jobId });
    await fixture.database.write((tx) => updateRecord(tx, "task", firstTask.id, { done: true }));
    await fixture.database.write((tx) => addTasks(tx, jobId, [{ title: "Wipers" }]));
    const blueprint = await insertRecord("blueprint", buildBlueprint({ steps: ["Rotate"] }));

    await submitJob({ blueprintId: blueprint.id }, jobId);

    expect(await listTitles({ jobId })).toEqual(["Drain", "Wipers", "Rotate"]);
  });

  it("is unchanged by an edit after its blueprint was edited", async () => {
    const jobId = await submitJob();
    await fixture.database.write((tx) =>
      updateRecord(tx, "blueprint", fixture.jobInput.blueprintId, { steps: ["Flush"] }),
    );

    await submitJob({ title: "Oil service" }, jobId);

    expect(await listTitles({ jobId })).toEqual(["Drain", "Refill"]);
  });

  it("moves a task", async () => {
    const jobId = await submitJob();
    const [, { id: taskId }] = await listChecklistTasks(fixture.database.reader, { jobId });

    await fixture.database.write((tx) => moveTask(tx, { jobId }, { taskId, offset: -1 }));

    expect(await listTitles({ jobId })).toEqual(["Refill", "Drain"]);
  });

  it("has one task per trouble code", async () => {
    const jobId = await submitJob({ blueprintId: undefined });
    const codeTasks = [{ title: "P0301", troubleCode: "P0301" }];
    await fixture.database.write((tx) => addTasks(tx, jobId, codeTasks));

    await fixture.database.write((tx) => addTasks(tx, jobId, codeTasks));

    expect(await listTitles({ jobId })).toEqual(["P0301"]);
  });
});
