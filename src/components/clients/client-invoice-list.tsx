import { useNavigation } from "@react-navigation/native";

import { InvoiceCard } from "@/components/billing/invoice-card";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { EmptyState } from "@/components/shared/empty-state";
import { PagedList } from "@/components/shared/paged-list";
import { useClientBalance, useInvoices } from "@/hooks/billing/use-invoices";
import { useToday } from "@/hooks/time/use-today";

interface ClientInvoiceListProps {
  clientId: string;
}

export function ClientInvoiceList({ clientId }: ClientInvoiceListProps) {
  const navigation = useNavigation();
  const today = useToday();
  const invoicesQuery = useInvoices({ clientId });
  const { data: balanceCents = 0 } = useClientBalance(clientId);
  const hasInvoices = Boolean(invoicesQuery.data?.length);

  return (
    <PagedList
      query={invoicesQuery}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} today={today} showsClient={false} />}
      header={
        hasInvoices && (
          <ButtonRow>
            <Button
              label="Statement"
              icon="description"
              variant="tinted"
              size="small"
              onPress={() => navigation.navigate("Statement", { clientId })}
            />
            {balanceCents > 0 && (
              <Button
                label="Record payment"
                icon="payments"
                variant="tinted"
                size="small"
                onPress={() => navigation.navigate("ClientPayment", { clientId })}
              />
            )}
          </ButtonRow>
        )
      }
      empty={
        <EmptyState
          icon="receipt-long"
          title="No invoices yet"
          message="Finish a job, or tap New invoice to bill this client."
        />
      }
    />
  );
}
