import type { InvoiceView } from "@/components/billing/invoice-list-views";
import type { InvoiceSource } from "@/database/repositories/billing/invoice-editor-data";
import type { DocumentKind } from "@/domain/billing/documents";
import { Stack } from "@/navigation/stack";
import { ClientPaymentScreen } from "@/screens/billing/client-payment-screen";
import { InvoiceDetailScreen } from "@/screens/billing/invoice-detail-screen";
import { InvoiceEditorScreen } from "@/screens/billing/invoice-editor-screen";
import { StatementScreen } from "@/screens/billing/statement-screen";

export type BillingTabParams = { kind?: DocumentKind; invoiceView?: InvoiceView };

export type BillingParamList = {
  InvoiceDetail: { invoiceId: string };
  InvoiceEditor: InvoiceSource;
  Statement: { clientId: string };
  ClientPayment: { clientId: string };
};

export const billingRoutes = (
  <Stack.Group>
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
    <Stack.Screen
      name="InvoiceEditor"
      component={InvoiceEditorScreen}
      options={{ animation: "slide_from_bottom" }}
    />
    <Stack.Screen name="Statement" component={StatementScreen} />
    <Stack.Screen
      name="ClientPayment"
      component={ClientPaymentScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
