import { PermissionsAndroid, Platform } from "react-native";
import {
  BleError,
  BleErrorCode,
  BleManager,
  type Characteristic,
  type Device,
  State,
} from "react-native-ble-plx";

import {
  type BluetoothAdapter,
  BluetoothError,
  type BluetoothErrorCode,
  type SerialConnection,
  type SerialListener,
} from "./bluetooth-adapter";
import { isRecognizedAdapter, SERIAL_SERVICE_UUIDS } from "./serial-profiles";

const ANDROID_12_API_LEVEL = 31;
const DISCOVERY_DURATION_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;

const ERROR_CODES_BY_STATE: Partial<Record<State, BluetoothErrorCode>> = {
  [State.PoweredOff]: "bluetoothOff",
  [State.Unauthorized]: "permissionDenied",
  [State.Unsupported]: "bluetoothUnsupported",
};

const ERROR_CODES_BY_NATIVE_CODE: Partial<Record<BleErrorCode, BluetoothErrorCode>> = {
  [BleErrorCode.BluetoothPoweredOff]: "bluetoothOff",
  [BleErrorCode.BluetoothUnauthorized]: "permissionDenied",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
};

let manager: BleManager | undefined;

/** Created on first use, because creating it shows the permission prompt on iOS. */
function getManager(): BleManager {
  manager ??= new BleManager();
  return manager;
}

function toBluetoothError(error: unknown, fallbackCode: BluetoothErrorCode): BluetoothError {
  if (error instanceof BluetoothError) return error;
  const code = error instanceof BleError ? ERROR_CODES_BY_NATIVE_CODE[error.errorCode] : undefined;
  return new BluetoothError(code ?? fallbackCode, String(error));
}

async function requestAndroidPermissions(apiLevel: number): Promise<void> {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const permissions =
    apiLevel >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  const deniedPermission = permissions.find((permission) => results[permission] !== "granted");
  if (deniedPermission) {
    throw new BluetoothError("permissionDenied", `Permission ${deniedPermission} was denied`);
  }
}

/** On iOS the state is Unknown until the user answers the permission prompt. */
function waitForSettledState(): Promise<State> {
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

/** Selects by capability, because adapters differ in which characteristic has which role. */
async function findSerialCharacteristics(
  device: Device,
): Promise<{ input: Characteristic; output: Characteristic }> {
  await device.discoverAllServicesAndCharacteristics();
  for (const service of await device.services()) {
    if (!SERIAL_SERVICE_UUIDS.includes(service.uuid)) continue;
    const characteristics = await service.characteristics();
    const input = characteristics.find((item) => item.isNotifiable || item.isIndicatable);
    const writable = characteristics.filter(
      (item) => item.isWritableWithResponse || item.isWritableWithoutResponse,
    );
    const output = writable.find((item) => item !== input) ?? writable.at(0);
    if (input && output) return { input, output };
  }
  throw new BluetoothError("incompatibleDevice", `Device ${device.id} has no serial service`);
}

async function disconnectDevice(device: Device): Promise<void> {
  // The call rejects if the device has already disconnected.
  await device.cancelConnection().catch(() => undefined);
}

async function openSerialConnection(
  device: Device,
  listener: SerialListener,
): Promise<SerialConnection> {
  const { input, output } = await findSerialCharacteristics(device);
  const subscriptions = [
    device.onDisconnected(() => listener.onDisconnect()),
    input.monitor((error, characteristic) => {
      if (characteristic?.value) listener.onData(atob(characteristic.value));
      if (error && error.errorCode !== BleErrorCode.OperationCancelled) listener.onDisconnect();
    }),
  ];

  return {
    async write(text) {
      try {
        if (output.isWritableWithResponse) await output.writeWithResponse(btoa(text));
        else await output.writeWithoutResponse(btoa(text));
      } catch (error) {
        throw toBluetoothError(error, "disconnected");
      }
    },
    async close() {
      for (const subscription of subscriptions) subscription.remove();
      await disconnectDevice(device);
    },
  };
}

export const deviceBluetooth: BluetoothAdapter = {
  async requestAccess() {
    if (Platform.OS === "android") await requestAndroidPermissions(Platform.Version);
    const state = await waitForSettledState();
    const errorCode = ERROR_CODES_BY_STATE[state];
    if (errorCode) throw new BluetoothError(errorCode, `Bluetooth state is ${state}`);
  },

  discoverDevices(onDevice, signal) {
    return new Promise((resolve, reject) => {
      const handleEnd = () => stopDiscovery();
      const timer = setTimeout(handleEnd, DISCOVERY_DURATION_MS);

      function stopDiscovery(error?: unknown) {
        clearTimeout(timer);
        signal.removeEventListener("abort", handleEnd);
        if (error) reject(toBluetoothError(error, "connectionFailed"));
        getManager().stopDeviceScan().then(resolve, resolve);
      }

      signal.addEventListener("abort", handleEnd);
      getManager()
        .startDeviceScan(null, null, (error, device) => {
          if (error) return stopDiscovery(error);
          const name = device?.localName ?? device?.name;
          if (!device || !name) return;
          const isRecognized = isRecognizedAdapter(name, device.serviceUUIDs ?? []);
          onDevice({ id: device.id, name, isRecognized });
        })
        .catch(stopDiscovery);
    });
  },

  async connectDevice(deviceId, listener) {
    let device: Device | undefined;
    try {
      device = await getManager().connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
      return await openSerialConnection(device, listener);
    } catch (error) {
      if (device) await disconnectDevice(device);
      throw toBluetoothError(error, "connectionFailed");
    }
  },
};
