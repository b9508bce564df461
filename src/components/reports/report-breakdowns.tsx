import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { BusinessReport } from "@/database/repositories/reports/business-report";
import { formatDateRange } from "@/domain/date-format";
import { getPeriodRange } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import {
  calculateJobAverageCents,
  formatJobType,
  formatMargin,
} from "@/domain/reports/sales-totals";
import { formatCount, joinDetails } from "@/utils/text";

import { useOpenSalesEntries } from "./use-open-sales-entries";

interface ReportBreakdownsProps {
  report: BusinessReport;
}

export function ReportBreakdowns({ report }: ReportBreakdownsProps) {
  const openEntries = useOpenSalesEntries(report);
  const { period, comparison, kindMargins, jobTypeTotals } = report;
  const isWholePeriod =
    getPeriodRange(comparison.range.endDate, period).endDate === comparison.range.endDate;

  return (
    <>
      {kindMargins.length > 0 && (
        <Section title="Margin">
          <ListGroup>
            {kindMargins.map((margin) => (
              <ListRow
                key={margin.label}
                title={margin.label}
                subtitle={`${formatMoney(margin.profitCents)} profit on ${formatMoney(margin.salesCents)}`}
                value={formatMargin(margin)}
                onPress={() =>
                  openEntries(`Profit on ${margin.label.toLowerCase()}`, margin.profitMeasure)
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {jobTypeTotals.length > 0 && (
        <Section title="Average by job type">
          <ListGroup>
            {jobTypeTotals.map(({ jobType, ...totals }) => (
              <ListRow
                key={formatJobType(jobType)}
                title={formatJobType(jobType)}
                subtitle={joinDetails([
                  formatCount(totals.jobCount, "job"),
                  `${formatMoney(totals.invoicedCents)} in all`,
                ])}
                value={formatMoney(calculateJobAverageCents(totals))}
                onPress={() => openEntries(formatJobType(jobType), "invoicedCents", { jobType })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title="Compared with">
        <ListGroup>
          <ListRow
            title={isWholePeriod ? `The ${period} before` : `Same days last ${period}`}
            subtitle={formatDateRange(comparison.range)}
            value={formatMoney(comparison.revenueCents)}
            onPress={() => openEntries("Revenue", "revenueCents", { range: comparison.range })}
          />
        </ListGroup>
      </Section>
    </>
  );
}
