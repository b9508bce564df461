import type { Reader } from "@/database/database";
import { getTimeTotals, type TimeTotals } from "@/database/repositories/schedule/time-totals";
import { revenueEntries } from "@/database/schema/billing-projections";
import { jobs } from "@/database/schema/jobs";
import { dailyTime } from "@/database/schema/time";
import { type DateRange, isDateInRange, type LocalDate, type Period } from "@/domain/dates";
import {
  calculateChangePercent,
  getComparisonRange,
  getElapsedRange,
  getReportRange,
  listChartBuckets,
  type RevenueBucket,
} from "@/domain/reports/report-periods";
import type { RevenueBasis } from "@/domain/reports/revenue";
import {
  getBusinessMargin,
  type JobTypeTotals,
  listKindMargins,
  MARGIN_MEASURES,
  type MarginFigure,
  sumMeasures,
} from "@/domain/reports/sales-totals";
import { sumBy } from "@/utils/collections";

import { sumRevenueByRange } from "./revenue";
import { listTotalsByJobType, type SalesScope } from "./sales";

export interface ReportRequest {
  basis: RevenueBasis;
  period: Period;
  /** Any date in the period. */
  date: LocalDate;
  today: LocalDate;
}

export interface BusinessReport extends SalesScope {
  period: Period;
  revenueCents: number;
  comparison: { range: DateRange; revenueCents: number; changePercent: number | null };
  buckets: RevenueBucket[];
  businessMargin: MarginFigure;
  kindMargins: MarginFigure[];
  jobTotals: Omit<JobTypeTotals, "jobType">;
  jobTypeTotals: JobTypeTotals[];
  time: TimeTotals;
}

/** Every table that `getBusinessReport` reads. */
export const businessReportTables = [revenueEntries, jobs, dailyTime];

export async function getBusinessReport(
  reader: Reader,
  { basis, period, date, today }: ReportRequest,
): Promise<BusinessReport> {
  const range = getReportRange(date, period, today);
  const scope = { basis, range };
  const comparisonRange = getComparisonRange(date, period, today);
  // A sale dated after today has no counterpart in the comparison range.
  const elapsedRange = getElapsedRange(range, today);
  const chartBuckets = listChartBuckets(date, period);
  // The bars end with `range`, except those of the week around a single day.
  const bucketRanges = chartBuckets.map((bucket) =>
    period === "day" ? bucket.range : getElapsedRange(bucket.range, range.endDate),
  );
  const [previousCents, elapsedCents, ...bucketCents] = await sumRevenueByRange(
    reader,
    [comparisonRange, elapsedRange, ...bucketRanges],
    basis,
  );
  const buckets = chartBuckets.map((bucket, index) => ({
    range: bucket.range,
    label: bucket.label,
    revenueCents: bucketCents[index],
  }));
  const bucketsInRange = buckets.filter((bucket) => isDateInRange(bucket.range.startDate, range));
  const jobTypeTotals = await listTotalsByJobType(reader, scope);
  const marginTotals = sumMeasures(MARGIN_MEASURES, jobTypeTotals);

  return {
    ...scope,
    period,
    revenueCents: sumBy(bucketsInRange, ({ revenueCents }) => revenueCents),
    comparison: {
      range: comparisonRange,
      revenueCents: previousCents,
      changePercent: calculateChangePercent(elapsedCents, previousCents),
    },
    buckets,
    businessMargin: getBusinessMargin(marginTotals),
    kindMargins: listKindMargins(marginTotals),
    jobTotals: {
      invoicedCents: marginTotals.invoicedCents,
      jobCount: sumBy(jobTypeTotals, ({ jobCount }) => jobCount),
    },
    jobTypeTotals: jobTypeTotals
      .filter(({ jobCount }) => jobCount > 0)
      .map(({ jobType, jobCount, invoicedCents }) => ({ jobType, jobCount, invoicedCents })),
    time: await getTimeTotals(reader, range),
  };
}
