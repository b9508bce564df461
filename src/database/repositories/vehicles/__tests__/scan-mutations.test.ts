import { listJobTasks, setTasksDone } from "@/database/repositories/jobs/tasks";
import { buildClient } from "@test/builders/clients";
import { buildDiagnosticScan } from "@test/builders/diagnostics";
import { buildJob } from "@test/builders/jobs";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { createJobFromScan, saveScan, updateScan } from "../scan-mutations";

const database = setUpDatabase();
let vehicleId;

beforeEach(async () => {
  const client = await database.createRecord("client", buildClient({ address: "9 Mill Rd" }));
  vehicleId = (await database.createRecord("vehicle", buildVehicle({ clientId: client.id }))).id;
});

function createJob(overrides = {}) {
  return database.createRecord(
    "job",
    buildJob({ vehicleIds: [vehicleId], status: "scheduled", ...overrides }),
  );
}

function buildDraft(overrides = {}, id = "scan") {
  return { id, data: buildDiagnosticScan({ vehicleId, codes: ["P0301"], ...overrides }) };
}

function submitScan(overrides = {}, id?: string) {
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
    const job = await createJob();

    await submitScan({ pendingCodes: ["P0301", "P0171"], permanentCodes: ["P0420"] });

    expect(await listTaskCodes(job)).toEqual(["P0301", "P0171", "P0420"]);
  });

  it("adds no second task for a code that is scanned again", async () => {
    const job = await createJob();
    await submitScan();

    await submitScan({ codes: ["P0301", "P0302"] }, "second");

    expect(await listTaskCodes(job)).toEqual(["P0301", "P0302"]);
  });

  it("prefers the job that the scan was started from", async () => {
    await createJob({ status: "in_progress" });
    const job = await createJob();

    expect((await submitScan({ jobId: job.id })).id).toBe(job.id);
  });

  it("prefers a job in progress to a scheduled one", async () => {
    await createJob();
    const job = await createJob({ status: "in_progress", scheduledAt: "2001-01-01T00:00:00.000Z" });

    expect((await submitScan()).id).toBe(job.id);
  });

  it("ignores a completed job", async () => {
    await createJob({ status: "completed" });

    expect(await submitScan()).toBeNull();
  });

  it("ignores a deleted job", async () => {
    const job = await createJob();
    await database.deleteRecord("job", job.id);

    expect(await submitScan({ jobId: job.id })).toBeNull();
  });
});

describe("createJobFromScan", () => {
  it("creates a diagnosis job for the vehicle at the client's address", async () => {
    const job = await database.write((tx) => createJobFromScan(tx, buildDraft()));

    expect(job.data).toMatchObject({
      title: "Diagnose P0301",
      vehicleIds: [vehicleId],
      address: "9 Mill Rd",
    });
  });

  it("adds a task per code", async () => {
    const job = await database.write((tx) => createJobFromScan(tx, buildDraft()));

    expect(await listTaskCodes(job)).toEqual(["P0301"]);
  });
});

describe("updateScan", () => {
  it("replaces the task of a mistyped code", async () => {
    const job = await createJob();
    await submitScan();

    await correctCodes(["P0304"]);

    expect(await listTaskCodes(job)).toEqual(["P0304"]);
  });

  it("keeps a task that is done", async () => {
    const job = await createJob();
    await submitScan();
    const [task] = await listJobTasks(database.reader, job.id);
    await database.write((tx) => setTasksDone(tx, [task.id], true));

    await correctCodes([]);

    expect(await listTaskCodes(job)).toEqual(["P0301"]);
  });

  it("keeps a task whose code another scan on the job has", async () => {
    const job = await createJob();
    await submitScan();
    await submitScan({}, "second");

    await correctCodes([]);

    expect(await listTaskCodes(job)).toEqual(["P0301"]);
  });
});
