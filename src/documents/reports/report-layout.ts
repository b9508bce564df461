import type { SalesScope } from "@/database/repositories/reports/sales";
import type { DetailsColumn } from "@/documents/kit/blocks";
import type { TableColumn } from "@/documents/kit/table";
import { formatDateRange } from "@/domain/date-format";
import type { RevenueBasis } from "@/domain/reports/revenue";

const BASIS_DESCRIPTIONS: Record<RevenueBasis, string> = {
  payment: "Sales by payment date (cash)",
  invoice: "Sales by invoice date (accrual)",
};

export function buildScopeColumn({ basis, range }: SalesScope): DetailsColumn {
  return { title: "Period", heading: formatDateRange(range), lines: [BASIS_DESCRIPTIONS[basis]] };
}

/** One column of labels, then columns of figures. */
export function buildFigureColumns(
  labelHeading: string,
  ...figureHeadings: string[]
): TableColumn[] {
  return [
    { heading: labelHeading },
    ...figureHeadings.map((heading): TableColumn => ({ heading, format: "numeric" })),
  ];
}
