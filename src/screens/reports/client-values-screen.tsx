import { ClientValueRow } from "@/components/reports/client-value-row";
import { EmptyState } from "@/components/shared/empty-state";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { Text } from "@/components/shared/text";
import { formatMoney } from "@/domain/money";
import { useClientValues } from "@/hooks/reports/use-reports";

export function ClientValuesScreen() {
  const clientsQuery = useClientValues();
  return (
    <Screen title="Lifetime value" scrollable={false}>
      <PagedList
        grouped
        query={clientsQuery}
        renderItem={(client) => <ClientValueRow client={client} formatAmount={formatMoney} />}
        header={
          <Text variant="caption" color="muted">
            What each client has paid you, less refunds and sales tax.
          </Text>
        }
        empty={
          <EmptyState
            icon="people"
            title="No payments yet"
            message="Record a payment on an invoice to rank your clients."
          />
        }
      />
    </Screen>
  );
}
