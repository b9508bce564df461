import { File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import { Platform } from "react-native";

import type { SharedFile } from "@/adapters/share/share-adapter";
import type { PrintableDocument } from "@/documents/kit/layout";
import { PAGE_POINTS } from "@/documents/kit/page-metrics";

import { addIosPagination } from "./ios-pagination";
import { PDF_MIME_TYPE, type PrintAdapter } from "./print-adapter";

async function createPdf({ fileName, markup }: PrintableDocument): Promise<SharedFile> {
  const { width, height, margin } = PAGE_POINTS;
  const { uri } = await Print.printToFileAsync({
    html: Platform.OS === "ios" ? addIosPagination(markup) : markup,
    width,
    height,
    // iOS only. Android reads the margins from the stylesheet's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android only. Its WebView otherwise applies the system's font scale to the document.
    textZoom: 100,
  });
  // Recipients see the name of the file on disk, which expo-print sets to a UUID.
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return { uri: namedFile.uri, mimeType: PDF_MIME_TYPE, fileName };
}

/** iOS rejects with this code when the user closes the preview without printing. */
function isPreviewDismissal(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

export const devicePrint: PrintAdapter = {
  createPdf,

  async previewPdf(document) {
    const { uri } = await createPdf(document);
    try {
      await Print.printAsync({ uri });
    } catch (error) {
      if (!isPreviewDismissal(error)) throw error;
    }
  },
};
