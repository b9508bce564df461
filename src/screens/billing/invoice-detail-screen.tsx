import { InvoiceOverview } from "@/components/billing/invoice-overview";
import { QueryView } from "@/components/shared/query-view";
import { useInvoice } from "@/hooks/billing/use-invoices";
import type { RootScreenProps } from "@/navigation/types";

export function InvoiceDetailScreen({ route }: RootScreenProps<"InvoiceDetail">) {
  const invoiceQuery = useInvoice(route.params.invoiceId);

  return (
    <QueryView query={invoiceQuery} screenTitle="Invoice" notFoundTitle="Invoice not found">
      {(invoice) => <InvoiceOverview invoice={invoice} />}
    </QueryView>
  );
}
