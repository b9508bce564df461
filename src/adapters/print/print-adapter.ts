import type { SharedFile } from "@/adapters/share/share-adapter";
import type { PrintableDocument } from "@/documents/kit/layout";

export const PDF_MIME_TYPE = "application/pdf";

export interface PrintAdapter {
  /** Writes the PDF to the cache directory under `document.fileName`. */
  createPdf(document: PrintableDocument): Promise<SharedFile>;
  /** Opens the system's print preview. Closing it without printing is not an error. */
  previewPdf(document: PrintableDocument): Promise<void>;
}
