import type { SyncRecord } from "@/domain/records";
import { isDeepEqual } from "@/utils/equality";

interface SavedWrite {
  deviceIndex: number;
  version: SyncRecord;
  /** The revision that the device held when it saved `version`. */
  replacedRevision: string | undefined;
}

function containsVersion(records: SyncRecord[], version: SyncRecord): boolean {
  return records.some((record) =>
    isDeepEqual(record.entity === "syncConflict" ? record.data : record, version),
  );
}

/** The oracle. It tracks what each write replaced by itself, and never trusts `ancestorRevisions`. */
export class WriteHistory {
  private readonly writes: SavedWrite[] = [];
  private readonly writesOfRestoredPhones = new Set<SavedWrite>();
  private readonly destroyedWrites = new Set<SavedWrite>();

  addWrite(write: SavedWrite): void {
    this.writes.push(write);
  }

  markPhoneRestored(deviceIndex: number): void {
    this.writes
      .filter((write) => write.deviceIndex === deviceIndex)
      .forEach((write) => this.writesOfRestoredPhones.add(write));
  }

  /**
   * Exempts the writes whose last copy a restore has erased, which no protocol can keep. A write
   * whose own phone was never restored is not exempt: that phone must still have it.
   */
  exemptDestroyedWrites(remainingRecords: SyncRecord[]): void {
    this.listLostWrites(remainingRecords)
      .filter((write) => this.writesOfRestoredPhones.has(write))
      .forEach((write) => this.destroyedWrites.add(write));
  }

  /** The writes that `records` hold neither as current, nor as a conflict, nor through a successor. */
  listLostWrites(records: SyncRecord[]): SavedWrite[] {
    return this.writes.filter(
      (write) => !this.destroyedWrites.has(write) && !this.isPreserved(write, records),
    );
  }

  /** The writes that lost to the very version that they replaced. */
  listRevertedWrites(records: SyncRecord[]): SavedWrite[] {
    return this.writes.filter(
      (write) =>
        !this.destroyedWrites.has(write) &&
        records.some(
          ({ id, revision }) => id === write.version.id && revision === write.replacedRevision,
        ),
    );
  }

  private isPreserved({ version }: SavedWrite, records: SyncRecord[]): boolean {
    return (
      containsVersion(records, version) ||
      this.writes.some(
        (write) => write.replacedRevision === version.revision && this.isPreserved(write, records),
      )
    );
  }
}
