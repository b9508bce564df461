import { randomUUID } from "node:crypto";

import { createStandInBluetooth, SIMULATED_ADAPTER } from "@dev/stand-ins/stand-in-bluetooth";
import { createStandInSecureStore } from "@dev/stand-ins/stand-in-secure-store";

import { createScanController } from "../scan-controller";

let adapters;
let controller;

beforeEach(() => {
  jest.useFakeTimers();
  adapters = {
    bluetooth: createStandInBluetooth(),
    secureStore: createStandInSecureStore(),
    createId: randomUUID,
  };
  controller = createScanController(adapters, { vehicleId: "vehicle" });
});

afterEach(() => jest.useRealTimers());

const getState = () => controller.store.getState();

describe("pairing", () => {
  it("lists devices when none is paired", async () => {
    await controller.startScan();

    expect(getState().devices).toContainEqual(SIMULATED_ADAPTER);
  });

  it("scans through the remembered device next time", async () => {
    await controller.pairDevice(SIMULATED_ADAPTER);
    await controller.disconnectDevice();
    controller = createScanController(adapters, { vehicleId: "vehicle" });

    await controller.startScan();

    expect(getState().status).toBe("complete");
  });

  it("does not remember an incompatible device", async () => {
    await controller.pairDevice({ id: "speaker", name: "Speaker" });

    await controller.startScan();

    expect(getState().status).toBe("discovering");
  });
});

describe("scanning", () => {
  it("reports each step in order", async () => {
    const steps = [];
    controller.store.subscribe((state) => steps.push(state.currentStep ?? state.status));

    await controller.pairDevice(SIMULATED_ADAPTER);

    expect(steps).toEqual([
      "starting",
      "adapter",
      "vehicle",
      "monitors",
      "codes",
      "details",
      "complete",
    ]);
  });

  it.each([
    ["bluetoothOff", "bluetoothOff"],
    ["permissionDenied", "permissionDenied"],
    ["noAdapter", "connectionFailed"],
    ["ignitionOff", "ignitionOff"],
    ["disconnect", "disconnected"],
    ["corruptCodes", "readFailed"],
    ["noResponse", "timeout"],
  ])("reports the fault %s as %s", async (fault, failure) => {
    adapters.bluetooth.setFault(fault);

    void controller.pairDevice(SIMULATED_ADAPTER);
    await jest.runAllTimersAsync();

    expect(getState()).toEqual({ status: "failed", failure });
  });

  it("succeeds on a retry after the ignition is turned on", async () => {
    adapters.bluetooth.setFault("ignitionOff");
    await controller.pairDevice(SIMULATED_ADAPTER);
    adapters.bluetooth.setFault(undefined);

    await controller.startScan();

    expect(getState().scan.data.codes).toEqual(["P0301"]);
  });

  it("keeps the result when the connection drops afterwards", async () => {
    await controller.pairDevice(SIMULATED_ADAPTER);

    adapters.bluetooth.dropConnection();

    expect(getState()).toMatchObject({ status: "complete", isConnected: false });
  });

  it.each(["adapter", "codes"])("disconnects when cancelled at the step %s", async (step) => {
    controller.store.subscribe(
      (state) => state.currentStep === step && controller.disconnectDevice(),
    );

    await controller.pairDevice(SIMULATED_ADAPTER);

    expect(adapters.bluetooth.isConnected()).toBe(false);
  });
});

describe("clearing", () => {
  beforeEach(async () => {
    adapters.bluetooth.setVehicle("compact");
    await controller.pairDevice(SIMULATED_ADAPTER);
  });

  it("finds only the permanent code in the scan that follows", async () => {
    await controller.clearCodes();

    expect(getState().scan.data).toMatchObject({
      codes: [],
      permanentCodes: ["P0420"],
      afterClearingCodes: true,
    });
  });

  it("reports a refusal while the engine runs", async () => {
    adapters.bluetooth.setFault("engineRunning");

    await controller.clearCodes();

    expect(getState().failure).toBe("clearRefused");
  });

  it("reports that the adapter was moved to another vehicle", async () => {
    adapters.bluetooth.setVehicle("pickup");

    await controller.clearCodes();

    expect(getState().failure).toBe("vehicleChanged");
  });

  it("leaves the codes of another vehicle that the adapter was moved to", async () => {
    adapters.bluetooth.setVehicle("pickup");
    await controller.clearCodes();

    await controller.startScan();

    expect(getState().scan.data.codes).toEqual(["P0301"]);
  });
});
