import { countPendingUploads } from "@/database/repositories/media/media-files";
import { countUnsyncedRecords } from "@/database/repositories/sync/sync-queue";
import { formatUnsyncedWarning } from "@/domain/sync/unsynced-warning";
import { requestConfirmation } from "@/stores/dialog-store";

import type { ActiveSession } from "./active-session";

/** Whether another account may replace `session`. Asks only if `session` holds unsynced work. */
export async function confirmAccountSwitch({ database, email }: ActiveSession): Promise<boolean> {
  const { pending, rejected } = await countUnsyncedRecords(database.reader);
  const photoCount = await countPendingUploads(database.reader);
  const warning = formatUnsyncedWarning(pending + rejected, photoCount);
  if (!warning) return true;
  return requestConfirmation({
    title: "Switch to another account?",
    message: `This signs you out of ${email}.\n\n${warning}`,
    confirmLabel: "Switch anyway",
    destructive: true,
  });
}
