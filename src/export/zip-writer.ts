import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

import type { FilePath, FilesAdapter } from "@/adapters/files/files-adapter";

export const ZIP_MIME_TYPE = "application/zip";

type TextSource = (appendText: (text: string) => Promise<void>) => Promise<void>;

/** Await each call before making the next. */
export interface ZipWriter {
  /** Compresses the text that `writeText` appends. */
  addText(entryName: string, writeText: TextSource): Promise<void>;
  /** Stores a file that is already compressed, such as a photo or a PDF. */
  addFile(entryName: string, sourcePath: FilePath): Promise<void>;
  close(): Promise<void>;
}

/** Streams a ZIP archive to `path`, which must not exist. Memory holds one chunk at a time. */
export function createZipWriter(files: FilesAdapter, path: FilePath): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await files.appendToFile(path, chunk);
  }

  return {
    async addText(entryName, writeText) {
      const entry = new ZipDeflate(entryName);
      zip.add(entry);
      await writeText((text) => {
        entry.push(strToU8(text));
        return flushChunks();
      });
      entry.push(new Uint8Array(), true);
      await flushChunks();
    },
    async addFile(entryName, sourcePath) {
      const entry = new ZipPassThrough(entryName);
      zip.add(entry);
      entry.push(await files.readBytes(sourcePath), true);
      await flushChunks();
    },
    close() {
      zip.end();
      return flushChunks();
    },
  };
}
