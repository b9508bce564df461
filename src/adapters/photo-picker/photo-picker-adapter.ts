export type ImageMimeType = "image/jpeg" | "image/png";

/** Each URI is a temporary file that the system may delete. */
export type PhotoPickResult =
  { status: "picked"; uris: string[] } | { status: "cancelled" } | { status: "denied" };

export interface ResizeOptions {
  /** Upper bound of the longer side. A smaller image is not enlarged. */
  maxEdgePixels: number;
  mimeType: ImageMimeType;
}

export interface ResizedImage {
  uri: string;
  mimeType: ImageMimeType;
}

export interface PhotoPickerAdapter {
  takePhoto(): Promise<PhotoPickResult>;
  /** Opens the system's photo picker, which needs no permission. */
  pickFromLibrary(selectionLimit: number): Promise<PhotoPickResult>;
  /** Returns, once, the URIs that were picked while Android had destroyed the app's activity. */
  getPendingUris(): Promise<string[]>;
  /** Writes an upright copy without metadata to a temporary file. */
  resizeImage(uri: string, options: ResizeOptions): Promise<ResizedImage>;
}
