import type { FilesAdapter } from "@/adapters/files/files-adapter";
import type { SharedFile } from "@/adapters/share/share-adapter";

export async function readExportedText(
  files: FilesAdapter,
  { fileName }: SharedFile,
): Promise<string> {
  return Buffer.from(await files.readBytes(`cache/exports/${fileName}`)).toString();
}
