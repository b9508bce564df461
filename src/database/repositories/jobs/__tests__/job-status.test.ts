import { getRecord } from "@/database/records";
import { toInstant } from "@/domain/dates";
import { RuleError } from "@/domain/rule-error";
import { buildInvoice } from "@test/builders/billing";
import { buildJob } from "@test/builders/jobs";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { revertJobStatus, setJobStatus, startWork } from "../job-status";

const NOW = toInstant("2027-01-08", "10:20");

const database = setUpDatabase({ now: NOW });

function createJob(overrides = {}) {
  return database.createRecord("job", buildJob(overrides));
}

describe("setJobStatus", () => {
  it("records when a job was completed", async () => {
    const { id } = await createJob();

    await database.write((tx) => setJobStatus(tx, id, "completed"));

    const { data } = await getRecord(database.reader, "job", id);
    expect(data).toMatchObject({ status: "completed", completedAt: NOW });
  });

  it("schedules a job without a date for the moment that it is started", async () => {
    const { id } = await createJob({ scheduledAt: undefined });

    await database.write((tx) => setJobStatus(tx, id, "in_progress"));

    expect((await getRecord(database.reader, "job", id)).data.scheduledAt).toBe(NOW);
  });

  it("restores the completion time when reopening is reverted", async () => {
    const completedAt = toInstant("2027-01-02", "15:00");
    const { id } = await createJob({ status: "completed", completedAt });
    const previous = await database.write((tx) => setJobStatus(tx, id, "in_progress"));

    await database.write((tx) => revertJobStatus(tx, previous));

    const { data } = await getRecord(database.reader, "job", id);
    expect(data).toMatchObject({ status: "completed", completedAt });
  });

  it("refuses to change an invoiced job", async () => {
    const { id } = await createJob({ status: "completed" });
    await database.createRecord("invoice", buildInvoice({ jobId: id }));

    await expect(database.write((tx) => setJobStatus(tx, id, "cancelled"))).rejects.toThrow(
      RuleError,
    );
  });
});

describe("startWork", () => {
  it("starts a scheduled job", async () => {
    const { id } = await createJob();

    await database.write((tx) => startWork(tx, id));

    expect((await getRecord(database.reader, "job", id)).data.status).toBe("in_progress");
  });
});
