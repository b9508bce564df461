import type { Reader } from "@/database/database";
import { embedImages } from "@/documents/kit/images";
import type { PrintableDocument } from "@/documents/kit/layout";
import { RuleError } from "@/domain/rule-error";
import { useDatabase } from "@/hooks/database/database-provider";
import { useMediaContext } from "@/hooks/media/use-media-context";
import { requestConfirmation } from "@/stores/dialog-store";
import { showToast } from "@/stores/toast-store";
import { readMediaDataUri } from "@/sync/media/media-store";
import { formatCount } from "@/utils/text";

/** Reads a document's data and renders it. A `RuleError` that it throws is shown to the user. */
export type DocumentLoader = (reader: Reader) => PrintableDocument | Promise<PrintableDocument>;

/** Resolves to undefined when an image is missing and the user declines to continue without it. */
type PrepareDocument = (loadDocument: DocumentLoader) => Promise<PrintableDocument | undefined>;

export function showDocumentError(error: unknown): void {
  const message =
    error instanceof RuleError
      ? error.message
      : "Couldn't make the PDF. Check that your phone has free storage, then try again.";
  showToast({ message, tone: "danger" });
}

function confirmMissingImages(missingImageCount: number): Promise<boolean> {
  return requestConfirmation({
    title: `Leave out ${formatCount(missingImageCount, "image")}?`,
    message:
      "A logo or photo added on another phone hasn't reached this one yet. Connect both phones to include it.",
    confirmLabel: "Continue",
  });
}

export function usePrepareDocument(): PrepareDocument {
  const { reader } = useDatabase();
  const mediaContext = useMediaContext();

  return async (loadDocument) => {
    const document = await loadDocument(reader);
    const { markup, missingImageCount } = await embedImages(document.markup, (mediaId) =>
      readMediaDataUri(mediaContext, mediaId),
    );
    if (missingImageCount > 0 && !(await confirmMissingImages(missingImageCount))) return undefined;
    return { ...document, markup };
  };
}
