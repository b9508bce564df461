import type { MonthlySalesTax, SalesTaxReport } from "@/database/repositories/reports/tax-reports";
import { renderDetailsGrid, renderNotes } from "@/documents/kit/blocks";
import type { HtmlValue } from "@/documents/kit/html";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import { renderTable, type TableRow } from "@/documents/kit/table";
import { buildFigureColumns, buildScopeColumn } from "@/documents/reports/report-layout";
import { formatDateRange, formatPeriod } from "@/domain/date-format";
import { formatPercent } from "@/domain/decimal";
import type { BusinessSnapshot } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import {
  formatUninvoicedNote,
  SALES_TAX_LINES,
  type SalesTaxTotals,
  TAX_LABELS,
} from "@/domain/reports/sales-totals";

export interface SalesTaxDocument {
  business: BusinessSnapshot;
  report: SalesTaxReport;
  months: readonly MonthlySalesTax[];
}

function buildTotalsRow(label: string, totals: SalesTaxTotals): TableRow {
  const salesCents = SALES_TAX_LINES.map(({ measure }) => totals[measure]);
  return [label, ...[...salesCents, totals.taxCents].map(formatMoney)];
}

export function renderSalesTaxTables({ report, months }: SalesTaxDocument): HtmlValue {
  const { basis, totals, rateTotals } = report;
  const monthRows = months.map((month) =>
    buildTotalsRow(formatPeriod("month", month.range, month.range.endDate), month),
  );
  const rateRows = rateTotals.map(({ taxRate, taxableCents, taxCents }) => [
    formatPercent(taxRate),
    formatMoney(taxableCents),
    formatMoney(taxCents),
  ]);

  return [
    renderTable({
      title: "Sales tax by month",
      columns: buildFigureColumns("Month", ...SALES_TAX_LINES.map(({ label }) => label), "Tax"),
      groups: [{ rows: monthRows, footer: buildTotalsRow("Total", totals) }],
    }),
    renderTable({
      title: "Sales tax by rate",
      columns: buildFigureColumns("Rate", "Taxable sales", TAX_LABELS[basis]),
      groups: [{ rows: rateRows }],
      emptyText: "No taxable sales.",
    }),
    renderNotes([
      {
        title: "About these sales",
        text: "Sales are after discounts and refunds. Tax is rounded on each invoice, so it can differ by cents from taxable sales times the rate.",
      },
      { title: "Not on an invoice", text: formatUninvoicedNote(totals) },
    ]),
  ];
}

export function renderSalesTaxReport(document: SalesTaxDocument): PrintableDocument {
  const { business, report } = document;
  return renderDocument({
    title: "Sales tax",
    reference: formatDateRange(report.range),
    business,
    body: [
      renderDetailsGrid([
        buildScopeColumn(report),
        { title: "Taxable sales", figure: formatMoney(report.totals.taxableCents) },
        { title: TAX_LABELS[report.basis], figure: formatMoney(report.totals.taxCents) },
      ]),
      renderSalesTaxTables(document),
    ],
  });
}
