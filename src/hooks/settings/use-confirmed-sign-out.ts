import { formatUnsyncedWarning } from "@/domain/sync/unsynced-warning";
import { useSignOut } from "@/hooks/auth/use-auth";
import { usePendingUploadCount } from "@/hooks/media/use-media-uploads";
import { useUnsyncedCount } from "@/hooks/sync/use-unsynced-count";
import { requestConfirmation } from "@/stores/dialog-store";

/** The returned function asks first, with a warning if the device holds unsynced work. */
export function useConfirmedSignOut(): () => Promise<void> {
  const signOut = useSignOut();
  const warning = formatUnsyncedWarning(useUnsyncedCount(), usePendingUploadCount());

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: warning ? "Sign out with unsynced work?" : "Sign out?",
      message: warning ?? "You'll need a connection and your password to sign back in.",
      confirmLabel: warning ? "Sign out anyway" : "Sign out",
      destructive: true,
    });
    if (isConfirmed) signOut.mutate();
  };
}
