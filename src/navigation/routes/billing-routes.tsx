import type { InvoiceSource } from "@/database/repositories/invoice-editor-data";
import { Stack } from "@/navigation/stack";
import { InvoiceDetailScreen } from "@/screens/billing/invoice-detail-screen";
import { InvoiceEditorScreen } from "@/screens/billing/invoice-editor-screen";

export type BillingParamList = {
  InvoiceDetail: { invoiceId: string };
  InvoiceEditor: InvoiceSource;
};

export const billingRoutes = (
  <Stack.Group>
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
    <Stack.Screen
      name="InvoiceEditor"
      component={InvoiceEditorScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
