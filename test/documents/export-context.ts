import type { Reader } from "@/database/database";
import { createStandInFiles } from "@dev/stand-ins/stand-in-files";
import { createStandInPrint } from "@dev/stand-ins/stand-in-print";

/** An `ExportContext` whose files, printer and progress callback a test can inspect. */
export function createExportContext(reader: Reader, signal = new AbortController().signal) {
  const files = createStandInFiles();
  return {
    reader,
    readImage: async () => undefined,
    files,
    print: createStandInPrint(files),
    control: { signal, onProgress: jest.fn() },
  };
}
