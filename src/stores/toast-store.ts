import { create } from "zustand";

import type { Tone } from "@/theme/colors";

export interface Toast {
  message: string;
  /** "success" and "danger" also play a haptic. */
  tone?: Tone;
  onUndo?: () => void;
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

/** Shows a toast in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: undefined });
}

export function dismissUndoToast(): void {
  if (useToastStore.getState().toast?.onUndo) dismissToast();
}
