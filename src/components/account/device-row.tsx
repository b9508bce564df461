import type { DeviceSession } from "@/api/api-types";
import { Badge } from "@/components/shared/badge";
import { Button } from "@/components/shared/button";
import { ListRow } from "@/components/shared/list-row";
import { showRequestErrorToast } from "@/components/shared/request-error-message";
import { formatShortDate } from "@/domain/date-format";
import { toLocalDate } from "@/domain/dates";
import { useRevokeDeviceSession } from "@/hooks/account/use-account";
import { useToday } from "@/hooks/time/use-today";
import { requestConfirmation } from "@/stores/dialog-store";
import { showToast } from "@/stores/toast-store";

interface DeviceRowProps {
  session: DeviceSession;
}

export function DeviceRow({ session }: DeviceRowProps) {
  const today = useToday();
  const revokeSession = useRevokeDeviceSession();
  const name = session.deviceName || "Unnamed device";
  const signInText = `Signed in ${formatShortDate(toLocalDate(session.createdAt), today)}`;
  const activityText = `Last used ${formatShortDate(toLocalDate(session.lastActiveAt), today)}`;

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: `Sign out ${name}?`,
      message:
        "It stops syncing right away and needs your password to start again. What's already on it stays there.",
      confirmLabel: "Sign out device",
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await revokeSession.mutateAsync(session.id);
      showToast({ message: `${name} is signed out`, tone: "success" });
    } catch (error) {
      showRequestErrorToast(error);
    }
  }

  if (session.isCurrent) {
    return (
      <ListRow
        icon="smartphone"
        title={name}
        subtitle={signInText}
        trailing={<Badge label="In use" tone="success" />}
      />
    );
  }

  return (
    <ListRow
      icon="smartphone"
      iconTone="neutral"
      title={name}
      subtitle={`${signInText}\n${activityText}`}
      action={
        <Button
          label="Sign out"
          accessibilityLabel={`Sign out ${name}`}
          variant="destructiveLink"
          size="small"
          loading={revokeSession.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
