import { useSignOut } from "@/hooks/auth/use-sign-out";
import { useUnsyncedCount } from "@/hooks/sync/use-unsynced-count";
import { requestConfirmation } from "@/stores/dialog-store";

function getSignOutMessage(unsyncedCount: number): string {
  if (unsyncedCount === 0) return "You'll need a connection and your password to sign back in.";
  const subject = unsyncedCount === 1 ? "1 change hasn't" : `${unsyncedCount} changes haven't`;
  return `${subject} synced yet. Until you sign in here again, this phone holds the only copy.`;
}

/** The returned function asks first, with a warning if the device holds unsynced records. */
export function useConfirmedSignOut(): () => Promise<void> {
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedCount();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: unsyncedCount > 0 ? "Sign out with unsynced work?" : "Sign out?",
      message: getSignOutMessage(unsyncedCount),
      confirmLabel: unsyncedCount > 0 ? "Sign out anyway" : "Sign out",
      destructive: true,
    });
    if (isConfirmed) signOut.mutate();
  };
}
