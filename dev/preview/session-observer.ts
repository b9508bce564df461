import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { SessionManager } from "@/session/session-manager";
import { useSessionManager } from "@/session/session-provider";

interface SessionObserverProps {
  onMount: (sessionManager: SessionManager, queryClient: QueryClient) => void;
}

/** Gives code outside React the app's session manager and query client. Render it inside `App`. */
export function SessionObserver({ onMount }: SessionObserverProps) {
  const sessionManager = useSessionManager();
  const queryClient = useQueryClient();
  useEffect(() => {
    onMount(sessionManager, queryClient);
  }, [onMount, sessionManager, queryClient]);
  return null;
}
