import { createInvoice } from "@/database/repositories/billing/invoices";
import { listMaintenanceRecords } from "@/database/repositories/maintenance/maintenance-records";
import { toInstant } from "@/domain/dates";
import { buildJob } from "@test/builders/jobs";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { OIL_TEMPLATE_ID, seedServicedVehicle } from "@test/fixtures/maintenance-records";

import { setVehicleStatus } from "../fleet";
import { saveJob } from "../job-mutations";
import { saveJobOdometer } from "../job-odometers";
import { revertJobStatus, setJobStatus } from "../job-status";

const TODAY = "2027-01-08";

const database = setUpDatabase({ now: toInstant(TODAY, "12:00") });
let job;
let vehicleId;

beforeEach(async () => {
  const ids = await database.write((tx) => seedServicedVehicle(tx, { daysAgo: 91 }));
  vehicleId = ids.vehicleId;
  const data = buildJob({
    clientId: ids.clientId,
    title: "Winter service",
    notes: "Slow payer",
    vehicleIds: [vehicleId],
    maintenanceTemplateIds: [OIL_TEMPLATE_ID],
  });
  job = await database.createRecord("job", data);
});

function setStatus(status) {
  return database.write((tx) => setJobStatus(tx, job.id, status));
}

function saveOdometer(odometer) {
  return database.write((tx) => saveJobOdometer(tx, { jobId: job.id, vehicleId }, odometer));
}

function skipVehicle() {
  return database.write((tx) => setVehicleStatus(tx, { jobId: job.id, vehicleId }, "skipped"));
}

async function listJobRecords() {
  const records = await listMaintenanceRecords(database.reader, [vehicleId]);
  return records.filter(({ data }) => data.jobId === job.id);
}

describe("a job's maintenance records", () => {
  it("are not written when an invoice names a deleted job", async () => {
    await database.deleteRecord("job", job.id);
    const { clientId, vehicleIds } = job.data;

    await database.write((tx) =>
      createInvoice(tx, { jobId: job.id, clientId, vehicleIds, quoteIds: [], lineItems: [] }),
    );

    expect(await listJobRecords()).toEqual([]);
  });

  it("are written on completion, with the job's reading", async () => {
    await saveOdometer(52400);

    await setStatus("completed");

    expect(await listJobRecords()).toMatchObject([
      { data: { service: "Oil and filter", date: TODAY, odometer: 52400 } },
    ]);
  });

  it("take a reading that is entered after completion", async () => {
    await setStatus("completed");

    await saveOdometer(52400);

    expect(await listJobRecords()).toMatchObject([{ data: { odometer: 52400 } }]);
  });

  it("are removed when completion is undone", async () => {
    const change = await setStatus("completed");

    await database.write((tx) => revertJobStatus(tx, change));

    expect(await listJobRecords()).toEqual([]);
  });

  it.each([
    ["the job is reopened", () => setStatus("in_progress")],
    ["the vehicle is skipped", skipVehicle],
    [
      "the service is taken off the job",
      () =>
        database.write((tx) =>
          saveJob(tx, { ...job.data, status: "completed", maintenanceTemplateIds: [] }, job.id),
        ),
    ],
  ])("are removed when %s", async (_description, applyChange) => {
    await setStatus("completed");

    await applyChange();

    expect(await listJobRecords()).toEqual([]);
  });

  it("return once, with their notes, on a second completion", async () => {
    await setStatus("completed");
    const [{ id }] = await listJobRecords();
    await database.updateRecord("maintenanceRecord", id, { notes: "0W-20" });
    await setStatus("in_progress");

    await setStatus("completed");

    expect(await listJobRecords()).toMatchObject([{ id, data: { notes: "0W-20" } }]);
  });
});
