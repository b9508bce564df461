import { useState } from "react";

import { SharePdfButton } from "@/components/documents/share-pdf-button";
import { BasisControl } from "@/components/reports/basis-control";
import { ChangeBadge } from "@/components/reports/change-badge";
import { PeriodFigure } from "@/components/reports/period-figure";
import { ReportBreakdowns } from "@/components/reports/report-breakdowns";
import { ReportOverview } from "@/components/reports/report-overview";
import { TopClientsSection } from "@/components/reports/top-clients-section";
import { useOpenSalesEntries } from "@/components/reports/use-open-sales-entries";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { SegmentedControl } from "@/components/shared/segmented-control";
import { formatPeriod } from "@/domain/date-format";
import type { LocalDate, Period } from "@/domain/dates";
import { getReportRange } from "@/domain/reports/report-periods";
import type { RevenueBasis } from "@/domain/reports/revenue";
import { loadBusinessReportDocument } from "@/export/report-documents";
import { useBusinessReport } from "@/hooks/reports/use-reports";
import { useToday } from "@/hooks/time/use-today";
import { joinDetails } from "@/utils/text";

const PERIOD_OPTIONS: { value: Period; label: string }[] = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "year", label: "YTD" },
];

const REVENUE_LABELS: Record<RevenueBasis, string> = { payment: "Revenue", invoice: "Invoiced" };

export function ReportsScreen() {
  const today = useToday();
  const [basis, setBasis] = useState<RevenueBasis>("payment");
  // Choosing another kind of period drops the date, which returns the report to today.
  const [{ period, date = today }, setSelection] = useState<{ period: Period; date?: LocalDate }>({
    period: "week",
  });
  const request = { basis, period, date, today };
  const range = getReportRange(date, period, today);
  const reportQuery = useBusinessReport(request);
  const openEntries = useOpenSalesEntries({ basis, range });

  return (
    <Screen
      title="Reports"
      actions={
        <SharePdfButton loadDocument={(reader) => loadBusinessReportDocument(reader, request)} />
      }
      headerContent={
        <>
          <SegmentedControl
            accessibilityLabel="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={(nextPeriod) => setSelection({ period: nextPeriod })}
          />
          <PeriodFigure
            label={joinDetails([REVENUE_LABELS[basis], formatPeriod(period, range, today)])}
            amountCents={reportQuery.data?.revenueCents}
            badge={
              <ChangeBadge changePercent={reportQuery.data?.comparison.changePercent ?? null} />
            }
            period={period}
            range={range}
            today={today}
            onChange={(nextDate) => setSelection({ period, date: nextDate })}
            onPress={() => openEntries("Revenue", "revenueCents")}
          />
        </>
      }
    >
      <QueryView query={reportQuery}>
        {(report) => (
          <>
            <ReportOverview report={report} />
            <TopClientsSection />
            <ReportBreakdowns report={report} />
            <BasisControl value={basis} onChange={setBasis} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
