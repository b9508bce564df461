import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { changePassword, listDeviceSessions, revokeDeviceSession } from "@/api/account-api";
import type { ChangeEmailRequest, ChangePasswordRequest, DeviceSession } from "@/api/api-types";
import { useApiClient, useSessionManager } from "@/session/session-provider";

const DEVICE_SESSIONS_KEY = ["account", "deviceSessions"];

/** Needs a connection. Not cached, because a stale list would hide a newly signed-in device. */
export function useDeviceSessions(): UseQueryResult<DeviceSession[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: DEVICE_SESSIONS_KEY,
    queryFn: () => listDeviceSessions(apiClient),
    gcTime: 0,
  });
}

export function useRevokeDeviceSession(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sessionId) => revokeDeviceSession(apiClient, sessionId),
    onSuccess: (_result, sessionId) =>
      queryClient.setQueryData<DeviceSession[]>(DEVICE_SESSIONS_KEY, (sessions) =>
        sessions?.filter(({ id }) => id !== sessionId),
      ),
  });
}

export function useChangeEmail(): UseMutationResult<void, Error, ChangeEmailRequest> {
  const manager = useSessionManager();
  return useMutation({ mutationFn: (request) => manager.changeEmail(request) });
}

export function useChangePassword(): UseMutationResult<void, Error, ChangePasswordRequest> {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (request) => changePassword(apiClient, request) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const manager = useSessionManager();
  return useMutation({ mutationFn: (password) => manager.deleteAccount(password) });
}
