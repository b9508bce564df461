import { createContext, type ReactNode, useContext } from "react";

import type { Adapters } from "./adapters";

const AdaptersContext = createContext<Adapters | undefined>(undefined);

interface AdaptersProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) {
    throw new Error("useAdapters must be called inside AdaptersProvider");
  }
  return adapters;
}
