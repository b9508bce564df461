import { useEffect } from "react";

import type { SessionManager } from "@/session/session-manager";
import { useSessionManager } from "@/session/session-provider";

interface SessionObserverProps {
  onMount: (sessionManager: SessionManager) => void;
}

/** Gives code outside React the running app's session manager. Render it as a child of `App`. */
export function SessionObserver({ onMount }: SessionObserverProps) {
  const sessionManager = useSessionManager();
  useEffect(() => {
    onMount(sessionManager);
  }, [onMount, sessionManager]);
  return null;
}
