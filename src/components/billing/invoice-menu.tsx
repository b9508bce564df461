import { useNavigation } from "@react-navigation/native";

import { ActionSheet, type SheetAction } from "@/components/shared/action-sheet";
import type { InvoiceDetail } from "@/database/repositories/invoice-details";
import {
  useDeleteDraftInvoice,
  useRevertInvoiceToDraft,
  useVoidInvoice,
} from "@/hooks/billing/use-invoice-mutations";

interface InvoiceMenuProps {
  invoice: InvoiceDetail;
  visible: boolean;
  onRecordPayment: () => void;
  onClose: () => void;
}

export function InvoiceMenu({ invoice, visible, onRecordPayment, onClose }: InvoiceMenuProps) {
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraftInvoice();
  const voidInvoice = useVoidInvoice();
  const revertToDraft = useRevertInvoiceToDraft();
  const isDraft = invoice.status === "draft";

  const revertAction: SheetAction = {
    label: "Move back to draft",
    icon: "undo",
    onPress: () => revertToDraft.mutate(invoice.id),
  };
  const deleteAction: SheetAction = {
    label: "Delete draft",
    icon: "delete",
    destructive: true,
    onPress: () => {
      deleteDraft.mutate(invoice.id);
      navigation.goBack();
    },
  };
  const voidAction: SheetAction = {
    label: "Void invoice",
    description:
      invoice.paidCents === 0
        ? "It keeps its number and is no longer owed"
        : "Delete its payments first",
    icon: "block",
    destructive: true,
    onPress: () => voidInvoice.mutate(invoice.id),
  };

  return (
    <ActionSheet
      title={invoice.data.number ?? "Invoice"}
      visible={visible}
      onClose={onClose}
      actions={[
        { label: "Record payment", icon: "payments", onPress: onRecordPayment },
        ...(!isDraft && invoice.payments.length === 0 ? [revertAction] : []),
        isDraft ? deleteAction : voidAction,
      ]}
    />
  );
}
