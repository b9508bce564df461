import { useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type {
  BarcodeScannerAdapter,
  ViewfinderProps,
} from "@/adapters/barcode-scanner/barcode-scanner-adapter";

import { DoorJambLabel } from "./door-jamb-label";

type CameraState = "ready" | "denied" | "broken";

interface StandInBarcodeScanner extends BarcodeScannerAdapter {
  setBarcodeText(text: string): void;
  setCameraState(state: CameraState): void;
}

/** Its viewfinder shows a door-jamb label, which is scanned when it is pressed. */
export function createStandInBarcodeScanner(): StandInBarcodeScanner {
  let barcodeText = "I1HGCM82633A004352";
  let cameraState: CameraState = "ready";

  function Viewfinder({ isTorchOn, onScan, onError }: ViewfinderProps) {
    useEffect(() => {
      if (cameraState === "broken") onError();
    }, [onError]);

    return (
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Simulate a scan"
        onPress={() => onScan(barcodeText)}
        style={[StyleSheet.absoluteFill, styles.scene, !isTorchOn && styles.unlit]}
      >
        <View style={styles.label}>
          <DoorJambLabel text={barcodeText} />
        </View>
      </Pressable>
    );
  }

  const hasPermission = async () => cameraState !== "denied";

  return {
    requestPermission: hasPermission,
    hasPermission,
    Viewfinder,
    setBarcodeText(text) {
      barcodeText = text;
    },
    setCameraState(state) {
      cameraState = state;
    },
  };
}

const styles = StyleSheet.create({
  scene: { alignItems: "center", justifyContent: "center", backgroundColor: "#52647D" },
  unlit: { opacity: 0.75 },
  label: { width: "76%", height: 140, transform: [{ rotate: "-1.5deg" }] },
});
