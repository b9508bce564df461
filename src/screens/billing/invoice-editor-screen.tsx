import { InvoiceForm } from "@/components/billing/invoice-form";
import { QueryView } from "@/components/shared/query-view";
import type { InvoiceInput } from "@/domain/billing/invoices";
import { useSaveInvoice } from "@/hooks/billing/use-invoice-mutations";
import { useInvoiceEditorData } from "@/hooks/billing/use-invoices";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast-store";

export function InvoiceEditorScreen({ navigation, route }: RootScreenProps<"InvoiceEditor">) {
  const { invoiceId } = route.params;
  const today = useToday();
  const editorDataQuery = useInvoiceEditorData(route.params, today);
  const saveInvoice = useSaveInvoice(invoiceId);

  async function submitInvoice(input: InvoiceInput) {
    const invoice = await saveInvoice.mutateAsync(input);
    showToast({ message: "Invoice saved", tone: "success" });
    if (invoiceId) {
      navigation.goBack();
    } else {
      navigation.replace("InvoiceDetail", { invoiceId: invoice.id });
    }
  }

  return (
    <QueryView query={editorDataQuery} screenTitle="Invoice" notFoundTitle="Invoice not found">
      {(editorData) => <InvoiceForm {...editorData} onSubmit={submitInvoice} />}
    </QueryView>
  );
}
