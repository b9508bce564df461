import { requestConfirmation } from "@/stores/dialog-store";

/** Resolves to true if the user agrees to lose the form's unsaved changes. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: "Discard changes?",
    message: "What you entered here hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });
}
