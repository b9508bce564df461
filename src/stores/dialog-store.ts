import { create } from "zustand";

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogState {
  request?: { options: ConfirmationOptions; resolve: (confirmed: boolean) => void };
}

export const useDialogStore = create<DialogState>(() => ({}));

/** Resolves to true only if the user confirms. A newer request cancels an unanswered one. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useDialogStore.setState({ request: { options, resolve } }));
}

export function resolveConfirmation(confirmed: boolean): void {
  useDialogStore.getState().request?.resolve(confirmed);
  useDialogStore.setState({ request: undefined });
}
