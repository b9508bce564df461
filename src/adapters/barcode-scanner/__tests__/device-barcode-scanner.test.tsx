import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";

import { deviceBarcodeScanner } from "../device-barcode-scanner";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(),
}));

function renderViewfinder(props = {}) {
  const { Viewfinder } = deviceBarcodeScanner;
  render(<Viewfinder isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} {...props} />);
  return CameraView.mock.lastCall[0];
}

describe("deviceBarcodeScanner", () => {
  it("reports a refused permission", async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await deviceBarcodeScanner.requestPermission()).toBe(false);
  });

  it("passes on the text of a scanned barcode", () => {
    const onScan = jest.fn();

    renderViewfinder({ onScan }).onBarcodeScanned({ type: "code39", data: "1HGCM82633A004352" });

    expect(onScan).toHaveBeenCalledWith("1HGCM82633A004352");
  });

  it("turns the torch on", () => {
    expect(renderViewfinder({ isTorchOn: true }).enableTorch).toBe(true);
  });
});
