import { PermissionsAndroid, Platform } from "react-native";

import { deviceBluetooth } from "../device-bluetooth";

const mockManager = {
  onStateChange: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(async () => undefined),
  connectToDevice: jest.fn(),
};

jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual("react-native-ble-plx"),
  BleManager: function BleManager() {
    return mockManager;
  },
}));

function emitStates(...states) {
  mockManager.onStateChange.mockImplementation((listener) => {
    void Promise.resolve().then(() => states.forEach((state) => listener(state)));
    return { remove: jest.fn() };
  });
}

function mockAndroid(apiLevel, result) {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  return jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));
}

function mockDevice(serviceUuid = "0000ffe0-0000-1000-8000-00805f9b34fb") {
  const characteristic = {
    isNotifiable: true,
    isWritableWithoutResponse: true,
    monitor: jest.fn(() => ({ remove: jest.fn() })),
    writeWithoutResponse: jest.fn(),
  };
  const device = {
    discoverAllServicesAndCharacteristics: jest.fn(),
    services: async () => [{ uuid: serviceUuid, characteristics: async () => [characteristic] }],
    onDisconnected: jest.fn(() => ({ remove: jest.fn() })),
    cancelConnection: jest.fn(async () => undefined),
  };
  mockManager.connectToDevice.mockResolvedValue(device);
  return { device, characteristic };
}

afterEach(() => jest.restoreAllMocks());

describe("requestAccess", () => {
  it.each([
    [30, ["android.permission.ACCESS_FINE_LOCATION"]],
    [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
  ])("asks for the permissions of Android API level %d", async (apiLevel, expected) => {
    const requestMultiple = mockAndroid(apiLevel, "granted");
    emitStates("PoweredOn");

    await deviceBluetooth.requestAccess();

    expect(requestMultiple).toHaveBeenCalledWith(expected);
  });

  it("rejects when an Android permission is denied", async () => {
    mockAndroid(34, "never_ask_again");

    await expect(deviceBluetooth.requestAccess()).rejects.toMatchObject({
      code: "permissionDenied",
    });
  });

  it.each([
    ["PoweredOff", "bluetoothOff"],
    ["Unauthorized", "permissionDenied"],
  ])("waits on iOS until the state settles as %s", async (state, code) => {
    jest.replaceProperty(Platform, "OS", "ios");
    emitStates("Unknown", state);

    await expect(deviceBluetooth.requestAccess()).rejects.toMatchObject({ code });
  });
});

describe("discoverDevices", () => {
  it("reports named devices and recognizes adapters", async () => {
    const abortController = new AbortController();
    const devices = [];
    mockManager.stopDeviceScan.mockResolvedValue(undefined);
    mockManager.startDeviceScan.mockImplementation(async (_uuids, _options, listener) => {
      listener(null, { id: "1", name: "IOS-Vlink" });
      listener(null, { id: "2", name: null });
      listener(null, { id: "3", name: "Helmet" });
      abortController.abort();
    });

    await deviceBluetooth.discoverDevices((device) => devices.push(device), abortController.signal);

    expect(devices).toEqual([
      { id: "1", name: "IOS-Vlink", isRecognized: true },
      { id: "3", name: "Helmet", isRecognized: false },
    ]);
  });
});

describe("connectDevice", () => {
  const listener = { onData: jest.fn(), onDisconnect: jest.fn() };

  it("writes commands as base64", async () => {
    const { characteristic } = mockDevice();
    const connection = await deviceBluetooth.connectDevice("1", listener);

    await connection.write("ATZ\r");

    expect(characteristic.writeWithoutResponse).toHaveBeenCalledWith("QVRaDQ==");
  });

  it("decodes a notification to one character per byte", async () => {
    const { characteristic } = mockDevice();
    await deviceBluetooth.connectDevice("1", listener);
    const [notify] = characteristic.monitor.mock.lastCall;

    notify(null, { value: "/E9L" });

    expect(listener.onData).toHaveBeenCalledWith("\xfcOK");
  });

  it("disconnects from a device that has no serial service", async () => {
    const { device } = mockDevice("0000180f-0000-1000-8000-00805f9b34fb");

    await expect(deviceBluetooth.connectDevice("1", listener)).rejects.toMatchObject({
      code: "incompatibleDevice",
    });
    expect(device.cancelConnection).toHaveBeenCalled();
  });
});
