import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import { createApiClient } from "@/api/api-client";
import { requestResetCode } from "@/api/auth-api";
import type { PasswordResetInput, SignInInput } from "@/session/session-manager";
import { useSessionManager } from "@/session/session-provider";
import { showToast } from "@/stores/toast-store";

export function useRegister(): UseMutationResult<void, Error, SignInInput> {
  const manager = useSessionManager();
  return useMutation({
    mutationFn: (input) => manager.register(input),
  });
}

export function useSignIn(): UseMutationResult<boolean, Error, SignInInput> {
  const manager = useSessionManager();
  return useMutation({
    mutationFn: (input) => manager.signIn(input),
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const manager = useSessionManager();
  return useMutation({
    mutationFn: () => manager.signOut(),
    onError: () => showToast({ message: "Couldn't sign out. Try again.", tone: "danger" }),
  });
}

export function useRequestResetCode(): UseMutationResult<void, Error, string> {
  const { server } = useAdapters();
  return useMutation({ mutationFn: (email) => requestResetCode(createApiClient(server), email) });
}

export function useResetPassword(): UseMutationResult<void, Error, PasswordResetInput> {
  const manager = useSessionManager();
  return useMutation({ mutationFn: (input) => manager.resetPassword(input) });
}
