import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useSessionManager } from "@/session/session-provider";
import { showToast } from "@/stores/toast-store";

export function useSignOut(): UseMutationResult<void, Error, void> {
  const manager = useSessionManager();
  return useMutation({
    mutationFn: () => manager.signOut(),
    onError: () => showToast({ message: "Couldn't sign out. Try again.", tone: "danger" }),
  });
}
