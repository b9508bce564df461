import { useState } from "react";

import { SharePdfButton } from "@/components/documents/share-pdf-button";
import { BasisControl } from "@/components/reports/basis-control";
import { PeriodFigure } from "@/components/reports/period-figure";
import { useOpenSalesEntries } from "@/components/reports/use-open-sales-entries";
import { PeriodControl } from "@/components/shared/period-control";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { SalesTaxFigures } from "@/components/tax/sales-tax-figures";
import { formatPeriod } from "@/domain/date-format";
import { getPeriodRange, type Period } from "@/domain/dates";
import type { RevenueBasis } from "@/domain/reports/revenue";
import { TAX_LABELS } from "@/domain/reports/sales-totals";
import { loadSalesTaxDocument } from "@/export/report-documents";
import { useTaxDate } from "@/hooks/tax/use-tax-date";
import { useSalesTaxReport } from "@/hooks/tax/use-tax-reports";
import { useToday } from "@/hooks/time/use-today";
import { joinDetails } from "@/utils/text";

export function SalesTaxScreen() {
  const today = useToday();
  const [basis, setBasis] = useState<RevenueBasis>("payment");
  const [period, setPeriod] = useState<Period>("quarter");
  const [date, setDate] = useTaxDate(today);
  const scope = { basis, range: getPeriodRange(date, period) };
  const reportQuery = useSalesTaxReport(scope);
  const openEntries = useOpenSalesEntries(scope);

  return (
    <Screen
      title="Sales tax"
      actions={<SharePdfButton loadDocument={(reader) => loadSalesTaxDocument(reader, scope)} />}
      headerContent={
        <>
          <PeriodControl
            periods={["month", "quarter", "year"]}
            value={period}
            onChange={setPeriod}
          />
          <PeriodFigure
            label={joinDetails([TAX_LABELS[basis], formatPeriod(period, scope.range, today)])}
            amountCents={reportQuery.data?.totals.taxCents}
            period={period}
            range={scope.range}
            today={today}
            onChange={setDate}
            onPress={() => openEntries(TAX_LABELS[basis], "taxCents")}
          />
        </>
      }
    >
      <QueryView query={reportQuery}>{(report) => <SalesTaxFigures report={report} />}</QueryView>
      <BasisControl value={basis} onChange={setBasis} />
    </Screen>
  );
}
