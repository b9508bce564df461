import { useNavigation } from "@react-navigation/native";

import { Card } from "@/components/shared/card";
import { ProgressBar } from "@/components/shared/progress-bar";
import { Row } from "@/components/shared/row";
import { SplitRow } from "@/components/shared/split-row";
import { StatCard } from "@/components/shared/stat-card";
import { Text } from "@/components/shared/text";
import type { BusinessReport } from "@/database/repositories/reports/business-report";
import { formatDuration } from "@/domain/date-format";
import { formatWholeDollars } from "@/domain/money";
import { calculateJobAverageCents, formatMargin } from "@/domain/reports/sales-totals";
import { formatCount } from "@/utils/text";

import { RevenueChart } from "./revenue-chart";
import { useOpenSalesEntries } from "./use-open-sales-entries";

interface ReportOverviewProps {
  report: BusinessReport;
}

export function ReportOverview({ report }: ReportOverviewProps) {
  const openEntries = useOpenSalesEntries(report);
  const { period, range, buckets, businessMargin, jobTotals } = report;

  return (
    <>
      <Card>
        <RevenueChart
          buckets={buckets}
          selectedDate={period === "day" ? range.startDate : undefined}
          onPressRange={(barRange) => openEntries("Revenue", "revenueCents", { range: barRange })}
        />
      </Card>
      <Row wrap gap="sm">
        <StatCard
          label="Profit margin"
          value={formatMargin(businessMargin)}
          caption={`${formatWholeDollars(businessMargin.profitCents)} gross profit`}
          onPress={() => openEntries("Gross profit", businessMargin.profitMeasure)}
        />
        <StatCard
          label="Average job"
          value={formatWholeDollars(calculateJobAverageCents(jobTotals))}
          caption={formatCount(jobTotals.jobCount, "job")}
          onPress={() => openEntries("Job sales", "invoicedCents")}
        />
      </Row>
      <TimeCard report={report} />
    </>
  );
}

function TimeCard({ report: { period, range, time } }: ReportOverviewProps) {
  const navigation = useNavigation();
  const { minutes, billableMinutes } = time;
  const summary =
    minutes > 0
      ? `${formatDuration(billableMinutes)} billable of ${formatDuration(minutes)}`
      : "No time logged";

  return (
    <Card gap="sm" onPress={() => navigation.navigate("Time", { period, date: range.startDate })}>
      <SplitRow
        trailing={
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        }
      >
        <Text variant="bodyStrong">Time</Text>
      </SplitRow>
      <ProgressBar
        progress={minutes > 0 ? billableMinutes / minutes : 0}
        accessibilityLabel="Billable share"
      />
    </Card>
  );
}
