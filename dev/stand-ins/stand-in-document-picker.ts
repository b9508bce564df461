import type { DocumentPickerAdapter } from "@/adapters/document-picker/document-picker-adapter";
import { DEMO_CLIENTS_CSV } from "@dev/demo/spreadsheets";

interface StandInDocument {
  fileName: string;
  text: string;
}

interface StandInDocumentPicker extends DocumentPickerAdapter {
  /** Undefined makes the picker report a cancellation. */
  setDocument(document: StandInDocument | undefined): void;
}

export function createStandInDocumentPicker(): StandInDocumentPicker {
  let document: StandInDocument | undefined = { fileName: "Customers.csv", text: DEMO_CLIENTS_CSV };
  return {
    async pickDocument() {
      if (!document) return undefined;
      const bytes = new TextEncoder().encode(document.text);
      return { fileName: document.fileName, byteCount: bytes.length, readBytes: async () => bytes };
    },
    setDocument(nextDocument) {
      document = nextDocument;
    },
  };
}
