import { countMinutesBetween, toInstant } from "@/domain/dates";
import { buildTimeEntry } from "@test/builders/time";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { getTimeTotals, listDailyTimeTotals } from "../time-totals";

const MAY = { startDate: "2026-05-01", endDate: "2026-05-31" };
const MORNING = toInstant("2026-05-01", "09:00");

const database = setUpDatabase();

function createTimeEntry(start, end, overrides = {}) {
  const minutes = countMinutesBetween(start, end);
  return database.createRecord("timeEntry", buildTimeEntry({ start, end, minutes, ...overrides }));
}

it("splits 22:00 to 06:00 into 2 and 6 hours", async () => {
  await createTimeEntry(toInstant("2026-05-01", "22:00"), toInstant("2026-05-02", "06:00"));

  expect(await listDailyTimeTotals(database.reader, MAY)).toMatchObject([
    { date: "2026-05-01", minutes: 120 },
    { date: "2026-05-02", minutes: 360 },
  ]);
});

it("keeps 50 minutes at 95.00 at 79.17 across midnight", async () => {
  await createTimeEntry(toInstant("2026-05-01", "23:35"), toInstant("2026-05-02", "00:25"), {
    rateCents: 9500,
  });

  expect((await getTimeTotals(database.reader, MAY)).billableCents).toBe(7917);
});

it("counts time that is not billable in the total only", async () => {
  await createTimeEntry(MORNING, toInstant("2026-05-01", "09:30"), { billable: false });

  expect(await getTimeTotals(database.reader, MAY)).toEqual({
    minutes: 30,
    billableMinutes: 0,
    billableCents: 0,
  });
});

it("drops a deleted entry", async () => {
  const { id } = await createTimeEntry(MORNING, toInstant("2026-05-01", "09:30"));

  await database.deleteRecord("timeEntry", id);

  expect((await getTimeTotals(database.reader, MAY)).minutes).toBe(0);
});
