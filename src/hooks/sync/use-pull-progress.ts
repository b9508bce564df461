import { getSyncCheckpoint } from "@/database/repositories/sync/sync-checkpoint";
import { syncCheckpoint } from "@/database/schema/sync";
import { useLocalQuery } from "@/hooks/database/use-local-query";

interface PullProgress {
  pulledCount: number;
  /** From 0 to 1. */
  fraction: number;
}

/** Undefined unless a pull has applied some of its pages and not the last. */
export function usePullProgress(): PullProgress | undefined {
  const { data: checkpoint } = useLocalQuery({
    queryKey: ["sync", "pullProgress"],
    tables: [syncCheckpoint],
    queryFn: getSyncCheckpoint,
  });
  if (!checkpoint?.pulledCount) return undefined;
  const { pulledCount, remainingCount } = checkpoint;
  return { pulledCount, fraction: pulledCount / (pulledCount + remainingCount) };
}
