import { createStore } from "zustand/vanilla";

interface OverwriteState {
  /** The number of running saves that replace a change from another device. */
  activeCount: number;
}

const overwriteStore = createStore<OverwriteState>(() => ({ activeCount: 0 }));

/** Until `save` settles, `useLocalMutation` keeps each version that it replaces as a conflict. */
export async function runAsOverwrite(save: () => unknown): Promise<void> {
  overwriteStore.setState(({ activeCount }) => ({ activeCount: activeCount + 1 }));
  try {
    await save();
  } finally {
    overwriteStore.setState(({ activeCount }) => ({ activeCount: activeCount - 1 }));
  }
}

export function isOverwriteActive(): boolean {
  return overwriteStore.getState().activeCount > 0;
}
