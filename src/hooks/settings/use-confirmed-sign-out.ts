import { useSignOut } from "@/hooks/auth/use-auth";
import { usePendingUploadCount } from "@/hooks/media/use-media-uploads";
import { useUnsyncedCount } from "@/hooks/sync/use-unsynced-count";
import { requestConfirmation } from "@/stores/dialog-store";
import { formatCount } from "@/utils/text";

function getSignOutMessage(changeCount: number, photoCount: number): string {
  const unsyncedCount = changeCount + photoCount;
  if (unsyncedCount === 0) return "You'll need a connection and your password to sign back in.";
  const counts = [
    changeCount > 0 && formatCount(changeCount, "change"),
    photoCount > 0 && formatCount(photoCount, "photo"),
  ].filter(Boolean);
  const subject = `${counts.join(" and ")} ${unsyncedCount === 1 ? "hasn't" : "haven't"}`;
  return `${subject} synced yet. Until you sign in here again, this phone holds the only copy.`;
}

/** The returned function asks first, with a warning if the device holds unsynced work. */
export function useConfirmedSignOut(): () => Promise<void> {
  const signOut = useSignOut();
  const changeCount = useUnsyncedCount();
  const photoCount = usePendingUploadCount();
  const unsyncedCount = changeCount + photoCount;

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: unsyncedCount > 0 ? "Sign out with unsynced work?" : "Sign out?",
      message: getSignOutMessage(changeCount, photoCount),
      confirmLabel: unsyncedCount > 0 ? "Sign out anyway" : "Sign out",
      destructive: true,
    });
    if (isConfirmed) signOut.mutate();
  };
}
