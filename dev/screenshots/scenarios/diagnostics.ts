import type { Page } from "@playwright/test";

import { PAIRED_DEVICE_KEY } from "@/obd/paired-device";
import { fillField, openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";
import type { SimulatedVehicleName } from "@dev/elm327-simulator/vehicles";
import { type BluetoothFault, SIMULATED_ADAPTER } from "@dev/stand-ins/stand-in-bluetooth";

import type { Scenario } from "../scenario";

const PICKUP = { clientName: "Lee Okafor", vehicleName: /^2014 Ford F-150/ };
const CIVIC = { clientName: "Dana Ruiz", vehicleName: /^2012 Honda Civic/ };

const FAULTS_BY_SCENARIO: Record<string, BluetoothFault> = {
  "obd-progress": "noResponse",
  "obd-bluetooth-off": "bluetoothOff",
  "obd-permission-denied": "permissionDenied",
  "obd-unreachable": "noAdapter",
  "obd-ignition-off": "ignitionOff",
  "obd-disconnected": "disconnect",
  "obd-read-failed": "corruptCodes",
};

interface ScanOptions {
  record?: typeof PICKUP;
  vehicle?: SimulatedVehicleName;
  fault?: BluetoothFault;
  isPaired?: boolean;
}

async function openVehicle(page: Page, { clientName, vehicleName } = PICKUP): Promise<void> {
  await openTab(page, "Clients");
  await fillField(page, "Search clients", clientName);
  await pressText(page, clientName);
  await pressButton(page, vehicleName);
}

async function startScan(page: Page, { record, ...options }: ScanOptions = {}): Promise<void> {
  await page.evaluate(
    async ({ vehicle = "pickup", fault, isPaired = true, key, device }) => {
      const { bluetooth, secureStore } = preview.standIns;
      bluetooth.setVehicle(vehicle);
      bluetooth.setFault(fault);
      await (isPaired
        ? secureStore.setItem(key, JSON.stringify(device))
        : secureStore.deleteItem(key));
    },
    { ...options, key: PAIRED_DEVICE_KEY, device: SIMULATED_ADAPTER },
  );
  await openVehicle(page, record);
  await pressButton(page, "Scan OBD2");
}

/** A scenario that runs `openScreen`, then presses `buttonNames` in order. */
function createScenario(
  name: string,
  openScreen: (page: Page) => Promise<void>,
  ...buttonNames: (string | RegExp)[]
): Scenario {
  return {
    name,
    prepare: async (page) => {
      await openScreen(page);
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
    },
  };
}

export const scenarios: Scenario[] = [
  createScenario("obd-pairing", (page) => startScan(page, { isPaired: false })),
  createScenario("obd-no-adapter", (page) =>
    startScan(page, { isPaired: false, fault: "noAdapter" }),
  ),
  ...Object.entries(FAULTS_BY_SCENARIO).map(([name, fault]) =>
    createScenario(name, (page) => startScan(page, { fault })),
  ),
  createScenario("obd-results", startScan),
  createScenario("obd-many-codes", (page) =>
    startScan(page, { record: CIVIC, vehicle: "compact" }),
  ),
  createScenario("obd-vin-mismatch", (page) => startScan(page, { vehicle: "healthy" })),
  createScenario("obd-code-detail", startScan, /^P0301/),
  createScenario("obd-readiness", startScan, /^Emissions readiness/),
  createScenario("obd-odometer", startScan, /^Odometer/),
  createScenario("obd-clear-warning", startScan, "Clear codes"),
  createScenario("obd-cleared", startScan, "Clear codes", "Save and clear"),
  createScenario("obd-job-entry", async (page) => {
    await openTab(page, "Jobs");
    await pressText(page, "No-start diagnosis");
    await page.getByText("Each code becomes a task.").scrollIntoViewIfNeeded();
  }),
  createScenario("obd-history", openVehicle, "Scans"),
  createScenario("obd-saved-scan", openVehicle, /^P0301/),
  createScenario("obd-scan-edit", openVehicle, /^P0301/, "Edit scan"),
  {
    name: "obd-manual-entry",
    prepare: async (page) => {
      await openVehicle(page, CIVIC);
      await pressButton(page, "Enter codes");
      await fillField(page, "Stored codes", "P0420 P030");
      await pressButton(page, "Save scan");
      await waitForText(page, "isn't a trouble code");
    },
  },
];
