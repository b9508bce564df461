import type { UseQueryResult } from "@tanstack/react-query";

import type { Reader } from "@/database/database";
import { getSettings, settingsTables } from "@/database/repositories/settings";
import { getSyncCheckpoint } from "@/database/repositories/sync/sync-checkpoint";
import { syncCheckpoint } from "@/database/schema/sync";
import { isSetupComplete } from "@/domain/settings";
import { useLocalQuery } from "@/hooks/database/use-local-query";

/** "unknown" lasts until the first sync ends, as another device's settings may still arrive. */
type SetupStatus = "complete" | "required" | "unknown";

async function getSetupStatus(reader: Reader): Promise<SetupStatus> {
  // The checkpoint is read first: a pull that commits between the reads then cannot give "required".
  const { cursor, lastSyncedAt } = await getSyncCheckpoint(reader);
  // Part of an account would show wrong figures, such as invoices without their payments.
  if (cursor && !lastSyncedAt) return "unknown";
  if (isSetupComplete(await getSettings(reader))) return "complete";
  return lastSyncedAt ? "required" : "unknown";
}

export function useSetupStatus(): UseQueryResult<SetupStatus> {
  return useLocalQuery({
    queryKey: ["setupStatus"],
    tables: [...settingsTables, syncCheckpoint],
    queryFn: getSetupStatus,
  });
}
