import { buildPhoto } from "@test/builders/jobs";
import {
  finishJob,
  fixture,
  insertRecord,
  setUpJobFixture,
  submitJob,
} from "@test/fixtures/job-fixture";

import { startWork } from "../job-status";
import { listTimelineItems } from "../timeline";

setUpJobFixture();

describe("listTimelineItems", () => {
  it("reads the history from the job's records, latest first", async () => {
    const jobId = await submitJob();
    await fixture.database.write((tx) => startWork(tx, jobId));
    const photo = buildPhoto({ jobId, takenAt: "2027-01-08T17:05:00.000Z" });
    await insertRecord("photo", photo);
    await insertRecord("photo", photo);
    fixture.now = new Date("2027-01-08T17:50:00.000Z");
    await finishJob(jobId);

    const items = await listTimelineItems(fixture.database.reader, jobId);

    expect(items.map(({ title }) => title)).toEqual([
      "Invoice written",
      "Job finished",
      "Worked 50m",
      "Added 2 before photos",
      "Work started",
      "Job created",
    ]);
  });
});
