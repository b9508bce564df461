import type { FileContent, FilesAdapter } from "@/adapters/files/files-adapter";

import { decodeBase64, encodeBase64 } from "./base64";

export interface StandInFiles extends FilesAdapter {
  listPaths(): string[];
  /** Makes every write fail, as a phone without free storage does. */
  setStorageFull(isFull: boolean): void;
}

const SANDBOX_URI = "file:///sandbox/";

function encodeContent(content: FileContent): Uint8Array {
  return typeof content === "string" ? new TextEncoder().encode(content) : content;
}

/** Keeps files in memory. `importFile` also accepts a base64 data URI from another stand-in. */
export function createStandInFiles(): StandInFiles {
  const contentByPath = new Map<string, Uint8Array<ArrayBuffer>>();
  let isStorageFull = false;

  function getContent(path: string): Uint8Array<ArrayBuffer> {
    const content = contentByPath.get(path);
    if (!content) {
      throw new Error(`No file exists at path ${path}`);
    }
    return content;
  }

  function setContent(path: string, bytes: Iterable<number>): void {
    if (isStorageFull) {
      throw new Error(`No space left on device to write ${path}`);
    }
    contentByPath.set(path, Uint8Array.from(bytes));
  }

  async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    setContent(destinationPath, getContent(sourcePath));
    contentByPath.delete(sourcePath);
  }

  // An image view cannot load a file that exists only in memory, so a picture gets a data URI.
  function getUri(path: string): string {
    return path.endsWith(".png") && contentByPath.has(path)
      ? `data:image/png;base64,${encodeBase64(getContent(path))}`
      : SANDBOX_URI + path;
  }

  const listPaths = () => [...contentByPath.keys()];

  return {
    getUri,
    hasFile: async (path) => contentByPath.has(path),
    readBytes: async (path) => getContent(path),
    readBase64: async (path) => encodeBase64(getContent(path)),
    writeFile: async (path, content) => setContent(path, encodeContent(content)),
    appendToFile: async (path, content) =>
      setContent(path, [...(contentByPath.get(path) ?? []), ...encodeContent(content)]),
    moveFile,
    importFile: async (sourceUri, destinationPath) =>
      sourceUri.startsWith("data:")
        ? setContent(destinationPath, decodeBase64(sourceUri.split(",")[1]))
        : moveFile(sourceUri.replace(SANDBOX_URI, ""), destinationPath),
    deleteFile: async (path) => void contentByPath.delete(path),
    async deleteDirectory(directoryPath) {
      const paths = listPaths().filter((path) => path.startsWith(`${directoryPath}/`));
      paths.forEach((path) => contentByPath.delete(path));
    },
    createFormData({ fieldName, path, mimeType }) {
      const formData = new FormData();
      // On a phone, React Native's FormData (the one with `getParts`) takes a URI but no Blob.
      if ("getParts" in FormData.prototype) {
        formData.append(fieldName, { uri: getUri(path), name: "upload", type: mimeType });
      } else {
        formData.append(fieldName, new Blob([getContent(path)], { type: mimeType }));
      }
      return formData;
    },
    listPaths,
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
  };
}
