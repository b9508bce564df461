import { useState } from "react";

import { InvoiceDetailsSection } from "@/components/billing/invoice-details-section";
import { InvoiceFooter } from "@/components/billing/invoice-footer";
import { InvoiceHeader } from "@/components/billing/invoice-header";
import { InvoiceMenu } from "@/components/billing/invoice-menu";
import { PaymentSheet } from "@/components/billing/payment-sheet";
import { PaymentsSection } from "@/components/billing/payments-section";
import { UnnumberedInvoicesBanner } from "@/components/billing/unnumbered-invoices-banner";
import { LineItemList } from "@/components/line-items/line-item-list";
import { TotalsCard } from "@/components/line-items/totals-card";
import { Card } from "@/components/shared/card";
import { IconButton } from "@/components/shared/icon-button";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import type { Payment } from "@/domain/entities";
import { useInvoice } from "@/hooks/billing/use-invoices";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";

export function InvoiceDetailScreen({ navigation, route }: RootScreenProps<"InvoiceDetail">) {
  const { invoiceId } = route.params;
  const today = useToday();
  const invoiceQuery = useInvoice(invoiceId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [paymentSheet, setPaymentSheet] = useState<{ payment?: Payment }>();

  function openEditor() {
    navigation.navigate("InvoiceEditor", { invoiceId });
  }

  function openNewPayment() {
    setPaymentSheet({});
  }

  return (
    <QueryView query={invoiceQuery} screenTitle="Invoice" notFoundTitle="Invoice not found">
      {(invoice) => (
        <Screen
          title={invoice.data.number ?? "Invoice"}
          actions={
            invoice.status !== "void" && (
              <>
                <IconButton icon="edit" accessibilityLabel="Edit invoice" onPress={openEditor} />
                <IconButton
                  icon="more-vert"
                  accessibilityLabel="More actions"
                  onPress={() => setIsMenuOpen(true)}
                />
              </>
            )
          }
          headerContent={<InvoiceHeader invoice={invoice} today={today} />}
          footer={
            invoice.status !== "paid" && (
              <InvoiceFooter
                invoice={invoice}
                onEdit={openEditor}
                onRecordPayment={openNewPayment}
              />
            )
          }
        >
          {!invoice.data.number && (
            <UnnumberedInvoicesBanner summary="This invoice has no number yet." />
          )}
          <Section title="Line items">
            <LineItemList lineItems={invoice.data.lineItems} showsMargin />
            <TotalsCard document={invoice.data} />
          </Section>
          {invoice.payments.length > 0 && (
            <PaymentsSection
              invoice={invoice}
              today={today}
              onPaymentPress={(payment) => setPaymentSheet({ payment })}
            />
          )}
          {invoice.data.notes ? (
            <Section title="Notes">
              <Card>
                <Text>{invoice.data.notes}</Text>
              </Card>
            </Section>
          ) : null}
          <InvoiceDetailsSection data={invoice.data} />

          <InvoiceMenu
            invoice={invoice}
            visible={isMenuOpen}
            onRecordPayment={openNewPayment}
            onClose={() => setIsMenuOpen(false)}
          />
          {paymentSheet && (
            <PaymentSheet
              invoice={invoice}
              payment={paymentSheet.payment}
              today={today}
              onClose={() => setPaymentSheet(undefined)}
            />
          )}
        </Screen>
      )}
    </QueryView>
  );
}
