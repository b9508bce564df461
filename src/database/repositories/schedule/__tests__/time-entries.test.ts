import { createRecord, deleteRecord, getRecord } from "@/database/records";
import { startWork } from "@/database/repositories/jobs/job-status";
import { toInstant } from "@/domain/dates";
import { RuleError } from "@/domain/rule-error";
import { toTimeEntryInput } from "@/domain/schedule/time-entries";
import { buildJob } from "@test/builders/jobs";
import { buildTimeEntry } from "@test/builders/time";
import { openTestDatabase } from "@test/storage/test-database";

import { listRunningTimers, saveTimeEntry, startTimer, stopTimer } from "../time-entries";
import { getTimeTotals, listDailyTimeTotals } from "../time-totals";

const MAY = { startDate: "2026-05-01", endDate: "2026-05-31" };

let database;
let now;

beforeEach(async () => {
  now = toInstant("2026-05-01", "09:00");
  database = await openTestDatabase({ getNow: () => new Date(now) });
});

afterEach(() => database.close());

function insertTimer(overrides = {}) {
  const data = buildTimeEntry({ start: now, end: undefined, minutes: 0, ...overrides });
  return database.write((tx) => createRecord(tx, "timeEntry", data));
}

async function runTimer(start, end, overrides = {}) {
  const { id } = await insertTimer({ start, ...overrides });
  now = end;
  await database.write((tx) => stopTimer(tx, id));
  return getRecord(database.reader, "timeEntry", id);
}

describe("starting a timer", () => {
  it("stops every known timer", async () => {
    await insertTimer();
    await insertTimer();

    const { id } = await database.write((tx) => startTimer(tx));

    expect(await listRunningTimers(database.reader)).toMatchObject([{ id }]);
  });

  it("starts a scheduled job", async () => {
    const { id } = await database.write((tx) => createRecord(tx, "job", buildJob()));

    await database.write((tx) => startWork(tx, id));

    expect((await getRecord(database.reader, "job", id)).data.status).toBe("in_progress");
  });
});

describe("stopping a timer", () => {
  it("counts 60 minutes from 01:30 to 03:30 when New York skips an hour", async () => {
    const start = new Date("2026-03-08T01:30-05:00").toISOString();
    const end = new Date("2026-03-08T03:30-04:00").toISOString();

    expect((await runTimer(start, end)).data.minutes).toBe(60);
  });

  it("counts no time for a timer started by a faster clock", async () => {
    const start = toInstant("2026-05-01", "09:10");

    expect((await runTimer(start, now)).data).toMatchObject({ end: start, minutes: 0 });
  });
});

describe("editing a running timer", () => {
  it("does not restart it after another device has stopped it", async () => {
    const timer = await insertTimer();
    await database.write((tx) => stopTimer(tx, timer.id));

    await database.write((tx) => saveTimeEntry(tx, toTimeEntryInput(timer), timer.id));

    expect(await listRunningTimers(database.reader)).toEqual([]);
  });

  it("refuses a start in the future", async () => {
    const timer = await insertTimer();
    const input = { ...toTimeEntryInput(timer), start: toInstant("2026-05-01", "10:00") };

    await expect(database.write((tx) => saveTimeEntry(tx, input, timer.id))).rejects.toThrow(
      RuleError,
    );
  });
});

describe("time totals", () => {
  it("splits 22:00 to 06:00 into 2 and 6 hours", async () => {
    await runTimer(toInstant("2026-05-01", "22:00"), toInstant("2026-05-02", "06:00"));

    expect(await listDailyTimeTotals(database.reader, MAY)).toMatchObject([
      { date: "2026-05-01", minutes: 120 },
      { date: "2026-05-02", minutes: 360 },
    ]);
  });

  it("keeps 50 minutes at 95.00 at 79.17 across midnight", async () => {
    await runTimer(toInstant("2026-05-01", "23:35"), toInstant("2026-05-02", "00:25"), {
      rateCents: 9500,
    });

    expect((await getTimeTotals(database.reader, MAY)).billableCents).toBe(7917);
  });

  it("counts time that is not billable in the total only", async () => {
    await runTimer(now, toInstant("2026-05-01", "09:30"), { billable: false });

    expect(await getTimeTotals(database.reader, MAY)).toEqual({
      minutes: 30,
      billableMinutes: 0,
      billableCents: 0,
    });
  });

  it("drops a deleted entry", async () => {
    const { id } = await runTimer(now, toInstant("2026-05-01", "09:30"));

    await database.write((tx) => deleteRecord(tx, "timeEntry", id));

    expect((await getTimeTotals(database.reader, MAY)).minutes).toBe(0);
  });
});
