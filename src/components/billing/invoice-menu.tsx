import { useNavigation } from "@react-navigation/native";

import type { SheetAction } from "@/components/shared/action-sheet";
import { MenuButton } from "@/components/shared/menu-button";
import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import { getDirectPayments, sumPayments } from "@/domain/payments/payments";
import {
  useDeleteDraftInvoice,
  useMarkInvoiceSent,
  useRenumberInvoice,
  useRevertInvoiceToDraft,
  useVoidInvoice,
} from "@/hooks/billing/use-invoice-mutations";
import { useInvoiceDuplicates } from "@/hooks/billing/use-invoices";

import type { PaymentEditor } from "./use-payment-editor";

interface InvoiceMenuProps {
  invoice: InvoiceDetail;
  paymentEditor: PaymentEditor;
  onEdit: () => void;
  onExport: () => void;
}

function describeVoid({ payments, paidCents }: InvoiceDetail): string {
  if (sumPayments(getDirectPayments(payments)) !== 0) return "Refund or delete its payments first";
  return paidCents > 0
    ? "The deposit stays with the quote"
    : "It keeps its number and is no longer owed";
}

export function InvoiceMenu({ invoice, paymentEditor, onEdit, onExport }: InvoiceMenuProps) {
  const navigation = useNavigation();
  const markSent = useMarkInvoiceSent();
  const deleteDraft = useDeleteDraftInvoice();
  const voidInvoice = useVoidInvoice();
  const revertToDraft = useRevertInvoiceToDraft();
  const renumberInvoice = useRenumberInvoice();
  const { data: duplicates = [] } = useInvoiceDuplicates();
  const { id, status, paidCents, payments, data } = invoice;
  const isDraft = status === "draft";
  const canRevert = !isDraft && getDirectPayments(payments).length === 0;
  const hasDuplicateNumber = duplicates.some(
    ({ invoiceId, reason }) => invoiceId === id && reason === "number",
  );

  const actions: (SheetAction | false)[] = [
    isDraft && {
      label: "Mark as sent",
      description: "If you handed it over yourself",
      icon: "done",
      onPress: () => markSent.mutate(id),
    },
    !isDraft && { label: "Edit invoice", icon: "edit", onPress: onEdit },
    { label: "Export PDF", icon: "picture-as-pdf", onPress: onExport },
    status === "paid" && {
      label: "Record payment",
      icon: "payments",
      onPress: paymentEditor.openNewPayment,
    },
    paidCents > 0 && { label: "Record refund", icon: "undo", onPress: paymentEditor.openNewRefund },
    hasDuplicateNumber && {
      label: "Give it a new number",
      icon: "tag",
      onPress: () => renumberInvoice.mutate(id),
    },
    canRevert && {
      label: "Move back to draft",
      icon: "edit-note",
      onPress: () => revertToDraft.mutate(id),
    },
    isDraft && {
      label: "Delete draft",
      icon: "delete",
      destructive: true,
      onPress: () => deleteDraft.mutate(id, { onSuccess: () => navigation.goBack() }),
    },
    !isDraft && {
      label: "Void invoice",
      description: describeVoid(invoice),
      icon: "block",
      destructive: true,
      onPress: () => voidInvoice.mutate(id),
    },
  ];

  return <MenuButton title={data.number ?? "Invoice"} actions={actions} />;
}
