import { between, desc, eq, type SQL } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { defineBulkQuery, isInDateRange } from "@/database/prepared-query";
import { findRecords, getRecordColumns } from "@/database/records";
import { dailyTime, timeEntries } from "@/database/schema/time";
import type { DateRange, LocalDate } from "@/domain/dates";
import type { TimeEntry } from "@/domain/entities";
import type { DailyShare } from "@/domain/schedule/time-entries";
import { indexById } from "@/utils/collections";

/** Finished time only: a running timer counts once it stops. */
export interface TimeTotals {
  minutes: number;
  billableMinutes: number;
  billableCents: number;
}

export interface DailyTimeTotals extends TimeTotals {
  date: LocalDate;
}

export interface TimesheetRow extends DailyShare {
  entry: TimeEntry;
  jobTitle?: string;
}

const totalColumns = {
  minutes: sumColumn(dailyTime.minutes),
  billableMinutes: sumColumn(dailyTime.minutes, dailyTime.billable),
  billableCents: sumColumn(dailyTime.laborCents, dailyTime.billable),
};

function matchRange({ startDate, endDate }: DateRange): SQL {
  return between(dailyTime.date, startDate, endDate);
}

const selectTimeTotals = defineBulkQuery(totalColumns, (selection) =>
  selection.from(dailyTime).where(isInDateRange(dailyTime.date)),
);

export async function getTimeTotals(reader: Reader, range: DateRange): Promise<TimeTotals> {
  const [totals] = await selectTimeTotals(reader, { ...range });
  return totals;
}

/** Lists the totals of each date in `range` that has time, earliest first. */
export function listDailyTimeTotals(reader: Reader, range: DateRange): Promise<DailyTimeTotals[]> {
  return reader
    .select({ date: dailyTime.date, ...totalColumns })
    .from(dailyTime)
    .where(matchRange(range))
    .groupBy(dailyTime.date)
    .orderBy(dailyTime.date);
}

/** Lists the time in `range`, latest first. An entry over midnight has a row on each date. */
export async function listTimesheetRows(
  reader: Reader,
  range: DateRange,
  page: Page,
): Promise<TimesheetRow[]> {
  const { date, minutes, laborCents } = dailyTime;
  const rows = await reader
    .select({ date, minutes, laborCents, entry: getRecordColumns(timeEntries) })
    .from(dailyTime)
    .innerJoin(timeEntries, eq(timeEntries.id, dailyTime.timeEntryId))
    .where(matchRange(range))
    .orderBy(desc(date), desc(timeEntries.start), timeEntries.id)
    .limit(page.limit)
    .offset(page.offset);
  const jobIds = rows.flatMap(({ entry }) => entry.data.jobId ?? []);
  const jobsById = indexById(await findRecords(reader, "job", jobIds));
  return rows.map((row) => ({
    ...row,
    jobTitle: jobsById.get(row.entry.data.jobId ?? "")?.data.title,
  }));
}
