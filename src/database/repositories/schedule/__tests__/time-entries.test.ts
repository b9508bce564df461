import { getRecord } from "@/database/records";
import { toInstant } from "@/domain/dates";
import { RuleError } from "@/domain/rule-error";
import { toTimeEntryInput } from "@/domain/schedule/time-entries";
import { buildTimeEntry } from "@test/builders/time";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { listRunningTimers, saveTimeEntry, startTimer, stopTimer } from "../time-entries";

const NOW = toInstant("2026-05-01", "09:00");

const database = setUpDatabase({ now: NOW });

function createTimer(start = NOW) {
  return database.createRecord("timeEntry", buildTimeEntry({ start, end: undefined, minutes: 0 }));
}

async function runTimer(start, end) {
  const { id } = await createTimer(start);
  database.setNow(end);
  await database.write((tx) => stopTimer(tx, id));
  return getRecord(database.reader, "timeEntry", id);
}

describe("starting a timer", () => {
  it("stops every known timer", async () => {
    await createTimer();
    await createTimer();

    const { id } = await database.write((tx) => startTimer(tx));

    expect(await listRunningTimers(database.reader)).toMatchObject([{ id }]);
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

    expect((await runTimer(start, NOW)).data).toMatchObject({ end: start, minutes: 0 });
  });
});

describe("editing a running timer", () => {
  it("does not restart it after another device has stopped it", async () => {
    const timer = await createTimer();
    await database.write((tx) => stopTimer(tx, timer.id));

    await database.write((tx) => saveTimeEntry(tx, toTimeEntryInput(timer), timer.id));

    expect(await listRunningTimers(database.reader)).toEqual([]);
  });

  it("refuses a start in the future", async () => {
    const timer = await createTimer();
    const input = { ...toTimeEntryInput(timer), start: toInstant("2026-05-01", "10:00") };

    await expect(database.write((tx) => saveTimeEntry(tx, input, timer.id))).rejects.toThrow(
      RuleError,
    );
  });
});
