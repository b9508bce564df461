export interface PickedDocument {
  fileName: string;
  byteCount: number;
  /** Separate from picking, so that an oversized file is refused without being read. */
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPickerAdapter {
  /** Opens the system's file picker, which needs no permission. Undefined means cancelled. */
  pickDocument(): Promise<PickedDocument | undefined>;
}
