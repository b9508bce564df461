import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { listReminderNotifications } from "@/database/repositories/maintenance/reminder-notifications";
import { serviceDetailTables } from "@/database/repositories/maintenance/vehicle-services";
import type { NotificationTarget } from "@/domain/maintenance/reminder-notifications";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useIsInForeground } from "@/hooks/device/use-is-in-foreground";
import { useToday } from "@/hooks/time/use-today";
import { useSession } from "@/session/session-provider";

import { useNotificationPermission } from "./use-notification-permission";

/**
 * Replaces the schedule on launch, on each return to the foreground and when its content changes.
 * The next of these also retries a failure, which is not shown.
 */
export function useNotificationSchedule(): void {
  const { notifications } = useAdapters();
  const today = useToday();
  const isInForeground = useIsInForeground();
  const isGranted = useNotificationPermission() === "granted";
  const { mutate: replaceScheduled } = useMutation({ mutationFn: notifications.replaceScheduled });
  const { data: upcomingNotifications } = useLocalQuery({
    queryKey: ["reminders", "notifications", today],
    tables: serviceDetailTables,
    enabled: isGranted,
    queryFn: (reader) => listReminderNotifications(reader, today),
  });

  useEffect(() => {
    if (isInForeground && isGranted && upcomingNotifications) {
      replaceScheduled(upcomingNotifications);
    }
  }, [isInForeground, isGranted, upcomingNotifications, replaceScheduled]);
}

export function useNotificationTaps(): void {
  const { notifications } = useAdapters();
  const navigation = useNavigation();
  // Going through state delays the launch tap by one render, until the navigator has mounted.
  const [target, setTarget] = useState<NotificationTarget>();

  useEffect(() => notifications.subscribeToTaps(setTarget), [notifications]);

  useEffect(() => {
    if (target?.vehicleId) {
      navigation.navigate("VehicleDetail", { vehicleId: target.vehicleId });
    } else if (target) {
      navigation.navigate("Reminders");
    }
  }, [navigation, target]);
}

/** Notifications name clients, so none may remain while no account is signed in. */
export function useNotificationCleanup(): void {
  const { notifications } = useAdapters();
  const isSignedOut = useSession().status === "signedOut";
  const { mutate: clearAll } = useMutation({ mutationFn: () => notifications.clearAll() });

  useEffect(() => {
    if (isSignedOut) clearAll();
  }, [isSignedOut, clearAll]);
}
