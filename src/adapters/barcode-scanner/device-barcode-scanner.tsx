import { type BarcodeSettings, Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

import type { BarcodeScannerAdapter, ViewfinderProps } from "./barcode-scanner-adapter";

/** The symbologies that manufacturers print on certification labels. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ["code39", "code128", "datamatrix", "qr"],
};

function Viewfinder({ isTorchOn, onScan, onError }: ViewfinderProps) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceBarcodeScanner: BarcodeScannerAdapter = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  Viewfinder,
};
