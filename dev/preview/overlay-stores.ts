import { resolveConfirmation } from "@/stores/dialog-store";
import { dismissToast } from "@/stores/toast-store";

/** The stores are module state, so they outlive an unmounted app. */
export function resetOverlayStores(): void {
  dismissToast();
  resolveConfirmation(false);
}
