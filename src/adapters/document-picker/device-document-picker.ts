import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPickerAdapter } from "./document-picker-adapter";

export const deviceDocumentPicker: DocumentPickerAdapter = {
  async pickDocument() {
    // File providers give CSV files many different MIME types, so a filter would disable some.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets) return undefined;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return { fileName: name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
