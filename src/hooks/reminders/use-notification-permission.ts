import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import type { NotificationPermission } from "@/adapters/notifications/notifications-adapter";
import { useIsInForeground } from "@/hooks/device/use-is-in-foreground";
import { showToast } from "@/stores/toast-store";

const PERMISSION_QUERY_KEY = ["notificationPermission"];

/** Reads the permission again on each return to the foreground, as from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    enabled: useIsInForeground(),
  }).data;
}

export function useRequestNotificationPermission(): UseMutationResult<
  NotificationPermission,
  Error,
  void
> {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess(permission) {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
      if (permission === "granted") showToast({ message: "Notifications are on", tone: "success" });
    },
    onError: () =>
      showToast({ message: "Couldn't turn on notifications. Try again.", tone: "danger" }),
  });
}
