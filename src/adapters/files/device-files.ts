import { Directory, File, Paths } from "expo-file-system";

import type { FileContent, FilePath, FilesAdapter } from "./files-adapter";

declare global {
  interface FormData {
    /** React Native's overload: the native HTTP client reads the file at `uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

function resolvePath(path: FilePath): [Directory, ...string[]] {
  const [root, ...segments] = path.split("/");
  return [root === "documents" ? Paths.document : Paths.cache, ...segments];
}

function getFile(path: FilePath): File {
  return new File(...resolvePath(path));
}

function prepareDestination(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function writeContent(
  path: FilePath,
  content: FileContent,
  options: { append: boolean },
): Promise<void> {
  const file = prepareDestination(path);
  if (!file.exists) {
    file.create();
  }
  file.write(content, options);
}

async function importFile(sourceUri: string, destinationPath: FilePath): Promise<void> {
  await new File(sourceUri).move(prepareDestination(destinationPath), { overwrite: true });
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const deviceFiles: FilesAdapter = {
  getUri: (path) => getFile(path).uri,
  hasFile: async (path) => getFile(path).exists,
  readBytes: (path) => getFile(path).bytes(),
  readBase64: (path) => getFile(path).base64(),
  writeFile: (path, content) => writeContent(path, content, { append: false }),
  appendToFile: (path, content) => writeContent(path, content, { append: true }),
  moveFile: (sourcePath, destinationPath) => importFile(getFile(sourcePath).uri, destinationPath),
  importFile,
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(...resolvePath(path))),
  createFormData({ fieldName, path, mimeType }) {
    const { uri, name } = getFile(path);
    const formData = new FormData();
    formData.append(fieldName, { uri, name, type: mimeType });
    return formData;
  },
};
