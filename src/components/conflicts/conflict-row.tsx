import { useNavigation } from "@react-navigation/native";

import { ListRow } from "@/components/shared/list-row";
import type { Conflict } from "@/database/repositories/sync/conflicts";
import { formatDateTime } from "@/domain/date-format";
import { formatRecordLabel } from "@/domain/sync/record-labels";
import { useToday } from "@/hooks/time/use-today";

import { ConflictBadge } from "./conflict-badge";

interface ConflictRowProps {
  conflict: Conflict;
}

export function ConflictRow({ conflict: { id, olderVersion, outcome } }: ConflictRowProps) {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <ListRow
      icon="call-split"
      iconTone={outcome ? "neutral" : "danger"}
      title={formatRecordLabel(olderVersion)}
      subtitle={formatDateTime(olderVersion.updatedAt, today)}
      trailing={outcome && <ConflictBadge outcome={outcome} />}
      onPress={() => navigation.navigate("ConflictDetail", { conflictId: id })}
    />
  );
}
