import { useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { useAdapters } from "@/adapters/adapters-context";
import type { ApiClient } from "@/api/api-client";
import { DatabaseProvider } from "@/hooks/database/database-provider";

import type { ActiveSession } from "./active-session";
import { SessionManager, type SessionState } from "./session-manager";

const SessionManagerContext = createContext<SessionManager | undefined>(undefined);

interface SessionProviderProps {
  children: ReactNode;
}

export function SessionProvider({ children }: SessionProviderProps) {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const [manager] = useState(() => new SessionManager(adapters, queryClient));
  const session = useStore(manager.store);

  useEffect(() => {
    void manager.restoreSession();
    return () => void manager.closeSession();
  }, [manager]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active" && session.status === "signedIn") {
        void session.syncScheduler.requestSync();
      }
    });
    return () => subscription.remove();
  }, [session]);

  return (
    <SessionManagerContext value={manager}>
      {session.status === "signedIn" ? (
        <DatabaseProvider key={session.accountId} database={session.database}>
          {children}
        </DatabaseProvider>
      ) : (
        children
      )}
    </SessionManagerContext>
  );
}

export function useSessionManager(): SessionManager {
  const manager = use(SessionManagerContext);
  if (!manager) {
    throw new Error("useSessionManager must be called inside SessionProvider");
  }
  return manager;
}

export function useSession(): SessionState {
  return useStore(useSessionManager().store);
}

/** For components that are mounted only while an account is signed in. */
export function useActiveSession(): ActiveSession {
  const session = useSession();
  if (session.status !== "signedIn") {
    throw new Error(`useActiveSession requires status "signedIn", got "${session.status}"`);
  }
  return session;
}

export function useApiClient(): ApiClient {
  return useActiveSession().apiClient;
}
