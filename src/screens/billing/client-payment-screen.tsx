import { SplitPaymentForm } from "@/components/billing/split-payment-form";
import { QueryView } from "@/components/shared/query-view";
import { isOpenStatus } from "@/domain/billing/invoice-balance";
import type { SplitPaymentInput } from "@/domain/payments/payments";
import { useStatement } from "@/hooks/billing/use-invoices";
import { useRecordSplitPayment } from "@/hooks/billing/use-payments";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";

export function ClientPaymentScreen({ navigation, route }: RootScreenProps<"ClientPayment">) {
  const today = useToday();
  const statementQuery = useStatement(route.params.clientId, today);
  const recordPayment = useRecordSplitPayment();

  async function submitPayment(input: SplitPaymentInput) {
    await recordPayment.mutateAsync(input);
    navigation.goBack();
  }

  return (
    <QueryView query={statementQuery} screenTitle="Record payment" notFoundTitle="Client not found">
      {({ client, invoices }) => (
        <SplitPaymentForm
          clientName={client.data.name}
          openInvoices={invoices.filter(({ status }) => isOpenStatus(status))}
          today={today}
          onSubmit={submitPayment}
        />
      )}
    </QueryView>
  );
}
