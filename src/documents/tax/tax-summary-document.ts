import {
  renderCaptionedText,
  renderDetailsGrid,
  renderNotes,
  renderTotals,
} from "@/documents/kit/blocks";
import type { Html } from "@/documents/kit/html";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import { renderTable, type TableRow } from "@/documents/kit/table";
import { buildFigureColumns, buildScopeColumn } from "@/documents/reports/report-layout";
import { formatMoney } from "@/domain/money";
import {
  formatNetLabel,
  listSections,
  NET_PROFIT_NOTE,
  type ProfitAndLoss,
  type StatementLine,
} from "@/domain/reports/profit-and-loss";

import { renderSalesTaxTables, type SalesTaxDocument } from "./sales-tax-document";

interface TaxSummaryDocument extends SalesTaxDocument {
  year: number;
  statement: ProfitAndLoss;
}

function buildLineRow({ lineNumber, title, amountCents, items }: StatementLine): TableRow {
  const details = items.map((item) =>
    [
      item.label,
      item.note && `(${item.note.toLowerCase()})`,
      items.length > 1 && formatMoney(item.amountCents),
    ]
      .filter(Boolean)
      .join(" "),
  );
  return [lineNumber, renderCaptionedText(title, details.join("\n")), formatMoney(amountCents)];
}

function renderProfitAndLoss(statement: ProfitAndLoss): Html[] {
  const { income, costOfGoods, expenses, netProfitCents } = statement;
  return [
    renderTable({
      title: "Profit and loss by Schedule C line",
      columns: [
        { heading: "Line", format: "compact" },
        ...buildFigureColumns("Description", "Amount"),
      ],
      groups: listSections(statement).map(({ title, lines }) => ({
        heading: title,
        rows: lines.map(buildLineRow),
      })),
      emptyText: "No income or expenses.",
    }),
    renderTotals(
      [
        { label: income.title, value: formatMoney(income.totalCents) },
        { label: costOfGoods.title, value: formatMoney(-costOfGoods.totalCents) },
        { label: expenses.title, value: formatMoney(-expenses.totalCents) },
        {
          label: formatNetLabel(netProfitCents),
          value: formatMoney(netProfitCents),
          emphasis: "highlight",
        },
      ],
      renderNotes([{ title: "Notes", text: NET_PROFIT_NOTE }]),
    ),
  ];
}

function renderExcludedItems({ excludedItems }: ProfitAndLoss): Html {
  const rows = excludedItems.map(({ label, note, amountCents }) => [
    renderCaptionedText(label, note),
    formatMoney(amountCents),
  ]);
  return renderTable({
    title: "Left out",
    columns: buildFigureColumns("Description", "Amount"),
    groups: [{ rows }],
  });
}

/** A year's profit and loss, then its sales tax. */
export function renderTaxSummary(document: TaxSummaryDocument): PrintableDocument {
  const { business, year, statement, report } = document;
  return renderDocument({
    title: "Tax summary",
    reference: String(year),
    business,
    body: [
      renderDetailsGrid([
        buildScopeColumn(report),
        { title: statement.income.title, figure: formatMoney(statement.income.totalCents) },
        {
          title: formatNetLabel(statement.netProfitCents),
          figure: formatMoney(statement.netProfitCents),
        },
      ]),
      renderProfitAndLoss(statement),
      renderNotes([{ title: "To check", text: statement.warnings.join("\n") }]),
      statement.excludedItems.length > 0 && renderExcludedItems(statement),
      renderSalesTaxTables(document),
    ],
  });
}
