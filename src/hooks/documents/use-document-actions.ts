import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import type { PrintableDocument } from "@/documents/kit/layout";
import { shareFileOrThrow } from "@/hooks/device/use-share-file";

import { type DocumentLoader, showDocumentError, usePrepareDocument } from "./use-prepare-document";

interface DocumentActions {
  previewDocument: () => void;
  /** Opens the share sheet without logging. `SendDocumentSheet` is for sending to a client. */
  shareDocument: () => void;
  isPreparing: boolean;
}

type DocumentAction = (document: PrintableDocument) => Promise<void>;

/** Both actions show a toast on failure, and are ignored while one is running. */
export function useDocumentActions(loadDocument: DocumentLoader): DocumentActions {
  const { print, share } = useAdapters();
  const prepareDocument = usePrepareDocument();
  const { mutate, isPending } = useMutation({
    mutationFn: async (action: DocumentAction) => {
      const document = await prepareDocument(loadDocument);
      if (document) await action(document);
    },
    onError: showDocumentError,
  });

  function runAction(action: DocumentAction): void {
    if (!isPending) mutate(action);
  }

  async function sharePdf(document: PrintableDocument): Promise<void> {
    await shareFileOrThrow(share, await print.createPdf(document));
  }

  return {
    previewDocument: () => runAction(print.previewPdf),
    shareDocument: () => runAction(sharePdf),
    isPreparing: isPending,
  };
}
