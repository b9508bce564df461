import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { SignInInput } from "@/session/session-manager";
import { useSessionManager } from "@/session/session-provider";

export function useRegister(): UseMutationResult<void, Error, SignInInput> {
  const manager = useSessionManager();
  return useMutation({
    mutationFn: (input) => manager.register(input),
  });
}
