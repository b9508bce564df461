import { buildPhoto } from "@test/builders/jobs";
import { setUpJobFixture } from "@test/fixtures/job-fixture";

import { startWork } from "../job-status";
import { listTimelineItems } from "../timeline";

const { database, finishJob, submitJob } = setUpJobFixture();

describe("listTimelineItems", () => {
  it("reads the history from the job's records, latest first", async () => {
    const jobId = await submitJob();
    await database.write((tx) => startWork(tx, jobId));
    const photo = buildPhoto({ jobId, takenAt: "2027-01-08T17:05:00.000Z" });
    await database.createRecord("photo", photo);
    await database.createRecord("photo", photo);
    database.setNow("2027-01-08T17:50:00.000Z");
    await finishJob(jobId);

    const items = await listTimelineItems(database.reader, jobId);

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
