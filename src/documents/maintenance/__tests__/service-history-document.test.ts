import { setVehicleStatus } from "@/database/repositories/jobs/fleet";
import { saveJobOdometer } from "@/database/repositories/jobs/job-odometers";
import { completeJob } from "@/database/repositories/jobs/job-status";
import { getServiceHistory } from "@/database/repositories/maintenance/service-history";
import { toInstant } from "@/domain/dates";
import { buildJob } from "@test/builders/jobs";
import { getDocumentText } from "@test/documents/document-text";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { seedServicedVehicle } from "@test/fixtures/maintenance-records";

import { renderServiceHistory } from "../service-history-document";

const TODAY = "2027-01-08";

const database = setUpDatabase({ now: toInstant(TODAY, "12:00") });
let jobId;
let vehicleId;

beforeEach(async () => {
  ({ vehicleId } = await database.write((tx) => seedServicedVehicle(tx, { daysAgo: 91 })));
  const job = buildJob({ title: "Winter service", notes: "Slow payer", vehicleIds: [vehicleId] });
  jobId = (await database.createRecord("job", job)).id;
});

async function getHistoryText() {
  const history = await getServiceHistory(database.reader, vehicleId, TODAY);
  return getDocumentText(renderServiceHistory(history));
}

it("lists a completed job with its reading", async () => {
  await database.write((tx) => saveJobOdometer(tx, { jobId, vehicleId }, 52400));
  await database.write((tx) => completeJob(tx, jobId));

  expect(await getHistoryText()).toMatch(/Jan 8, 2027 Winter service 52,400 mi/);
});

it("leaves out the job's private notes", async () => {
  await database.write((tx) => completeJob(tx, jobId));

  expect(await getHistoryText()).not.toContain("Slow payer");
});

it("leaves out a job that is not finished", async () => {
  expect(await getHistoryText()).not.toContain("Winter service");
});

it("leaves out a job on which the vehicle was skipped", async () => {
  await database.write((tx) => setVehicleStatus(tx, { jobId, vehicleId }, "skipped"));
  await database.write((tx) => completeJob(tx, jobId));

  expect(await getHistoryText()).not.toContain("Winter service");
});
