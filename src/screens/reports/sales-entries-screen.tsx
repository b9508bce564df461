import { SalesEntryRow } from "@/components/reports/sales-entry-row";
import { EmptyState } from "@/components/shared/empty-state";
import { HeaderFigure } from "@/components/shared/header-figure";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { formatDateRange } from "@/domain/date-format";
import { formatMoney } from "@/domain/money";
import { REVENUE_BASIS_LABELS } from "@/domain/reports/revenue";
import { useSalesEntries, useSalesEntryTotal } from "@/hooks/reports/use-reports";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";
import { formatCount, formatFigure } from "@/utils/text";

export function SalesEntriesScreen({ route }: RootScreenProps<"SalesEntries">) {
  const { title, filter } = route.params;
  const today = useToday();
  const entriesQuery = useSalesEntries(filter);
  const { data: total } = useSalesEntryTotal(filter);
  const basisLabel = REVENUE_BASIS_LABELS[filter.basis].toLowerCase();

  return (
    <Screen
      title={title}
      scrollable={false}
      headerContent={
        <HeaderFigure
          label={formatDateRange(filter.range)}
          value={formatFigure(total?.amountCents, formatMoney)}
          caption={`${total ? formatCount(total.entryCount, "record") : "Records"}, by ${basisLabel}`}
        />
      }
    >
      <PagedList
        grouped
        query={entriesQuery}
        keyExtractor={({ invoiceId, paymentId }) => `${invoiceId}/${paymentId}`}
        renderItem={(entry) => <SalesEntryRow entry={entry} today={today} />}
        empty={
          <EmptyState
            icon="receipt-long"
            title="Nothing in this period"
            message="Go back and choose another period."
          />
        }
      />
    </Screen>
  );
}
