import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";

type CameraPermission = "pending" | "granted" | "denied";

/** Asks on mount, and checks again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { barcodeScanner } = useAdapters();
  const [permission, setPermission] = useState<CameraPermission>("pending");

  useEffect(() => {
    function storeResult(result: Promise<boolean>): void {
      result.then(
        (isGranted) => setPermission(isGranted ? "granted" : "denied"),
        () => setPermission("denied"),
      );
    }

    storeResult(barcodeScanner.requestPermission());
    // Android's prompt also changes the app state, so asking again here would loop.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") storeResult(barcodeScanner.hasPermission());
    });
    return () => subscription.remove();
  }, [barcodeScanner]);

  return permission;
}
