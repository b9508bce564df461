import type { ComponentType } from "react";

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a barcode is in view. */
  onScan: (barcodeText: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface BarcodeScannerAdapter {
  /** Prompts if the system still allows it. Resolves to true when camera access is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Fills its parent. The camera runs while it is mounted, which requires the permission. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
