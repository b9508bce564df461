import NetInfo from "@react-native-community/netinfo";

import type { NetworkAdapter } from "./network-adapter";

export function createDeviceNetwork(): NetworkAdapter {
  // NetInfo's reachability check polls a third-party URL. Sync detects an unreachable server itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;

      function reportChange(isOnline: boolean): void {
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      }

      // An unknown state counts as online: a failed request is retried, a skipped one is not.
      const unsubscribe = NetInfo.addEventListener((state) =>
        reportChange(state.isConnected ?? true),
      );
      reportChange(wasOnline ?? true);
      return unsubscribe;
    },
  };
}
