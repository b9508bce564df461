import { createRecord, deleteRecord } from "@/database/records";
import { listJobTasks, setTasksDone } from "@/database/repositories/jobs/tasks";
import { buildClient } from "@test/builders/clients";
import { buildDiagnosticScan } from "@test/builders/diagnostics";
import { buildJob } from "@test/builders/jobs";
import { buildVehicle } from "@test/builders/vehicles";
import { openTestDatabase } from "@test/storage/test-database";

import { createJobFromScan, saveScan, updateScan } from "../scan-mutations";
import { findLatestScan } from "../scans";

let database;
let vehicleId;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write(async (tx) => {
    const client = await createRecord(tx, "client", buildClient({ address: "9 Mill Rd" }));
    vehicleId = (await createRecord(tx, "vehicle", buildVehicle({ clientId: client.id }))).id;
  });
});

function addJob(overrides = {}) {
  return database.write((tx) =>
    createRecord(
      tx,
      "job",
      buildJob({ vehicleIds: [vehicleId], status: "scheduled", ...overrides }),
    ),
  );
}

function buildDraft(overrides = {}, id = "scan") {
  return { id, data: buildDiagnosticScan({ vehicleId, codes: ["P0301"], ...overrides }) };
}

function addScan(overrides, id) {
  return database.write((tx) => saveScan(tx, buildDraft(overrides, id)));
}

function correctCodes(codes) {
  return database.write((tx) => updateScan(tx, "scan", { codes }));
}

async function listTaskCodes(job) {
  return (await listJobTasks(database.reader, job.id)).map(({ data }) => data.troubleCode);
}

describe("saveScan", () => {
  it("adds a task per distinct code to the open job", async () => {
    const job = await addJob();

    await addScan({ pendingCodes: ["P0301", "P0171"], permanentCodes: ["P0420"] });

    expect(await listTaskCodes(job)).toEqual(["P0301", "P0171", "P0420"]);
  });

  it("adds no second task for a code that is scanned again", async () => {
    const job = await addJob();
    await addScan();

    await addScan({ codes: ["P0301", "P0302"] }, "second");

    expect(await listTaskCodes(job)).toEqual(["P0301", "P0302"]);
  });

  it("prefers the job that the scan was started from", async () => {
    await addJob({ status: "in_progress" });
    const job = await addJob();

    expect((await addScan({ jobId: job.id })).id).toBe(job.id);
  });

  it("prefers a job in progress to a scheduled one", async () => {
    await addJob();
    const job = await addJob({ status: "in_progress", scheduledAt: "2001-01-01T00:00:00.000Z" });

    expect((await addScan()).id).toBe(job.id);
  });

  it("ignores a completed job", async () => {
    await addJob({ status: "completed" });

    expect(await addScan()).toBeNull();
  });

  it("ignores a deleted job", async () => {
    const job = await addJob();
    await database.write((tx) => deleteRecord(tx, "job", job.id));

    expect(await addScan({ jobId: job.id })).toBeNull();
  });
});

describe("createJobFromScan", () => {
  it("creates a job at the client's address with the tasks", async () => {
    const job = await database.write((tx) => createJobFromScan(tx, buildDraft()));

    expect(job.data).toMatchObject({
      title: "Diagnose P0301",
      vehicleIds: [vehicleId],
      address: "9 Mill Rd",
    });
    expect(await listTaskCodes(job)).toEqual(["P0301"]);
  });
});

describe("updateScan", () => {
  it("replaces the task of a mistyped code", async () => {
    const job = await addJob();
    await addScan();

    await correctCodes(["P0304"]);

    expect(await listTaskCodes(job)).toEqual(["P0304"]);
  });

  it("keeps a task that is done", async () => {
    const job = await addJob();
    await addScan();
    const [task] = await listJobTasks(database.reader, job.id);
    await database.write((tx) => setTasksDone(tx, [task.id], true));

    await correctCodes([]);

    expect(await listTaskCodes(job)).toEqual(["P0301"]);
  });

  it("keeps a task whose code another scan on the job has", async () => {
    const job = await addJob();
    await addScan();
    await addScan({}, "second");

    await correctCodes([]);

    expect(await listTaskCodes(job)).toEqual(["P0301"]);
  });
});

describe("findLatestScan", () => {
  it("orders by the time of the scan, not of its entry", async () => {
    await addScan({ at: "2026-06-01T10:00:00.000Z" }, "later");
    await addScan({ at: "2026-05-01T10:00:00.000Z" }, "earlier");

    expect((await findLatestScan(database.reader, { vehicleId })).id).toBe("later");
  });
});
