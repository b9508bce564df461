import {
  type BluetoothAdapter,
  BluetoothError,
  type SerialConnection,
  type SerialListener,
} from "@/adapters/bluetooth/bluetooth-adapter";
import { createElm327, type Elm327Fault } from "@dev/elm327-simulator/elm327";
import {
  SIMULATED_VEHICLES,
  type SimulatedVehicle,
  type SimulatedVehicleName,
} from "@dev/elm327-simulator/vehicles";

const ACCESS_FAULTS = [
  "bluetoothOff",
  "bluetoothUnsupported",
  "locationOff",
  "permissionDenied",
] as const;

/** "disconnect" and "noResponse" occur while the stored codes are read. */
export type BluetoothFault =
  (typeof ACCESS_FAULTS)[number] | Elm327Fault | "noAdapter" | "disconnect" | "noResponse";

export const SIMULATED_ADAPTER = { id: "simulated-elm327", name: "OBDII BLE", isRecognized: true };
const OTHER_DEVICE = { id: "simulated-speaker", name: "Garage speaker", isRecognized: false };

const DEFAULT_CHUNK_SIZE = 20;

interface StandInBluetooth extends BluetoothAdapter {
  /** Plugs the adapter into a fresh copy of the vehicle. */
  setVehicle(vehicle: SimulatedVehicleName | SimulatedVehicle): void;
  setFault(fault: BluetoothFault | undefined): void;
  /** Splits each response into notifications of these sizes, repeated as needed. */
  setChunkSizes(chunkSizes: number[]): void;
  dropConnection(): void;
  isConnected(): boolean;
}

export function createStandInBluetooth(): StandInBluetooth {
  let vehicle: SimulatedVehicle = { ...SIMULATED_VEHICLES.pickup };
  let fault: BluetoothFault | undefined;
  let chunkSizes = [DEFAULT_CHUNK_SIZE];
  let activeListener: SerialListener | undefined;

  function dropConnection(): void {
    activeListener?.onDisconnect();
    activeListener = undefined;
  }

  function sendChunks(text: string): void {
    for (let offset = 0, chunkIndex = 0; offset < text.length; chunkIndex++) {
      const chunkSize = chunkSizes[chunkIndex % chunkSizes.length];
      activeListener?.onData(text.slice(offset, offset + chunkSize));
      offset += chunkSize;
    }
  }

  function createConnection(): SerialConnection {
    const elm327 = createElm327(vehicle, (candidate) => candidate === fault);
    let inputBuffer = "";

    function answerCommand(command: string): void {
      const response = elm327.executeCommand(command);
      const isInterrupted = command === "03" && (fault === "disconnect" || fault === "noResponse");
      sendChunks(isInterrupted ? response.slice(0, response.length / 2) : response);
      if (isInterrupted && fault === "disconnect") dropConnection();
    }

    return {
      async write(text) {
        const commands = (inputBuffer + text).split("\r");
        inputBuffer = commands.pop() ?? "";
        commands.forEach(answerCommand);
      },
      async close() {
        activeListener = undefined;
      },
    };
  }

  return {
    async requestAccess() {
      const errorCode = ACCESS_FAULTS.find((code) => code === fault);
      if (errorCode) throw new BluetoothError(errorCode, `Simulated fault ${errorCode}`);
    },
    async discoverDevices(onDevice) {
      onDevice(OTHER_DEVICE);
      if (fault !== "noAdapter") onDevice(SIMULATED_ADAPTER);
    },
    async connectDevice(deviceId, listener) {
      if (deviceId !== SIMULATED_ADAPTER.id) {
        throw new BluetoothError("incompatibleDevice", `Device ${deviceId} has no serial service`);
      }
      if (fault === "noAdapter" || activeListener) {
        throw new BluetoothError("connectionFailed", `Device ${deviceId} is absent or in use`);
      }
      activeListener = listener;
      return createConnection();
    },
    setVehicle(source) {
      vehicle = { ...(typeof source === "string" ? SIMULATED_VEHICLES[source] : source) };
    },
    setFault(nextFault) {
      fault = nextFault;
    },
    setChunkSizes(nextChunkSizes) {
      chunkSizes = nextChunkSizes;
    },
    dropConnection,
    isConnected: () => activeListener !== undefined,
  };
}
