import { act, screen } from "@testing-library/react-native";

import { toInstant } from "@/domain/dates";
import { openPickupOffline, openPickupOwnerOffline, PICKUP } from "@test/actions/scan-actions";
import { fillField, pressButton } from "@test/actions/screen-actions";
import { clearAppStateListeners, setAppState } from "@test/app/app-state";
import { setClock } from "@test/app/clock";

async function openVehicleForm() {
  const app = await openPickupOwnerOffline();
  await pressButton(app.user, "Add vehicle");
  return app;
}

async function scanBarcode(user) {
  await pressButton(user, "Scan VIN barcode");
  await pressButton(user, "Simulate a scan");
}

describe("VIN capture", () => {
  it("fills in the VIN, year and make from a barcode", async () => {
    const { user } = await openVehicleForm();

    await scanBarcode(user);

    expect(screen.getByLabelText("VIN")).toHaveDisplayValue("1HGCM82633A004352");
    expect(screen.getByLabelText("Year")).toHaveDisplayValue("2003");
    expect(screen.getByLabelText("Make")).toHaveDisplayValue("Honda");
  });

  it("replaces an autofilled value but not a typed one when the VIN changes", async () => {
    const { user } = await openVehicleForm();
    await fillField(user, "Year", "1999");
    await scanBarcode(user);

    await fillField(user, "VIN", PICKUP.vin);

    expect(screen.getByLabelText("Year")).toHaveDisplayValue("1999");
    expect(screen.getByLabelText("Make")).toHaveDisplayValue("Ford");
  });

  it("names the owner of a VIN that is already on file", async () => {
    const { user } = await openVehicleForm();

    await fillField(user, "VIN", PICKUP.vin.toLowerCase());

    expect(await screen.findByText(/on file for Lee Okafor: 2014 Ford F-150/)).toBeOnTheScreen();
  });

  it("keeps scanning after a barcode without a VIN", async () => {
    const { user, standIns } = await openVehicleForm();
    standIns.barcodeScanner.setBarcodeText("225/65R17");

    await scanBarcode(user);

    expect(await screen.findByText("That barcode isn't a VIN")).toBeOnTheScreen();
  });

  it("links to the settings when camera access is denied", async () => {
    const { user, standIns } = await openVehicleForm();
    standIns.barcodeScanner.setCameraState("denied");
    await pressButton(user, "Scan VIN barcode");

    await pressButton(user, "Open settings");

    expect(standIns.linking.settingsOpenCount).toBe(1);
  });

  it("returns to the form for manual entry when the camera fails", async () => {
    const { user, standIns } = await openVehicleForm();
    standIns.barcodeScanner.setCameraState("broken");
    await pressButton(user, "Scan VIN barcode");
    await screen.findByText("The camera didn't start");

    await pressButton(user, "Type it");

    expect(screen.queryByText("Scan VIN")).not.toBeOnTheScreen();
  });
});

describe("an edited vehicle", () => {
  afterEach(() => jest.useRealTimers());

  it("saves a VIN with a wrong check digit after a warning", async () => {
    const { user } = await openPickupOffline();
    await pressButton(user, "Edit vehicle");
    await fillField(user, "VIN", "1hgcm82633a004325");
    await screen.findByText(/may have a typo/);

    await pressButton(user, "Save vehicle");

    expect(await screen.findByText("VIN 1HGCM82633A004325")).toBeOnTheScreen();
  });

  it("keeps typed text when the date changes", async () => {
    setClock("23:00");
    clearAppStateListeners();
    const { user } = await openPickupOffline();
    await pressButton(user, "Edit vehicle");
    await fillField(user, "Engine", "5.0L V8");

    jest.setSystemTime(new Date(toInstant("2027-01-09", "07:00")));
    await act(async () => setAppState("active"));

    expect(await screen.findByLabelText("Engine")).toHaveDisplayValue("5.0L V8");
  });
});
