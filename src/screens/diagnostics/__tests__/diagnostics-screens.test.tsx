import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { openJob } from "@test/actions/job-actions";
import { openPickupOffline, pairAndScan } from "@test/actions/scan-actions";
import { fillField, pressButton, pressMenuAction, pressText } from "@test/actions/screen-actions";
import { buildVehicle } from "@test/builders/vehicles";

const SAVED_SCAN = { at: "2025-09-14T17:00:00.000Z", codes: ["P0420"] };

describe("OBD2 scan", () => {
  it("shows a saved code on the vehicle", async () => {
    const { user } = await openPickupOffline();
    await pairAndScan(user);

    await pressButton(user, "Save");

    expect(await screen.findByText("Cylinder 1 misfire · scanned today")).toBeOnTheScreen();
  });

  it("adds the tasks to the job that it was started from", async () => {
    const { user } = await openJob();
    await pairAndScan(user);

    await pressButton(user, "Save and add tasks");

    expect(await screen.findByText("Diagnose P0301: Cylinder 1 misfire")).toBeOnTheScreen();
  });

  it("starts from a job with several vehicles, for the one that is pressed", async () => {
    const vehicleIds = [randomUUID(), randomUUID()];
    const { user } = await openJob({ vehicleIds }, async (tx) => {
      await createRecord(tx, "vehicle", buildVehicle({ model: "Civic" }), vehicleIds[0]);
      await createRecord(tx, "vehicle", buildVehicle({ model: "Pilot" }), vehicleIds[1]);
    });

    await pressButton(user, /^Scan .*Pilot/);

    await screen.findByText("Pair your adapter");
    expect(screen.getByText(/Pilot/)).toBeOnTheScreen();
  });

  it("warns about the VIN of another vehicle", async () => {
    const { user, standIns } = await openPickupOffline();
    standIns.bluetooth.setVehicle("sedan");

    await pairAndScan(user);

    expect(await screen.findByText(/different vehicle.*1G4HP52K54U140937/)).toBeOnTheScreen();
  });

  it("keeps the scans before and after clearing", async () => {
    const { user } = await openPickupOffline();
    await pairAndScan(user);

    await pressButton(user, /Clear codes/);
    await pressButton(user, "Save and clear");
    await pressButton(user, "Save scan");

    await pressButton(user, "Scans");
    expect(await screen.findByText("P0301, P0171")).toBeOnTheScreen();
    expect(screen.getByText(/After clearing/)).toBeOnTheScreen();
  });

  it("asks before discarding an unsaved scan", async () => {
    const { user } = await openPickupOffline();
    await pairAndScan(user);
    await screen.findByText("2 codes found");

    await pressButton(user, "Close");

    expect(await screen.findByText("Discard this scan?")).toBeOnTheScreen();
  });

  it("falls back to manual entry when permission is denied", async () => {
    const { user, standIns } = await openPickupOffline();
    standIns.bluetooth.setFault("permissionDenied");
    await pressButton(user, "Scan OBD2");
    await screen.findByRole("button", { name: "Open settings" });

    await pressButton(user, "Enter codes");
    await fillField(user, "Stored codes", "p0455");
    await pressButton(user, "Save scan");

    expect(await screen.findByText("Large fuel vapor leak")).toBeOnTheScreen();
  });
});

describe("saved scan", () => {
  async function openSavedScan() {
    const { user } = await openPickupOffline(SAVED_SCAN);
    await pressText(user, "P0420");
    await screen.findByText("1 code found");
    return user;
  }

  it("creates a job from its codes", async () => {
    const user = await openSavedScan();

    await pressButton(user, "Create job from codes");

    expect(await screen.findByText(/^Diagnose P0420: Catalytic/)).toBeOnTheScreen();
  });

  it("can be corrected", async () => {
    const user = await openSavedScan();
    await pressButton(user, "Edit scan");
    await fillField(user, "Stored codes", "P0430");

    await pressButton(user, "Save scan");

    expect(await screen.findByText("Catalytic converter is weak, bank 2")).toBeOnTheScreen();
  });

  it("can be deleted", async () => {
    const user = await openSavedScan();

    await pressMenuAction(user, /Delete scan/);

    expect(await screen.findByText("Not scanned yet")).toBeOnTheScreen();
  });
});
