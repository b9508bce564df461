import type { Vehicle } from "@/domain/entities";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { requestConfirmation } from "@/stores/dialog-store";

export function confirmClearCodes(): Promise<boolean> {
  return requestConfirmation({
    title: "Clear the codes?",
    message:
      "This fixes nothing. It erases the freeze frame and resets the monitors, so the vehicle won't pass an emissions test until it's been driven. This scan is saved first.\n\nHave the engine off and the ignition on.",
    confirmLabel: "Save and clear",
    destructive: true,
  });
}

export function confirmDiscardScan(): Promise<boolean> {
  return requestConfirmation({
    title: "Discard this scan?",
    message: "It hasn't been saved to the vehicle's history.",
    confirmLabel: "Discard",
    cancelLabel: "Keep it",
    destructive: true,
  });
}

export function confirmVinMismatch(vehicle: Vehicle): Promise<boolean> {
  return requestConfirmation({
    title: "Save to this vehicle?",
    message: `The scanned VIN isn't the one on file for the ${formatVehicleName(vehicle.data)}.`,
    confirmLabel: "Save anyway",
  });
}

export function confirmEmptyScan(): Promise<boolean> {
  return requestConfirmation({
    title: "Save with no codes?",
    message: "This records that the vehicle has none, so earlier codes stop counting as active.",
    confirmLabel: "Save as clear",
  });
}
