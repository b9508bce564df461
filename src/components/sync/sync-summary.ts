import { isConnectionError } from "@/api/api-error";
import type { IconName } from "@/components/shared/icon";
import type { UnsyncedCounts } from "@/database/repositories/sync/sync-queue";
import type { SchedulerState } from "@/sync/sync-scheduler";
import type { Tone } from "@/theme/colors";
import { isStorageFullError } from "@/utils/storage-error";
import { formatCount } from "@/utils/text";

interface SyncCounts extends UnsyncedCounts {
  /** Unreviewed conflicts. */
  conflictCount: number;
  /** Media files that the server does not have yet. */
  uploadCount: number;
}

interface StatusText {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export interface SyncSummary extends StatusText {
  /** Whether a conflict or a rejected record waits for the owner, whatever the phase. */
  needsReview: boolean;
}

/** The counts are loading or unreadable, so the backup cannot be reported as complete. */
const UNKNOWN_STATUS: StatusText = {
  icon: "cloud-queue",
  tone: "neutral",
  title: "Not checked yet",
  message: "Your work is saved on this phone.",
};

function describeCounts({ pending, rejected, conflictCount, uploadCount }: SyncCounts): StatusText {
  if (rejected > 0) {
    return {
      icon: "sync-problem",
      tone: "danger",
      title: `${formatCount(rejected, "change")} not backed up`,
      message: "Everything else syncs as usual. The list below says what to fix.",
    };
  }
  if (conflictCount > 0) {
    return {
      icon: "sync-problem",
      tone: "danger",
      title: `${formatCount(conflictCount, "conflict")} to review`,
      message: "Nothing is lost. Compare the versions and choose which to keep.",
    };
  }
  if (pending > 0 || uploadCount > 0) {
    return {
      icon: "cloud-upload",
      tone: "info",
      title: `${pending > 0 ? formatCount(pending, "change") : formatCount(uploadCount, "photo")} waiting`,
      message: "Your latest work will be backed up in a moment.",
    };
  }
  return {
    icon: "cloud-done",
    tone: "success",
    title: "Up to date",
    message: "Your work is backed up and ready on your other devices.",
  };
}

function describeFailure(error: unknown): StatusText {
  if (isStorageFullError(error)) {
    return {
      icon: "sync-problem",
      tone: "danger",
      title: "This phone is full",
      message: "Free up some storage, and sync resumes by itself. Your saved work is safe.",
    };
  }
  return {
    icon: "sync-problem",
    tone: "warning",
    title: isConnectionError(error) ? "Can't reach Jackstand" : "Sync didn't finish",
    message: "Your work is saved on this phone. We'll keep trying.",
  };
}

function describeStatus({ phase, error }: SchedulerState, counts?: SyncCounts): StatusText {
  switch (phase) {
    case "idle":
      return counts ? describeCounts(counts) : UNKNOWN_STATUS;
    case "syncing":
      return {
        icon: "cloud-sync",
        tone: "info",
        title: "Syncing",
        message: "You can keep working while your changes are sent and received.",
      };
    case "offline":
      return {
        icon: "cloud-off",
        tone: "warning",
        title: "Offline",
        message: "Your work saves on this phone and syncs when you're back online.",
      };
    case "failed":
      return describeFailure(error);
    case "sessionExpired":
      return {
        icon: "sync-lock",
        tone: "danger",
        title: "Sign in again to sync",
        message: "Your work is saved on this phone and syncs once you sign in.",
      };
    case "updateRequired":
      return {
        icon: "system-update",
        tone: "danger",
        title: "Update Jackstand to sync",
        message: "Your work is saved on this phone. Get the update from your app store.",
      };
  }
}

export function summarizeSync(state: SchedulerState, counts?: SyncCounts): SyncSummary {
  return {
    ...describeStatus(state, counts),
    needsReview: counts !== undefined && counts.rejected + counts.conflictCount > 0,
  };
}
