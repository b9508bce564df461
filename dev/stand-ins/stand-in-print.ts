import type { FilePath, FilesAdapter } from "@/adapters/files/files-adapter";
import { PDF_MIME_TYPE, type PrintAdapter } from "@/adapters/print/print-adapter";
import type { PrintableDocument } from "@/documents/kit/layout";

interface StandInPrint extends PrintAdapter {
  createdDocuments: PrintableDocument[];
  previewedDocuments: PrintableDocument[];
  /** Makes every later call reject with `error`, until it is set to undefined. */
  setError(error: Error | undefined): void;
}

/** Does nothing outside a browser. */
function openInBrowserTab(markup: string): void {
  globalThis.open?.(URL.createObjectURL(new Blob([markup], { type: "text/html" })));
}

/** In place of a PDF, `createPdf` writes the document's HTML to `files`. */
export function createStandInPrint(files: FilesAdapter): StandInPrint {
  const createdDocuments: PrintableDocument[] = [];
  const previewedDocuments: PrintableDocument[] = [];
  let error: Error | undefined;

  return {
    createdDocuments,
    previewedDocuments,
    async createPdf(document) {
      if (error) throw error;
      createdDocuments.push(document);
      const { fileName, markup } = document;
      const path: FilePath = `cache/${fileName}`;
      await files.writeFile(path, markup);
      return { uri: files.getUri(path), mimeType: PDF_MIME_TYPE, fileName };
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
