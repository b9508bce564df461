import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwakeAdapter } from "./keep-awake-adapter";

export const deviceKeepAwake: KeepAwakeAdapter = {
  acquireLock(tag) {
    // Android rejects both calls while the app has no activity, and so no screen to keep awake.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
