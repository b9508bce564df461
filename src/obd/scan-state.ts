import {
  type BluetoothDevice,
  BluetoothError,
  type BluetoothErrorCode,
  type DiscoveredDevice,
} from "@/adapters/bluetooth/bluetooth-adapter";
import { ObdError, type ObdErrorCode } from "@/domain/obd/obd-error";
import type { ScanDraft } from "@/domain/obd/scans";

import type { ReadStep } from "./vehicle-session";

export type ScanStep = "adapter" | "vehicle" | "clear" | ReadStep;

export type ScanFailure =
  | BluetoothErrorCode
  | "noAdapter"
  | "ignitionOff"
  | "readFailed"
  | "clearRefused"
  | "vehicleChanged";

export interface DiscoveryState {
  status: "discovering";
  devices: DiscoveredDevice[];
  isSearching: boolean;
}

export interface ReadingState {
  status: "reading";
  device: BluetoothDevice;
  steps: ScanStep[];
  currentStep: ScanStep;
}

export interface CompleteState {
  status: "complete";
  device: BluetoothDevice;
  scan: ScanDraft;
  isConnected: boolean;
}

export type ScanState =
  | { status: "starting" }
  | DiscoveryState
  | ReadingState
  | CompleteState
  | { status: "failed"; failure: ScanFailure };

/** What an adapter reports when no ECU is powered. */
const IGNITION_OFF_CODES: ObdErrorCode[] = [
  "unableToConnect",
  "noData",
  "busInitError",
  "canError",
];

export function classifyFailure(error: unknown, step?: ScanStep): ScanFailure {
  if (error instanceof BluetoothError) return error.code;
  if (!(error instanceof ObdError)) return "readFailed";
  if (step === "clear" && error.code === "negativeResponse") return "clearRefused";
  return IGNITION_OFF_CODES.includes(error.code) ? "ignitionOff" : "readFailed";
}
