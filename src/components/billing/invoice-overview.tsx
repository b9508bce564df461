import { useNavigation } from "@react-navigation/native";

import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { DocumentNotes } from "@/components/documents/document-notes";
import { DocumentSections } from "@/components/documents/document-sections";
import { TotalsCard } from "@/components/documents/totals-card";
import { useBillingDocument } from "@/components/documents/use-billing-document";
import { UnbilledItemsSection } from "@/components/jobs/unbilled-items-section";
import { LineItemList } from "@/components/line-items/line-item-list";
import { OpenPaymentLinks } from "@/components/payment-links/open-payment-links";
import { PaymentLinkButton } from "@/components/payment-links/payment-link-button";
import { usePaymentLinkFlow } from "@/components/payment-links/use-payment-link-flow";
import { IconButton } from "@/components/shared/icon-button";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import { isOpenStatus } from "@/domain/billing/invoice-balance";
import { getInvoiceSendOptions } from "@/hooks/documents/billing-send-options";
import { useToday } from "@/hooks/time/use-today";
import { requestConfirmation } from "@/stores/dialog-store";

import { InvoiceBanners } from "./invoice-banners";
import { InvoiceDetailsSection } from "./invoice-details-section";
import { InvoiceFooter } from "./invoice-footer";
import { InvoiceHeader } from "./invoice-header";
import { InvoiceMenu } from "./invoice-menu";
import { InvoicePaymentSheets } from "./invoice-payment-sheets";
import { PaymentReminderButton } from "./payment-reminder-button";
import { PaymentsSection } from "./payments-section";
import { usePaymentEditor } from "./use-payment-editor";

interface InvoiceOverviewProps {
  invoice: InvoiceDetail;
}

function confirmIssuedEdit({ status }: InvoiceDetail): Promise<boolean> {
  return requestConfirmation({
    title: status === "paid" ? "Edit a paid invoice?" : "Edit a sent invoice?",
    message:
      "The client may already have a copy, so send it again afterward. A new total changes what they owe.",
    confirmLabel: "Edit anyway",
  });
}

export function InvoiceOverview({ invoice }: InvoiceOverviewProps) {
  const navigation = useNavigation();
  const today = useToday();
  const paymentEditor = usePaymentEditor(invoice.payments);
  const paymentLinkFlow = usePaymentLinkFlow(invoice);
  const { previewDocument, shareDocument, openSendSheet, sendSheet } = useBillingDocument(
    getInvoiceSendOptions(invoice),
  );
  const { id: invoiceId, status, data } = invoice;
  const isDraft = status === "draft";

  async function openEditor() {
    if (isDraft || (await confirmIssuedEdit(invoice)))
      navigation.navigate("InvoiceEditor", { invoiceId });
  }

  const actions = (
    <>
      {isDraft ? (
        <IconButton icon="edit" accessibilityLabel="Edit invoice" onPress={openEditor} />
      ) : (
        <IconButton icon="ios-share" accessibilityLabel="Send or share" onPress={openSendSheet} />
      )}
      <InvoiceMenu
        invoice={invoice}
        paymentEditor={paymentEditor}
        onEdit={openEditor}
        onExport={shareDocument}
      />
    </>
  );

  return (
    <Screen
      title={data.number ?? "Invoice"}
      actions={status !== "void" && actions}
      headerContent={<InvoiceHeader invoice={invoice} today={today} />}
      footer={
        <InvoiceFooter
          invoice={invoice}
          paymentLinkFlow={paymentLinkFlow}
          onEdit={openEditor}
          onSend={openSendSheet}
          onRecordPayment={paymentEditor.openNewPayment}
        />
      }
    >
      <ConflictBanner recordId={invoiceId} />
      <InvoiceBanners invoice={invoice} onRefund={paymentEditor.openNewRefund} />
      <OpenPaymentLinks invoice={invoice} onLinkPress={paymentLinkFlow.showLink} />
      {isDraft && data.jobId && <UnbilledItemsSection jobId={data.jobId} showsWarning />}
      <Section title="Line items" action={{ label: "Preview PDF", onPress: previewDocument }}>
        <LineItemList
          lineItems={data.lineItems}
          vehicles={data.vehicles}
          showsMargin={!paymentLinkFlow.isClientFacing}
        />
        <TotalsCard document={data} />
      </Section>
      <PaymentsSection invoice={invoice} today={today} editor={paymentEditor} />
      {isDraft && <PaymentLinkButton invoice={invoice} flow={paymentLinkFlow} />}
      {isOpenStatus(status) && <PaymentReminderButton invoice={invoice} />}
      <DocumentNotes notes={data.notes} />
      <InvoiceDetailsSection data={data} />
      <DocumentSections entity="invoice" record={invoice} locked={status === "void"} />

      <InvoicePaymentSheets invoice={invoice} editor={paymentEditor} />
      {sendSheet}
      {paymentLinkFlow.sheet}
    </Screen>
  );
}
