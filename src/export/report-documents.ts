import type { Reader } from "@/database/database";
import { readBusinessSnapshot } from "@/database/repositories/billing/document-snapshots";
import {
  getBusinessReport,
  type ReportRequest,
} from "@/database/repositories/reports/business-report";
import { listClientValues } from "@/database/repositories/reports/client-values";
import type { SalesScope } from "@/database/repositories/reports/sales";
import {
  getProfitAndLoss,
  getSalesTaxReport,
  listMonthlySalesTax,
  type TaxYear,
} from "@/database/repositories/reports/tax-reports";
import type { PrintableDocument } from "@/documents/kit/layout";
import { renderBusinessReport } from "@/documents/reports/business-report-document";
import { renderSalesTaxReport, type SalesTaxDocument } from "@/documents/tax/sales-tax-document";
import { renderTaxSummary } from "@/documents/tax/tax-summary-document";
import { getYearRange } from "@/domain/dates";

const PRINTED_CLIENT_COUNT = 10;

async function getSalesTaxContent(reader: Reader, scope: SalesScope): Promise<SalesTaxDocument> {
  return {
    business: await readBusinessSnapshot(reader),
    report: await getSalesTaxReport(reader, scope),
    months: await listMonthlySalesTax(reader, scope),
  };
}

export async function loadBusinessReportDocument(
  reader: Reader,
  request: ReportRequest,
): Promise<PrintableDocument> {
  return renderBusinessReport({
    business: await readBusinessSnapshot(reader),
    report: await getBusinessReport(reader, request),
    topClients: await listClientValues(reader, { limit: PRINTED_CLIENT_COUNT, offset: 0 }),
  });
}

export async function loadSalesTaxDocument(
  reader: Reader,
  scope: SalesScope,
): Promise<PrintableDocument> {
  return renderSalesTaxReport(await getSalesTaxContent(reader, scope));
}

export async function loadTaxSummaryDocument(
  reader: Reader,
  { year, basis }: TaxYear,
): Promise<PrintableDocument> {
  return renderTaxSummary({
    ...(await getSalesTaxContent(reader, { basis, range: getYearRange(year) })),
    year,
    statement: await getProfitAndLoss(reader, { year, basis }),
  });
}
