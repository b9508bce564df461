import { useRef, useState } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "@/adapters/adapters-context";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { EmptyState } from "@/components/shared/empty-state";
import { ScreenHeader } from "@/components/shared/screen-header";
import { SurfaceView } from "@/components/shared/surface-view";
import { extractVin } from "@/domain/vehicles/vin-decoding";
import { useCameraPermission } from "@/hooks/vin/use-camera-permission";
import { layout, spacing } from "@/theme/metrics";

import { ScanGuide } from "./scan-guide";

interface VinScannerProps {
  /** Called at most once. The caller unmounts the scanner in each of these callbacks. */
  onScan: (vin: string) => void;
  onManualEntry: () => void;
  onClose: () => void;
}

/** A native modal, not a route, so that it also opens above a sheet and leaves its form mounted. */
export function VinScanner({ onScan, onManualEntry, onClose }: VinScannerProps) {
  const { barcodeScanner, haptics, linking } = useAdapters();
  const insets = useSafeAreaInsets();
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hasRejectedBarcode, setHasRejectedBarcode] = useState(false);
  const hasScannedRef = useRef(false);
  const isScanning = permission === "granted" && !hasCameraFailed;

  function handleBarcode(barcodeText: string) {
    if (hasScannedRef.current) return;
    const vin = extractVin(barcodeText);
    if (!vin) {
      setHasRejectedBarcode(true);
      return;
    }
    hasScannedRef.current = true;
    haptics.notifySuccess();
    onScan(vin);
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <SurfaceView surface="header" style={styles.fill}>
        <ScreenHeader title="Scan VIN" navigationButton="close" onBack={onClose} />
        {isScanning ? (
          <View style={styles.fill}>
            <barcodeScanner.Viewfinder
              isTorchOn={isTorchOn}
              onScan={handleBarcode}
              onError={() => setHasCameraFailed(true)}
            />
            <ScanGuide hasRejectedBarcode={hasRejectedBarcode} />
          </View>
        ) : (
          <ScrollView contentContainerStyle={styles.notice}>
            {permission === "denied" && (
              <EmptyState
                icon="no-photography"
                tone="warning"
                title="Camera access is off"
                message="Allow the camera in your phone's settings to scan the barcode, or type the VIN."
              >
                <Button label="Open settings" onPress={() => void linking.openSettings()} />
              </EmptyState>
            )}
            {hasCameraFailed && (
              <EmptyState
                icon="no-photography"
                tone="danger"
                title="The camera didn't start"
                message="Close any other app that is using it and try again, or type the VIN."
              >
                <Button label="Try again" onPress={() => setHasCameraFailed(false)} />
              </EmptyState>
            )}
          </ScrollView>
        )}
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          <ButtonRow>
            <Button label="Type it" icon="keyboard" variant="neutral" onPress={onManualEntry} />
            {isScanning && (
              <Button
                label={isTorchOn ? "Light off" : "Light on"}
                icon={isTorchOn ? "flashlight-off" : "flashlight-on"}
                variant={isTorchOn ? "primary" : "neutral"}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </ButtonRow>
        </View>
      </SurfaceView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { flexGrow: 1, justifyContent: "center", padding: layout.gutter },
  footer: { padding: layout.gutter },
});
