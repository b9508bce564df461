import { createRecord, deleteRecord, updateRecord } from "@/database/records";
import { createInvoice } from "@/database/repositories/billing/invoices";
import { listMaintenanceRecords } from "@/database/repositories/maintenance/maintenance-records";
import { listMaintenanceTemplates } from "@/database/repositories/maintenance/maintenance-templates";
import { getServiceHistory } from "@/database/repositories/maintenance/service-history";
import { renderServiceHistory } from "@/documents/maintenance/service-history-document";
import { toInstant } from "@/domain/dates";
import { buildJob } from "@test/builders/jobs";
import { getDocumentText } from "@test/documents/document-text";
import { OIL_TEMPLATE_ID, seedServicedVehicle } from "@test/fixtures/maintenance-records";
import { openTestDatabase } from "@test/storage/test-database";

import { addStarterBlueprints } from "../blueprints";
import { setVehicleStatus } from "../fleet";
import { findJobDraft } from "../job-drafts";
import { saveJob } from "../job-mutations";
import { saveJobOdometer } from "../job-odometers";
import { revertJobStatus, setJobStatus } from "../job-status";

const TODAY = "2027-01-08";

let database;
let job;
let vehicleId;

beforeEach(async () => {
  database = await openTestDatabase({ getNow: () => new Date(toInstant(TODAY, "12:00")) });
  const ids = await database.write((tx) => seedServicedVehicle(tx, { daysAgo: 91 }));
  vehicleId = ids.vehicleId;
  const data = buildJob({
    clientId: ids.clientId,
    title: "Winter service",
    notes: "Slow payer",
    vehicleIds: [vehicleId],
    maintenanceTemplateIds: [OIL_TEMPLATE_ID],
  });
  job = await database.write((tx) => createRecord(tx, "job", data));
});

afterEach(() => database.close());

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
    await database.write((tx) => deleteRecord(tx, "job", job.id));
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
    await database.write((tx) => updateRecord(tx, "maintenanceRecord", id, { notes: "0W-20" }));
    await setStatus("in_progress");

    await setStatus("completed");

    expect(await listJobRecords()).toMatchObject([{ id, data: { notes: "0W-20" } }]);
  });
});

describe("the starter blueprints", () => {
  beforeEach(() => database.write(addStarterBlueprints));

  it("add no second template for a service that the owner already has", async () => {
    const templates = await listMaintenanceTemplates(database.reader);

    expect(templates.filter(({ data }) => data.service === "Oil and filter")).toHaveLength(1);
  });

  it("fill in a job that is booked for their service", async () => {
    const source = { vehicleId, maintenanceTemplateId: OIL_TEMPLATE_ID };

    expect(await findJobDraft(database.reader, source, new Date())).toMatchObject({
      title: "Oil and filter change",
      blueprintId: expect.any(String),
      maintenanceTemplateIds: [OIL_TEMPLATE_ID],
    });
  });
});

describe("the service history", () => {
  async function getHistoryText() {
    const history = await getServiceHistory(database.reader, vehicleId, TODAY);
    return getDocumentText(renderServiceHistory(history));
  }

  it("lists a completed job with its reading", async () => {
    await saveOdometer(52400);
    await setStatus("completed");

    expect(await getHistoryText()).toMatch(/Jan 8, 2027 Winter service 52,400 mi/);
  });

  it("leaves out the job's private notes", async () => {
    await setStatus("completed");

    expect(await getHistoryText()).not.toContain("Slow payer");
  });

  it("leaves out a job that is not finished", async () => {
    expect(await getHistoryText()).not.toContain("Winter service");
  });

  it("leaves out a job on which the vehicle was skipped", async () => {
    await skipVehicle();
    await setStatus("completed");

    expect(await getHistoryText()).not.toContain("Winter service");
  });
});
