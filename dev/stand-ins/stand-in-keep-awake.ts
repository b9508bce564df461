import type { KeepAwakeAdapter } from "@/adapters/keep-awake/keep-awake-adapter";

interface StandInKeepAwake extends KeepAwakeAdapter {
  isScreenKeptAwake(): boolean;
}

export function createStandInKeepAwake(): StandInKeepAwake {
  const heldTags = new Set<string>();
  return {
    isScreenKeptAwake: () => heldTags.size > 0,
    acquireLock(tag) {
      heldTags.add(tag);
      return () => void heldTags.delete(tag);
    },
  };
}
