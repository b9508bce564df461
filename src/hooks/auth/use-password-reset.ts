import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import { createApiClient } from "@/api/api-client";
import { requestResetCode } from "@/api/auth-api";
import type { PasswordResetInput } from "@/session/session-manager";
import { useSessionManager } from "@/session/session-provider";

export function useRequestResetCode(): UseMutationResult<void, Error, string> {
  const { server } = useAdapters();
  return useMutation({ mutationFn: (email) => requestResetCode(createApiClient(server), email) });
}

export function useResetPassword(): UseMutationResult<void, Error, PasswordResetInput> {
  const manager = useSessionManager();
  return useMutation({ mutationFn: (input) => manager.resetPassword(input) });
}
