import fs from "node:fs";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";

import type { FilePath, FilesAdapter } from "@/adapters/files/files-adapter";

function readUri(uri: string): Buffer {
  return uri.startsWith("data:")
    ? Buffer.from(uri.split(",")[1], "base64")
    : fs.readFileSync(new URL(uri));
}

/** Real files under `sandboxDirectory`. `importFile` leaves its source in place. */
export function createNodeFiles(sandboxDirectory: string): FilesAdapter {
  const resolvePath = (path: FilePath) => join(sandboxDirectory, path);

  function prepareDestination(path: FilePath): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    hasFile: async (path) => fs.existsSync(resolvePath(path)),
    readBytes: async (path) => fs.readFileSync(resolvePath(path)),
    readBase64: async (path) => fs.readFileSync(resolvePath(path), "base64"),
    writeFile: async (path, content) => fs.writeFileSync(prepareDestination(path), content),
    appendToFile: async (path, content) => fs.appendFileSync(prepareDestination(path), content),
    moveFile: async (sourcePath, path) =>
      fs.renameSync(resolvePath(sourcePath), prepareDestination(path)),
    importFile: async (uri, path) => fs.writeFileSync(prepareDestination(path), readUri(uri)),
    deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
    deleteDirectory: async (path) => fs.rmSync(resolvePath(path), { force: true, recursive: true }),
    createFormData({ fieldName, path, mimeType }) {
      const formData = new FormData();
      formData.append(
        fieldName,
        new Blob([fs.readFileSync(resolvePath(path))], { type: mimeType }),
      );
      return formData;
    },
  };
}
