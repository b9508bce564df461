import { useNavigation } from "@react-navigation/native";

import type { SheetAction } from "@/components/shared/action-sheet";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import type { QuoteStatus } from "@/domain/quotes/quotes";
import { useRecord } from "@/hooks/database/use-record";
import {
  useCancelQuote,
  useConvertQuoteToInvoice,
  useConvertQuoteToJob,
  useDeclineQuote,
  useDeleteQuote,
  useMarkQuoteSent,
  useReinstateQuote,
  useRemoveRecordedApproval,
  useReopenQuote,
} from "@/hooks/quotes/use-quote-mutations";
import { requestConfirmation } from "@/stores/dialog-store";

import type { QuoteActionName } from "./quote-action-layout";

interface QuoteActionHandlers {
  onSend: () => void;
  onExtend: () => void;
  onRecordApproval: () => void;
  onCaptureSignature: () => void;
}

/** Every action on a quote. `getQuoteActionLayout` selects those that apply to its status. */
export function useQuoteActions(
  quote: QuoteDetail,
  status: QuoteStatus,
  { onSend, onExtend, onRecordApproval, onCaptureSignature }: QuoteActionHandlers,
): Record<QuoteActionName, SheetAction> {
  const { navigate, goBack } = useNavigation();
  const quoteId = quote.id;
  const { data: job } = useRecord("job", quote.data.jobId);
  const markSent = useMarkQuoteSent();
  const declineQuote = useDeclineQuote();
  const reopenQuote = useReopenQuote();
  const cancelQuote = useCancelQuote();
  const reinstateQuote = useReinstateQuote();
  const deleteQuote = useDeleteQuote();
  const removeApproval = useRemoveRecordedApproval();
  const convertToJob = useConvertQuoteToJob(({ id }) => navigate("JobDetail", { jobId: id }));
  const convertToInvoice = useConvertQuoteToInvoice(({ id }) =>
    navigate("InvoiceDetail", { invoiceId: id }),
  );

  async function offerExtension() {
    const isConfirmed = await requestConfirmation({
      title: "This quote has expired",
      message: "Extend the date before the client signs it.",
      confirmLabel: "Extend date",
    });
    if (isConfirmed) onExtend();
  }

  async function confirmUnapprovedInvoice() {
    const isConfirmed = await requestConfirmation({
      title: "Invoice without an approval?",
      message: "The client hasn't signed or approved this quote.",
      confirmLabel: "Invoice anyway",
    });
    if (isConfirmed) convertToInvoice.mutate(quoteId);
  }

  async function confirmApprovalRemoval() {
    const isConfirmed = await requestConfirmation({
      title: "Remove this approval?",
      message: "The quote is unlocked, and the client will need to approve it again.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (isConfirmed) removeApproval.mutate(quoteId);
  }

  function openCopy() {
    navigate("QuoteEditor", { copiedQuoteId: quoteId });
  }

  function openEditor() {
    navigate("QuoteEditor", { quoteId });
  }

  return {
    edit: { label: "Edit quote", icon: "edit", onPress: openEditor },
    addLines: { label: "Add line items", icon: "add", onPress: openEditor },
    send: { label: "Send quote", icon: "ios-share", onPress: onSend },
    markSent: { label: "Mark as sent", icon: "done", onPress: () => markSent.mutate(quoteId) },
    extend: { label: "Extend date", icon: "event", onPress: onExtend },
    captureSignature: {
      label: "Capture signature",
      icon: "draw",
      onPress: status === "expired" ? offerExtension : onCaptureSignature,
    },
    recordApproval: {
      label: "Record approval",
      description: "Given by phone, text or e-mail",
      icon: "how-to-reg",
      onPress: onRecordApproval,
    },
    removeApproval: {
      label: "Remove approval",
      description: "If you recorded it by mistake",
      icon: "lock-open",
      destructive: true,
      onPress: confirmApprovalRemoval,
    },
    openOrCreateJob:
      job && !job.deletedAt
        ? {
            label: "Open job",
            icon: "build",
            onPress: () => navigate("JobDetail", { jobId: job.id }),
          }
        : { label: "Convert to job", icon: "build", onPress: () => convertToJob.mutate(quoteId) },
    convertToInvoice: {
      label: "Convert to invoice",
      icon: "receipt-long",
      onPress: quote.approval ? () => convertToInvoice.mutate(quoteId) : confirmUnapprovedInvoice,
    },
    openInvoice: {
      label: "Open invoice",
      icon: "receipt-long",
      onPress: () => navigate("InvoiceDetail", { invoiceId: quote.invoiceIds[0] }),
    },
    addSupplement: {
      label: "Quote extra work",
      icon: "playlist-add",
      onPress: () => navigate("QuoteEditor", { parentQuoteId: quoteId }),
    },
    copy: { label: "Make a copy", icon: "content-copy", onPress: openCopy },
    quoteAgain: { label: "Quote again", icon: "replay", onPress: openCopy },
    decline: {
      label: "Mark as declined",
      description: "The work stays on the vehicle for next time",
      icon: "thumb-down",
      onPress: () => declineQuote.mutate(quoteId),
    },
    reopen: { label: "Reopen quote", icon: "undo", onPress: () => reopenQuote.mutate(quoteId) },
    cancel: {
      label: "Cancel quote",
      description: "If the client called the work off",
      icon: "event-busy",
      destructive: true,
      onPress: () => cancelQuote.mutate(quoteId),
    },
    reinstate: {
      label: "Reopen quote",
      icon: "undo",
      onPress: () => reinstateQuote.mutate(quoteId),
    },
    delete: {
      label: "Delete quote",
      icon: "delete",
      destructive: true,
      onPress: () => deleteQuote.mutate(quoteId, { onSuccess: () => goBack() }),
    },
  };
}
