import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Adapters } from "@/adapters/adapters";
import type { BluetoothDevice, DiscoveredDevice } from "@/adapters/bluetooth/bluetooth-adapter";
import { compareVins, type ScanTarget } from "@/domain/obd/scans";

import { type CommandChannel, openCommandChannel } from "./command-channel";
import { deletePairedDevice, loadPairedDevice, savePairedDevice } from "./paired-device";
import { classifyFailure, type ScanState, type ScanStep } from "./scan-state";
import {
  clearTroubleCodes,
  readVehicleReport,
  readVin,
  startVehicleSession,
} from "./vehicle-session";

const ALL_STEPS: ScanStep[] = ["adapter", "vehicle", "clear", "monitors", "codes", "details"];

/** Each method cancels the operation in progress. None rejects: a failure becomes the state. */
export interface ScanController {
  store: StoreApi<ScanState>;
  /** Scans through the paired device, or searches for one if there is none. */
  startScan(): Promise<void>;
  /** Forgets the paired device and searches for another. */
  changeDevice(): Promise<void>;
  pairDevice(device: BluetoothDevice): Promise<void>;
  /** Clears the vehicle's codes, then scans again. */
  clearCodes(): Promise<void>;
  disconnectDevice(): Promise<void>;
}

interface Operation {
  signal: AbortSignal;
  /** Does nothing once the operation is cancelled. */
  setState(state: ScanState): void;
}

export function createScanController(
  { bluetooth, secureStore, createId }: Pick<Adapters, "bluetooth" | "secureStore" | "createId">,
  target: ScanTarget,
): ScanController {
  const store = createStore<ScanState>(() => ({ status: "starting" }));
  // An adapter accepts one connection, so an operation starts only after the previous one has ended.
  const mutex = new Mutex();
  let abortController = new AbortController();
  let channel: CommandChannel | undefined;
  let scannedVin: string | undefined;

  async function closeChannel() {
    const openChannel = channel;
    channel = undefined;
    await openChannel?.close();
  }

  async function disconnectDevice() {
    abortController.abort();
    await closeChannel();
  }

  async function runOperation(execute: (operation: Operation) => Promise<void>) {
    const disconnection = disconnectDevice();
    abortController = new AbortController();
    const { signal } = abortController;
    function setState(state: ScanState) {
      if (!signal.aborted) store.setState(state, true);
    }

    setState({ status: "starting" });
    await mutex.runExclusive(async () => {
      try {
        await disconnection;
        await bluetooth.requestAccess();
        if (!signal.aborted) await execute({ signal, setState });
      } catch (error) {
        const state = store.getState();
        const step = state.status === "reading" ? state.currentStep : undefined;
        setState({ status: "failed", failure: classifyFailure(error, step) });
        await closeChannel();
      }
    });
  }

  async function discoverDevices({ signal, setState }: Operation) {
    const devicesById = new Map<string, DiscoveredDevice>();
    function publishDevices(isSearching: boolean) {
      setState({ status: "discovering", devices: [...devicesById.values()], isSearching });
    }

    publishDevices(true);
    await bluetooth.discoverDevices((device) => {
      if (devicesById.has(device.id)) return;
      devicesById.set(device.id, device);
      publishDevices(true);
    }, signal);
    publishDevices(false);
  }

  function handleDisconnect() {
    const state = store.getState();
    if (state.status === "complete") store.setState({ ...state, isConnected: false }, true);
  }

  async function scanVehicle(
    { signal, setState }: Operation,
    device: BluetoothDevice,
    { clearsCodes = false } = {},
  ) {
    const steps = ALL_STEPS.filter((step) => clearsCodes || step !== "clear");
    function setStep(currentStep: ScanStep) {
      setState({ status: "reading", device, steps, currentStep });
    }

    setStep("adapter");
    const openChannel = await openCommandChannel(bluetooth, device.id, handleDisconnect);
    if (signal.aborted) return openChannel.close();
    channel = openChannel;
    await savePairedDevice(secureStore, device);

    setStep("vehicle");
    const session = await startVehicleSession(openChannel);
    if (clearsCodes) {
      setStep("clear");
      // The adapter may have been moved to another vehicle since the scan.
      if (compareVins(await readVin(session), scannedVin) === "mismatch") {
        return setState({ status: "failed", failure: "vehicleChanged" });
      }
      await clearTroubleCodes(session);
    }

    const data = {
      ...(await readVehicleReport(session, setStep)),
      ...target,
      at: new Date().toISOString(),
      enteredManually: false,
      afterClearingCodes: clearsCodes,
    };
    scannedVin = data.vin;
    setState({ status: "complete", device, scan: { id: createId(), data }, isConnected: true });
  }

  function scanWithPairedDevice(options: { clearsCodes: boolean }) {
    return runOperation(async (operation) => {
      const device = await loadPairedDevice(secureStore);
      await (device ? scanVehicle(operation, device, options) : discoverDevices(operation));
    });
  }

  return {
    store,
    startScan: () => scanWithPairedDevice({ clearsCodes: false }),
    clearCodes: () => scanWithPairedDevice({ clearsCodes: true }),
    pairDevice: (device) => runOperation((operation) => scanVehicle(operation, device)),
    changeDevice: () =>
      runOperation(async (operation) => {
        await deletePairedDevice(secureStore);
        await discoverDevices(operation);
      }),
    disconnectDevice,
  };
}
