import { ActivityIndicator } from "react-native";

import { AuthLayout } from "@/components/auth/auth-layout";
import { AuthLink } from "@/components/auth/auth-link";
import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import { PullProgress } from "@/components/sync/pull-progress";
import { useSignOut } from "@/hooks/auth/use-auth";
import { useRequestSync } from "@/hooks/sync/use-request-sync";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useActiveSession } from "@/session/session-provider";
import type { SyncPhase } from "@/sync/sync-scheduler";
import { useTheme } from "@/theme/use-theme";
import { isStorageFullError } from "@/utils/storage-error";

const STORAGE_FULL_MESSAGE = "This phone is full. Free up some storage, then try again.";

const FAILURE_MESSAGES: Partial<Record<SyncPhase, string>> = {
  offline: "Needs connection. This continues as soon as you have a signal.",
  failed: "Couldn't reach Jackstand. Check your signal and try again.",
  sessionExpired: "Your session has ended. Sign out, then sign in again.",
  updateRequired: "Update Jackstand to get your records.",
};

export function FirstSyncScreen() {
  const { colors } = useTheme();
  const { email } = useActiveSession();
  const { phase, error } = useSyncStatus();
  const requestSync = useRequestSync();
  const signOut = useSignOut();
  const failureMessage = isStorageFullError(error) ? STORAGE_FULL_MESSAGE : FAILURE_MESSAGES[phase];

  return (
    <AuthLayout
      headline="Getting your records"
      message="This happens once. After that, Jackstand works with or without a signal."
      bottomLink={
        <AuthLink prompt={`${email} ·`} label="Sign out" onPress={() => signOut.mutate()} />
      }
    >
      <Column gap="lg">
        {failureMessage ? (
          <Banner tone="warning" icon="cloud-off" message={failureMessage} />
        ) : (
          <Row gap="md">
            <ActivityIndicator color={colors.link} />
            <Text variant="bodyStrong">Downloading…</Text>
          </Row>
        )}
        <PullProgress />
        {phase === "failed" && <Button label="Try again" icon="refresh" onPress={requestSync} />}
      </Column>
    </AuthLayout>
  );
}
