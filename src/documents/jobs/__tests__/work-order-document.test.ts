import { getJobReport } from "@/database/repositories/jobs/job-reports";
import { setUpJobFixture } from "@test/fixtures/job-fixture";

import { renderWorkOrder } from "../work-order-document";

const { database, submitJob } = setUpJobFixture();

async function renderMarkup(jobId) {
  return renderWorkOrder(await getJobReport(database.reader, jobId)).markup;
}

it("prints the job's tasks", async () => {
  expect(await renderMarkup(await submitJob())).toContain("Refill");
});

it("omits the job's private notes", async () => {
  const jobId = await submitJob({ notes: "Slow to pay" });

  expect(await renderMarkup(jobId)).not.toContain("Slow to pay");
});
