import { PDF_MIME_TYPE, type PrintAdapter } from "@/adapters/print/print-adapter";
import type { PrintableDocument } from "@/documents/kit/layout";

export interface StandInPrint extends PrintAdapter {
  createdDocuments: PrintableDocument[];
  previewedDocuments: PrintableDocument[];
  /** Makes every later call reject with `error`, until it is set to undefined. */
  setError(error: Error | undefined): void;
}

/** Does nothing outside a browser. */
function openInBrowserTab(markup: string): void {
  globalThis.open?.(URL.createObjectURL(new Blob([markup], { type: "text/html" })));
}

export function createStandInPrint(): StandInPrint {
  const createdDocuments: PrintableDocument[] = [];
  const previewedDocuments: PrintableDocument[] = [];
  let error: Error | undefined;

  return {
    createdDocuments,
    previewedDocuments,
    async createPdf(document) {
      if (error) throw error;
      createdDocuments.push(document);
      const { fileName } = document;
      return {
        uri: `file:///cache/${encodeURIComponent(fileName)}`,
        mimeType: PDF_MIME_TYPE,
        fileName,
      };
    },
    async previewPdf(document) {
      if (error) throw error;
      previewedDocuments.push(document);
      openInBrowserTab(document.markup);
    },
    setError(nextError) {
      error = nextError;
    },
  };
}
