import type { Adapters } from "@/adapters/adapters";
import type { SyncContext } from "@/sync/sync-context";

/** All that storing, uploading and downloading one account's images touches. */
export interface MediaContext extends SyncContext {
  accountId: string;
  adapters: Pick<Adapters, "createId" | "files" | "photoPicker">;
}
