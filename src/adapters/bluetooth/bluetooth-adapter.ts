export type BluetoothErrorCode =
  | "bluetoothOff"
  | "bluetoothUnsupported"
  | "connectionFailed"
  | "disconnected"
  | "incompatibleDevice"
  | "locationOff"
  | "permissionDenied"
  | "timeout";

export class BluetoothError extends Error {
  override name = "BluetoothError";
  readonly code: BluetoothErrorCode;

  constructor(code: BluetoothErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export interface BluetoothDevice {
  /** Valid on this phone only. */
  id: string;
  name: string;
}

export interface DiscoveredDevice extends BluetoothDevice {
  /** True if its name or an advertised service is that of a known OBD2 adapter. */
  isRecognized: boolean;
}

export interface SerialListener {
  /** `chunk` has one character per byte, and may end anywhere in a response. */
  onData(chunk: string): void;
  /** Not called after `close`. */
  onDisconnect(): void;
}

export interface SerialConnection {
  write(text: string): Promise<void>;
  /** Never rejects. */
  close(): Promise<void>;
}

/** Each method rejects with a `BluetoothError`. */
export interface BluetoothAdapter {
  /** Asks for permission if necessary, and resolves if the radio is on. */
  requestAccess(): Promise<void>;
  /** Reports nearby devices, possibly repeatedly, until the search ends or `signal` aborts. */
  discoverDevices(onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void>;
  connectDevice(deviceId: string, listener: SerialListener): Promise<SerialConnection>;
}
