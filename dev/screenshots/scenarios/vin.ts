import { fillField, pressButton, waitForText } from "@dev/browser/page-actions";
import { DEMO_VEHICLES } from "@dev/demo/vehicles";

import { openClient } from "./clients";
import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  {
    name: "vin-scanner",
    prepare: async (page) => {
      await openClient(page, "Dana Ruiz");
      await pressButton(page, "Add vehicle");
      await pressButton(page, "Scan VIN barcode");
      await pressButton(page, "Light on");
    },
  },
  {
    name: "vin-camera-denied",
    prepare: async (page) => {
      await openClient(page, "Dana Ruiz");
      await pressButton(page, "Add vehicle");
      await page.evaluate(() => preview.standIns.barcodeScanner.setCameraState("denied"));
      await pressButton(page, "Scan VIN barcode");
      await waitForText(page, "Camera access is off");
    },
  },
  {
    name: "vin-camera-error",
    prepare: async (page) => {
      await openClient(page, "Dana Ruiz");
      await pressButton(page, "Add vehicle");
      await page.evaluate(() => preview.standIns.barcodeScanner.setCameraState("broken"));
      await pressButton(page, "Scan VIN barcode");
      await waitForText(page, "The camera didn't start");
    },
  },
  {
    name: "vin-duplicate",
    prepare: async (page) => {
      await openClient(page, "Dana Ruiz");
      await pressButton(page, "Add vehicle");
      await fillField(page, "VIN", DEMO_VEHICLES.leeF150.vin);
      await waitForText(page, /already on file/);
    },
  },
  {
    name: "vin-scanned-in-sheet",
    prepare: async (page) => {
      await openClient(page, "Dana Ruiz");
      await pressButton(page, "New job");
      await pressButton(page, /^Vehicle/);
      await pressButton(page, "New vehicle");
      await pressButton(page, "Scan VIN barcode");
      await pressButton(page, "Simulate a scan");
    },
  },
];
