import { Stack } from "@/navigation/stack";
import { SyncSettingsScreen } from "@/screens/sync/sync-settings-screen";

export type SyncParamList = {
  SyncSettings: undefined;
};

export const syncRoutes = (
  <Stack.Group>
    <Stack.Screen name="SyncSettings" component={SyncSettingsScreen} />
  </Stack.Group>
);
