import type { NetworkAdapter, NetworkListener } from "@/adapters/network/network-adapter";

export interface StandInNetwork extends NetworkAdapter {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createStandInNetwork(): StandInNetwork {
  const listeners = new Set<NetworkListener>();
  let isOnline = true;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      if (nextIsOnline !== isOnline) {
        isOnline = nextIsOnline;
        listeners.forEach((listener) => listener(isOnline));
      }
    },
  };
}
