import type { BusinessReport } from "@/database/repositories/reports/business-report";
import type { ClientValue } from "@/database/repositories/reports/client-values";
import { renderBar, renderDetailsGrid } from "@/documents/kit/blocks";
import type { Html } from "@/documents/kit/html";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import { renderTable, type TableRow } from "@/documents/kit/table";
import { formatDateRange } from "@/domain/date-format";
import type { BusinessSnapshot } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatChange } from "@/domain/reports/report-periods";
import {
  calculateJobAverageCents,
  formatJobType,
  formatMargin,
  type MarginFigure,
} from "@/domain/reports/sales-totals";
import { formatHours } from "@/domain/schedule/time-entries";

import { buildFigureColumns, buildScopeColumn } from "./report-layout";

interface BusinessReportDocument {
  business: BusinessSnapshot;
  report: BusinessReport;
  topClients: readonly ClientValue[];
}

function listComparisonLines({
  changePercent,
  revenueCents,
  range,
}: BusinessReport["comparison"]): string[] {
  if (changePercent === null) return [];
  return [
    `${formatChange(changePercent)} from ${formatMoney(revenueCents)}`,
    `(${formatDateRange(range)})`,
  ];
}

function renderOverview(report: BusinessReport): Html {
  const { revenueCents, comparison, time } = report;
  return renderDetailsGrid([
    buildScopeColumn(report),
    {
      title: "Revenue",
      figure: formatMoney(revenueCents),
      lines: listComparisonLines(comparison),
    },
    {
      title: "Time",
      values: [
        { label: "Billable", value: formatHours(time.billableMinutes) },
        { label: "Billable value", value: formatMoney(time.billableCents) },
        { label: "Not billable", value: formatHours(time.minutes - time.billableMinutes) },
      ],
    },
  ]);
}

function renderRevenue({ buckets, range, revenueCents }: BusinessReport): Html {
  const maxRevenueCents = Math.max(...buckets.map((bucket) => bucket.revenueCents));
  const rows = buckets
    .filter((bucket) => bucket.range.startDate <= range.endDate)
    .map((bucket) => [
      formatDateRange(bucket.range),
      renderBar(bucket.revenueCents, maxRevenueCents),
      formatMoney(bucket.revenueCents),
    ]);
  return renderTable({
    title: "Revenue",
    columns: [{ heading: "Dates", format: "compact" }, ...buildFigureColumns("", "Revenue")],
    groups: [{ rows, footer: ["Total", "", formatMoney(revenueCents)] }],
  });
}

function buildMarginRow(margin: MarginFigure): TableRow {
  const { label, salesCents, profitCents } = margin;
  const amounts = [salesCents, salesCents - profitCents, profitCents].map(formatMoney);
  return [label, ...amounts, formatMargin(margin)];
}

function buildJobRow(label: string, totals: BusinessReport["jobTotals"]): TableRow {
  const amounts = [totals.invoicedCents, calculateJobAverageCents(totals)].map(formatMoney);
  return [label, String(totals.jobCount), ...amounts];
}

export function renderBusinessReport({
  business,
  report,
  topClients,
}: BusinessReportDocument): PrintableDocument {
  const jobRows = report.jobTypeTotals.map((totals) =>
    buildJobRow(formatJobType(totals.jobType), totals),
  );
  const clientRows = topClients.map(({ name, jobCount, lifetimeValueCents }) => [
    name,
    String(jobCount),
    formatMoney(lifetimeValueCents),
  ]);

  return renderDocument({
    title: "Business report",
    reference: formatDateRange(report.range),
    business,
    body: [
      renderOverview(report),
      report.period !== "day" && renderRevenue(report),
      renderTable({
        title: "Margin",
        columns: buildFigureColumns("Work", "Sales", "Cost", "Gross profit", "Margin"),
        groups: [
          {
            rows: report.kindMargins.map(buildMarginRow),
            footer: buildMarginRow(report.businessMargin),
          },
        ],
      }),
      renderTable({
        title: "Job averages",
        columns: buildFigureColumns("Type", "Jobs", "Sales", "Average"),
        groups: [{ rows: jobRows, footer: buildJobRow("All jobs", report.jobTotals) }],
      }),
      renderTable({
        title: "Top clients to date",
        columns: buildFigureColumns("Client", "Jobs", "Lifetime value"),
        groups: [{ rows: clientRows }],
        emptyText: "No payments yet.",
      }),
    ],
  });
}
