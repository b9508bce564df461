import { type ReactNode, useState } from "react";

import { SendDocumentSheet } from "@/components/messages/send-document-sheet";
import { MESSAGE_DEFINITIONS } from "@/domain/clients/message-templates";
import type { BillingSendOptions } from "@/hooks/documents/billing-send-options";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";
import { showToast } from "@/stores/toast-store";

interface BillingDocument {
  previewDocument: () => void;
  /** Opens the share sheet with the PDF. Unlike sending, it changes no status and is not logged. */
  shareDocument: () => void;
  /** Refuses an unnumbered document with a toast. */
  openSendSheet: () => void;
  /** Render it once in the calling screen. */
  sendSheet: ReactNode;
}

export function useBillingDocument(options: BillingSendOptions): BillingDocument {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { previewDocument, shareDocument } = useDocumentActions(options.loadDocument);
  const { kind, values } = options.message;
  const documentName = MESSAGE_DEFINITIONS[kind].label.toLowerCase();

  function openSendSheet() {
    if (values.number) {
      setIsSheetOpen(true);
    } else {
      const message = `This ${documentName} needs a number first. Connect to get more numbers.`;
      showToast({ message, tone: "danger" });
    }
  }

  const sendSheet = isSheetOpen && (
    <SendDocumentSheet
      {...options}
      title={`Send ${documentName}`}
      onClose={() => setIsSheetOpen(false)}
    />
  );
  return { previewDocument, shareDocument, openSendSheet, sendSheet };
}
