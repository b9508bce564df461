import { Badge } from "@/components/shared/badge";
import type { Conflict } from "@/database/repositories/sync/conflicts";

export function ConflictBadge({ outcome }: Pick<Conflict, "outcome">) {
  if (outcome === null) return <Badge label="To review" tone="danger" />;
  return outcome === "restored_older" ? (
    <Badge label="Restored" tone="info" />
  ) : (
    <Badge label="Kept current" tone="neutral" />
  );
}
