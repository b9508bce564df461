import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/shared/list-group";
import { Section } from "@/components/shared/section";
import type { UnsyncedState } from "@/database/repositories/sync/sync-queue";
import { useQueuedRecords } from "@/hooks/sync/use-queued-records";

import { QueuedRecordRow } from "./queued-record-row";

const MAX_ROW_COUNT = 4;

export const QUEUE_TITLES: Record<UnsyncedState, string> = {
  pending: "Waiting to sync",
  rejected: "Not backed up",
};

interface QueuedRecordsSectionProps {
  state: UnsyncedState;
}

export function QueuedRecordsSection({ state }: QueuedRecordsSectionProps) {
  const navigation = useNavigation();
  const { data: queuedRecords = [] } = useQueuedRecords(state);
  if (queuedRecords.length === 0) return null;

  const seeAllAction = {
    label: "See all",
    onPress: () => navigation.navigate("SyncQueue", { syncState: state }),
  };
  return (
    <Section
      title={QUEUE_TITLES[state]}
      action={queuedRecords.length > MAX_ROW_COUNT ? seeAllAction : undefined}
    >
      <ListGroup>
        {queuedRecords.slice(0, MAX_ROW_COUNT).map((queued) => (
          <QueuedRecordRow key={queued.record.id} {...queued} />
        ))}
      </ListGroup>
    </Section>
  );
}
