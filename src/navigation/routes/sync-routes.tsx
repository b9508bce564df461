import type { ConflictFilter } from "@/database/repositories/sync/conflicts";
import type { UnsyncedState } from "@/database/repositories/sync/sync-queue";
import { Stack } from "@/navigation/stack";
import { ConflictDetailScreen } from "@/screens/sync/conflict-detail-screen";
import { ConflictsScreen } from "@/screens/sync/conflicts-screen";
import { SyncQueueScreen } from "@/screens/sync/sync-queue-screen";
import { SyncSettingsScreen } from "@/screens/sync/sync-settings-screen";

export type SyncParamList = {
  SyncSettings: undefined;
  SyncQueue: { syncState: UnsyncedState };
  Conflicts: { filter: ConflictFilter };
  ConflictDetail: { conflictId: string };
};

export const syncRoutes = (
  <Stack.Group>
    <Stack.Screen name="SyncSettings" component={SyncSettingsScreen} />
    <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
    <Stack.Screen name="Conflicts" component={ConflictsScreen} />
    <Stack.Screen name="ConflictDetail" component={ConflictDetailScreen} />
  </Stack.Group>
);
