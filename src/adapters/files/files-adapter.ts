/**
 * A path relative to the app's sandbox. Store this, never a URI: iOS moves the sandbox when the app
 * is updated. The system may delete anything under `cache/`.
 */
export type FilePath = `${"documents" | "cache"}/${string}`;

/** Text is stored as UTF-8. */
export type FileContent = string | Uint8Array;

export interface FormDataFile {
  fieldName: string;
  path: FilePath;
  mimeType: string;
}

/** Every method that writes creates the missing parent directories. */
export interface FilesAdapter {
  /** The URI for an image view or a native module. It is valid until the app exits. */
  getUri(path: FilePath): string;
  hasFile(path: FilePath): Promise<boolean>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  readBase64(path: FilePath): Promise<string>;
  /** Creates the file, or replaces its content. */
  writeFile(path: FilePath, content: FileContent): Promise<void>;
  /** Creates the file, or adds to its end. */
  appendToFile(path: FilePath, content: FileContent): Promise<void>;
  /** Moves or renames a file, replacing any file at `destinationPath`. */
  moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  /** Like `moveFile`, for a temporary file whose URI a native module returned. */
  importFile(sourceUri: string, destinationPath: FilePath): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: FilePath): Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(path: FilePath): Promise<void>;
  /** Builds a multipart request body that holds one file. */
  createFormData(file: FormDataFile): FormData;
}
