import { ClientValueRow } from "@/components/reports/client-value-row";
import { EmptyState } from "@/components/shared/empty-state";
import { HeaderHeading } from "@/components/shared/header-heading";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { formatMoney } from "@/domain/money";
import { useClientValues } from "@/hooks/reports/use-reports";

export function ClientValuesScreen() {
  const clientsQuery = useClientValues();
  return (
    <Screen
      title="Lifetime value"
      scrollable={false}
      headerContent={
        <HeaderHeading
          title="Your best clients"
          subtitle="What each has paid, less refunds and sales tax"
        />
      }
    >
      <PagedList
        grouped
        query={clientsQuery}
        renderItem={(client, index) => (
          <ClientValueRow client={client} rank={index + 1} formatAmount={formatMoney} />
        )}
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
