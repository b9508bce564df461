import { create } from "zustand";

import type { Tone } from "@/theme/colors";

export interface Toast {
  message: string;
  /** "success" and "danger" also play a haptic. */
  tone?: Tone;
  onUndo?: () => void;
}

interface ToastState {
  toast?: Toast;
  /** The height of the focused screen's tab bar, footer and safe area, which a toast must clear. */
  bottomOffset: number;
}

export const useToastStore = create<ToastState>(() => ({ bottomOffset: 0 }));

export function setToastOffset(bottomOffset: number): void {
  useToastStore.setState({ bottomOffset });
}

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
