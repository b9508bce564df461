import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SharePdfButton } from "@/components/documents/share-pdf-button";
import { BasisControl } from "@/components/reports/basis-control";
import { PeriodFigure } from "@/components/reports/period-figure";
import { Button } from "@/components/shared/button";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { type Stat, StatRow } from "@/components/shared/stat-row";
import { AccountantSheet } from "@/components/tax/accountant-sheet";
import { ProfitAndLossStatement } from "@/components/tax/profit-and-loss-statement";
import { getYear, getYearRange } from "@/domain/dates";
import { formatWholeDollars } from "@/domain/money";
import { formatNetLabel, type ProfitAndLoss } from "@/domain/reports/profit-and-loss";
import type { RevenueBasis } from "@/domain/reports/revenue";
import { loadTaxSummaryDocument } from "@/export/report-documents";
import { useTaxDate } from "@/hooks/tax/use-tax-date";
import { useProfitAndLoss } from "@/hooks/tax/use-tax-reports";
import { useToday } from "@/hooks/time/use-today";
import { spacing } from "@/theme/metrics";
import { formatFigure, joinDetails } from "@/utils/text";

function listTotals(statement: ProfitAndLoss | undefined): Stat[] {
  return [
    { label: "Income", section: statement?.income },
    { label: "Cost of goods", section: statement?.costOfGoods },
    { label: "Expenses", section: statement?.expenses },
  ].map(({ label, section }) => ({
    label,
    value: formatFigure(section?.totalCents, formatWholeDollars),
  }));
}

export function ProfitAndLossScreen() {
  const today = useToday();
  const [basis, setBasis] = useState<RevenueBasis>("payment");
  const [date, setDate] = useTaxDate(today);
  const year = getYear(date);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const taxYear = { year, basis };
  const statementQuery = useProfitAndLoss(taxYear);
  const netProfitCents = statementQuery.data?.netProfitCents;

  return (
    <Screen
      title="Profit and loss"
      actions={
        <SharePdfButton loadDocument={(reader) => loadTaxSummaryDocument(reader, taxYear)} />
      }
      headerContent={
        <View style={styles.figure}>
          <PeriodFigure
            label={joinDetails([formatNetLabel(netProfitCents ?? 0), String(year)])}
            amountCents={netProfitCents}
            period="year"
            range={getYearRange(year)}
            today={today}
            onChange={setDate}
          />
          <StatRow stats={listTotals(statementQuery.data)} />
        </View>
      }
      footer={
        <Button label="Send to accountant" icon="send" onPress={() => setIsSheetOpen(true)} />
      }
    >
      <QueryView query={statementQuery}>
        {(statement) => <ProfitAndLossStatement {...taxYear} statement={statement} />}
      </QueryView>
      <BasisControl value={basis} onChange={setBasis} />
      {isSheetOpen && <AccountantSheet {...taxYear} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the arrows' touch targets inside the header's scroll view.
  figure: { gap: spacing.sm, paddingTop: spacing.sm },
});
