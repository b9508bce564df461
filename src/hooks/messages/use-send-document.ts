import { useAdapters } from "@/adapters/adapters-context";
import type { SharedFile } from "@/adapters/share/share-adapter";
import type { Transaction } from "@/database/database";
import { logSentMessage } from "@/database/repositories/clients/messages";
import {
  formatHandoffSummary,
  type MessageRequest,
  type OutgoingMessage,
} from "@/domain/clients/messages";
import { useDatabase } from "@/hooks/database/database-provider";
import {
  type DocumentLoader,
  showDocumentError,
  usePrepareDocument,
} from "@/hooks/documents/use-prepare-document";
import { requestConfirmation } from "@/stores/dialog-store";
import { showToast } from "@/stores/toast-store";

import { useOpenComposer } from "./use-open-composer";

export interface SendDocumentOptions {
  message: MessageRequest;
  /** The PDF to attach. Omit it to send text alone. */
  loadDocument?: DocumentLoader;
  /**
   * Runs in the transaction that logs the message, typically to mark a draft as sent. When the
   * composer reports no outcome, the user is asked first.
   */
  onSent?: (tx: Transaction) => Promise<unknown>;
}

type SendOutcome = "logged" | "cancelled" | "unavailable";

function confirmSent(): Promise<boolean> {
  return requestConfirmation({
    title: "Did you send it?",
    message: "The other app doesn't tell Jackstand whether your message went out.",
    confirmLabel: "Mark as sent",
    cancelLabel: "Not yet",
  });
}

/** The returned function rejects only if writing the log fails. */
export function useSendDocument({
  message,
  loadDocument,
  onSent,
}: SendDocumentOptions): (outgoingMessage: OutgoingMessage) => Promise<SendOutcome> {
  const { print } = useAdapters();
  const database = useDatabase();
  const prepareDocument = usePrepareDocument();
  const openComposer = useOpenComposer();

  async function createAttachment(loader: DocumentLoader): Promise<SharedFile | undefined> {
    try {
      const document = await prepareDocument(loader);
      return document && (await print.createPdf(document));
    } catch (error) {
      showDocumentError(error);
      return undefined;
    }
  }

  return async (outgoingMessage) => {
    const attachment = loadDocument && (await createAttachment(loadDocument));
    if (loadDocument && !attachment) return "cancelled";

    const result = await openComposer(outgoingMessage, attachment);
    if (result === "cancelled" || result === "unavailable") return result;
    if (result === "unknown" && onSent && !(await confirmSent())) return "cancelled";

    const { data } = await database.write(async (tx) => {
      await onSent?.(tx);
      return logSentMessage(tx, message, outgoingMessage);
    });
    showToast({ message: formatHandoffSummary(data), tone: "success" });
    return "logged";
  };
}
