import { createRecord, getRecord, updateRecord, writeRecords } from "@/database/records";
import { voidInvoice } from "@/database/repositories/billing/invoices";
import { renderFleetSummary } from "@/documents/jobs/fleet-summary-document";
import { renderWorkOrder } from "@/documents/jobs/work-order-document";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildJobPart } from "@test/builders/inventory";
import { buildPhoto } from "@test/builders/jobs";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";
import { buildBlueprint } from "@test/builders/templates";
import { buildVehicle } from "@test/builders/vehicles";
import { FIRST_PAGE, openTestDatabase } from "@test/storage/test-database";

import {
  countJobTasks,
  listFleetVehicles,
  revertVehicleStatus,
  saveFleetVehicle,
  setVehicleStatus,
} from "../fleet";
import { billOfferedLineItems, finishAndInvoiceJob } from "../job-billing";
import { saveJob } from "../job-mutations";
import { getJobReport } from "../job-reports";
import { startWork } from "../job-status";
import { listJobs } from "../jobs";
import { addTasks, listChecklistTasks, moveTask } from "../tasks";
import { listTimelineItems } from "../timeline";

let database;
let now;
let jobInput;

beforeEach(async () => {
  now = new Date("2027-01-08T17:00:00.000Z");
  database = await openTestDatabase({ getNow: () => now });
  const client = await insertRecord("client", buildClient());
  const blueprint = await insertRecord(
    "blueprint",
    buildBlueprint({
      steps: ["Drain", "Refill"],
      lineItems: [buildLineItem({ unitPriceCents: 6000 })],
    }),
  );
  jobInput = {
    clientId: client.id,
    blueprintId: blueprint.id,
    vehicleIds: [],
    type: "standard",
    title: "Oil change",
    budgetCents: 0,
    address: "",
  };
});

afterEach(() => database.close());

function insertRecord(entity, data) {
  return database.write((tx) => createRecord(tx, entity, data));
}

async function insertVehicles(vehicleCount) {
  const vehicles = await database.write((tx) => {
    const data = buildVehicle({ clientId: jobInput.clientId });
    const writes = Array.from({ length: vehicleCount }, () => ({ id: tx.createId(), data }));
    return writeRecords(tx, "vehicle", writes);
  });
  return vehicles.map(({ id }) => id);
}

async function submitJob(overrides = {}, jobId = undefined) {
  return (await database.write((tx) => saveJob(tx, { ...jobInput, ...overrides }, jobId))).id;
}

async function submitFleetJob(vehicleCount) {
  const vehicleIds = await insertVehicles(vehicleCount);
  const jobId = await submitJob({ type: "fleet_service", vehicleIds, poNumber: "7731" });
  return { jobId, vehicleIds, firstVehicleKey: { jobId, vehicleId: vehicleIds[0] } };
}

async function listTitles(checklist) {
  return (await listChecklistTasks(database.reader, checklist)).map(({ data }) => data.title);
}

function finishJob(jobId) {
  return database.write((tx) => finishAndInvoiceJob(tx, jobId));
}

describe("checklist", () => {
  it("starts with the blueprint's steps", async () => {
    expect(await listTitles({ jobId: await submitJob() })).toEqual(["Drain", "Refill"]);
  });

  it("keeps done and added tasks when the blueprint changes", async () => {
    const jobId = await submitJob();
    const [firstTask] = await listChecklistTasks(database.reader, { jobId });
    await database.write((tx) => updateRecord(tx, "task", firstTask.id, { done: true }));
    await database.write((tx) => addTasks(tx, jobId, [{ title: "Wipers" }]));
    const blueprint = await insertRecord("blueprint", buildBlueprint({ steps: ["Rotate"] }));

    await submitJob({ blueprintId: blueprint.id }, jobId);

    expect(await listTitles({ jobId })).toEqual(["Drain", "Wipers", "Rotate"]);
  });

  it("is unchanged by an edit after its blueprint was edited", async () => {
    const jobId = await submitJob();
    await database.write((tx) =>
      updateRecord(tx, "blueprint", jobInput.blueprintId, { steps: ["Flush"] }),
    );

    await submitJob({ title: "Oil service" }, jobId);

    expect(await listTitles({ jobId })).toEqual(["Drain", "Refill"]);
  });

  it("moves a task", async () => {
    const jobId = await submitJob();
    const [, { id: taskId }] = await listChecklistTasks(database.reader, { jobId });

    await database.write((tx) => moveTask(tx, { jobId }, { taskId, offset: -1 }));

    expect(await listTitles({ jobId })).toEqual(["Refill", "Drain"]);
  });

  it("has one task per trouble code", async () => {
    const jobId = await submitJob({ blueprintId: undefined });
    const codeTasks = [{ title: "P0301", troubleCode: "P0301" }];
    await database.write((tx) => addTasks(tx, jobId, codeTasks));

    await database.write((tx) => addTasks(tx, jobId, codeTasks));

    expect(await listTitles({ jobId })).toEqual(["P0301"]);
  });
});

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

  it("leaves a skipped vehicle off the invoice", async () => {
    const { jobId, vehicleIds, firstVehicleKey } = await submitFleetJob(2);
    await database.write((tx) => setVehicleStatus(tx, firstVehicleKey, "skipped"));

    const { data } = await finishJob(jobId);

    const expectedEntries = [{ vehicleId: vehicleIds[1] }];
    expect(data).toMatchObject({ lineItems: expectedEntries, vehicles: expectedEntries });
  });

  it("prints the job's odometer reading on the invoice", async () => {
    const { jobId, firstVehicleKey } = await submitFleetJob(1);
    await database.write((tx) => saveFleetVehicle(tx, firstVehicleKey, { odometer: 88430 }));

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

describe("finishAndInvoiceJob", () => {
  it("stops the timer and bills its time", async () => {
    const jobId = await submitJob({ blueprintId: undefined });
    await database.write((tx) => startWork(tx, jobId));
    now = new Date("2027-01-08T17:50:00.000Z");

    expect((await finishJob(jobId)).data.lineItems).toMatchObject([{ minutes: 50 }]);
  });

  it("bills an approved quote on its terms", async () => {
    const jobId = await submitJob({ blueprintId: undefined });
    const quote = buildQuote({
      jobId,
      clientId: jobInput.clientId,
      discountCents: 1000,
      taxRate: "7.25",
    });
    const { id: quoteId } = await insertRecord("quote", quote);
    await insertRecord("quoteApproval", buildQuoteApproval({ quoteId, quote }));

    expect((await finishJob(jobId)).data).toMatchObject({
      quoteIds: [quoteId],
      totalCents: quote.totalCents,
    });
  });

  it("returns the same invoice when it is repeated", async () => {
    const jobId = await submitJob();
    const { id } = await finishJob(jobId);

    expect((await finishJob(jobId)).id).toBe(id);
  });

  it("completes a job with nothing to bill without an invoice", async () => {
    const jobId = await submitJob({ blueprintId: undefined });

    expect(await finishJob(jobId)).toBeUndefined();
    expect((await getRecord(database.reader, "job", jobId)).data.status).toBe("completed");
  });

  it("lists the job as invoiced", async () => {
    await finishJob(await submitJob());

    expect(await listJobs(database.reader, { status: "invoiced" }, FIRST_PAGE)).toMatchObject([
      { status: "invoiced" },
    ]);
  });

  it("bills the work again after its invoice is voided", async () => {
    const jobId = await submitJob();
    const { id } = await finishJob(jobId);
    await database.write((tx) => voidInvoice(tx, id));

    expect((await finishJob(jobId)).data).toMatchObject({ status: "draft", totalCents: 6000 });
  });
});

describe("billOfferedLineItems", () => {
  it("adds a part to the draft invoice once", async () => {
    const jobId = await submitJob();
    const part = await insertRecord("jobPart", buildJobPart({ jobId, unitPriceCents: 1200 }));
    const { id } = await finishJob(jobId);

    await database.write((tx) => billOfferedLineItems(tx, jobId, [part.id]));
    await database.write((tx) => billOfferedLineItems(tx, jobId, [part.id]));

    expect((await getRecord(database.reader, "invoice", id)).data.totalCents).toBe(7200);
  });
});

describe("listTimelineItems", () => {
  it("reads the history from the job's records, latest first", async () => {
    const jobId = await submitJob();
    await database.write((tx) => startWork(tx, jobId));
    const photo = buildPhoto({ jobId, takenAt: "2027-01-08T17:05:00.000Z" });
    await insertRecord("photo", photo);
    await insertRecord("photo", photo);
    now = new Date("2027-01-08T17:50:00.000Z");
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

describe("job documents", () => {
  it("keeps private notes off the work order", async () => {
    const jobId = await submitJob({ notes: "Slow to pay" });

    const { markup } = renderWorkOrder(await getJobReport(database.reader, jobId));

    expect(markup).toContain("Refill");
    expect(markup).not.toContain("Slow to pay");
  });

  it("prints each vehicle's reading and notes on the fleet summary", async () => {
    const { jobId, firstVehicleKey } = await submitFleetJob(2);
    const input = { odometer: 88430, notes: "Pads <worn>" };
    await database.write((tx) => saveFleetVehicle(tx, firstVehicleKey, input));

    const { markup } = renderFleetSummary(await getJobReport(database.reader, jobId));

    expect(markup).toMatch(/88,430 mi.*Pads &lt;worn&gt;/s);
  });
});
