import { InvoiceCard } from "@/components/billing/invoice-card";
import { EmptyState } from "@/components/shared/empty-state";
import { PagedList } from "@/components/shared/paged-list";
import { useInvoices } from "@/hooks/billing/use-invoices";
import { useToday } from "@/hooks/time/use-today";

interface ClientInvoiceListProps {
  clientId: string;
}

export function ClientInvoiceList({ clientId }: ClientInvoiceListProps) {
  const today = useToday();
  const invoicesQuery = useInvoices({ clientId });

  return (
    <PagedList
      query={invoicesQuery}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} today={today} showsClient={false} />}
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
