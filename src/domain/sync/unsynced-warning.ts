import { formatCount } from "@/utils/text";

/** What the owner is told before leaving an account. Undefined if everything has synced. */
export function formatUnsyncedWarning(changeCount: number, photoCount: number): string | undefined {
  const unsyncedCount = changeCount + photoCount;
  if (unsyncedCount === 0) return undefined;
  const counts = [
    changeCount > 0 && formatCount(changeCount, "change"),
    photoCount > 0 && formatCount(photoCount, "photo"),
  ].filter(Boolean);
  const subject = `${counts.join(" and ")} ${unsyncedCount === 1 ? "hasn't" : "haven't"}`;
  return `${subject} synced yet. Until you sign in here again, this phone holds the only copy.`;
}
