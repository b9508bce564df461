import { randomUUID } from "node:crypto";

import { initializeDatabase } from "@/database/database";
import { createRecord, getRecord, updateRecord } from "@/database/records";
import { getRevenueTotals } from "@/database/repositories/reports/revenue";
import {
  listRunningTimers,
  startTimer,
  stopTimer,
} from "@/database/repositories/schedule/time-entries";
import { listDailyTimeTotals } from "@/database/repositories/schedule/time-totals";
import { getPeriodRange, parseLocalDate, toInstant, toLocalDate } from "@/domain/dates";
import { isExpiredOn } from "@/domain/quotes/quotes";
import { countWorkedMinutes } from "@/domain/schedule/time-entries";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { getTimeZoneFixture } from "@test/fixtures/time-zone-fixtures";
import { createMemoryDatabases } from "@test/storage/memory-databases";

let databases;
let database;
let now;

async function openDatabase() {
  const connection = await databases.openDatabase("account");
  return initializeDatabase(connection, { createId: randomUUID, getNow: () => new Date(now) });
}

beforeEach(async () => {
  now = toInstant("2026-03-01", "09:00");
  databases = createMemoryDatabases();
  database = await openDatabase();
});

afterEach(() => databases.closeAll());

async function recordTimer(start, end) {
  now = start;
  const { id } = await database.write(startTimer);
  now = end;
  await database.write((tx) => stopTimer(tx, id));
  return (await getRecord(database.reader, "timeEntry", id)).data;
}

it("keeps a due date of March 31 through three saves from the date picker", async () => {
  let invoice = await database.write((tx) =>
    createRecord(tx, "invoice", buildInvoice({ dueAt: "2026-03-31" })),
  );

  for (const notes of ["First", "Second", "Third"]) {
    const dueAt = toLocalDate(parseLocalDate(invoice.data.dueAt));
    await database.write((tx) => updateRecord(tx, "invoice", invoice.id, { dueAt, notes }));
    invoice = await getRecord(database.reader, "invoice", invoice.id);
  }

  expect(invoice.data.dueAt).toBe("2026-03-31");
});

it.each([
  ["2026-12-31", "18:30"],
  ["2026-12-31", "23:59"],
  ["2026-01-01", "00:00"],
])("counts a payment on %s at %s in 2026", async (date, time) => {
  await database.write(async (tx) => {
    const { id: invoiceId } = await createRecord(tx, "invoice", buildInvoice());
    const paidOn = toLocalDate(toInstant(date, time));
    await createRecord(tx, "payment", buildPayment({ invoiceId, amountCents: 5000, date: paidOn }));
  });

  const totals = await getRevenueTotals(database.reader, getPeriodRange("2026-06-01", "year"));

  expect(totals.revenueCents + totals.taxCents).toBe(5000);
});

it.each([
  ["2026-03-31", "23:59", false],
  ["2026-04-01", "00:00", true],
])(
  "on %s at %s reports a quote that expires on March 31 as expired: %s",
  (date, time, expected) => {
    expect(isExpiredOn("2026-03-31", toLocalDate(toInstant(date, time)))).toBe(expected);
  },
);

it("counts a timer from 22:00 to 06:00 as 8 hours, in daily totals of 2 and 6", async () => {
  const entry = await recordTimer(
    toInstant("2026-05-01", "22:00"),
    toInstant("2026-05-02", "06:00"),
  );

  const totals = await listDailyTimeTotals(database.reader, getPeriodRange("2026-05-01", "month"));

  expect(entry.minutes).toBe(480);
  expect(totals).toMatchObject([
    { date: "2026-05-01", minutes: 120 },
    { date: "2026-05-02", minutes: 360 },
  ]);
});

it("counts 01:30 to 03:30 as 60 minutes on the day that daylight saving time starts", async () => {
  const { shortDate } = getTimeZoneFixture();

  const entry = await recordTimer(toInstant(shortDate, "01:30"), toInstant(shortDate, "03:30"));

  expect(entry.minutes).toBe(60);
});

it("keeps a timer running from its start when the database is reopened", async () => {
  await database.write(startTimer);
  now = toInstant("2026-03-01", "09:45");

  const [timer] = await listRunningTimers((await openDatabase()).reader);

  expect(countWorkedMinutes(timer.data, now)).toBe(45);
});
