import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { openJob, renderAppWithJob } from "@test/actions/job-actions";
import {
  fillField,
  openTab,
  pickOption,
  pressButton,
  pressMenuAction,
  selectOption,
} from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildBlueprint } from "@test/builders/templates";
import { buildVehicle } from "@test/builders/vehicles";

describe("Use my location", () => {
  async function openNewJobForm() {
    const app = await renderAppWithJob();
    await pressButton(app.user, "New job");
    return app;
  }

  it("fills in the coordinates without a connection", async () => {
    const { user, standIns } = await openNewJobForm();
    standIns.location.setPosition({ lat: 40, lng: -100 });

    await pressButton(user, "Use my location");

    expect(await screen.findByDisplayValue("40.00000, -100.00000")).toBeOnTheScreen();
  });

  it("links to the settings when permission is denied", async () => {
    const { user, standIns } = await openNewJobForm();
    standIns.location.setPermission("denied");

    await pressButton(user, "Use my location");

    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });
});

describe("jobs list", () => {
  it("widens a search that no open job matches", async () => {
    const { user } = await renderAppWithJob({ status: "cancelled" });
    await openTab(user, "Jobs");
    await fillField(user, "Search jobs", "dana");

    await pressButton(user, "Search all jobs");

    expect(await screen.findByText("Front brakes")).toBeOnTheScreen();
  });

  it("says that no job is open when no filter was chosen", async () => {
    const { user } = await renderAppWithJob({ status: "cancelled" });

    await openTab(user, "Jobs");

    expect(await screen.findByText("No open jobs")).toBeOnTheScreen();
  });

  it("filters by type", async () => {
    const { user } = await renderAppWithJob({ type: "custom" });
    await openTab(user, "Jobs");

    await pressButton(user, "Filter by type");
    await pressButton(user, "Fleet Service");

    expect(await screen.findByText("No jobs match")).toBeOnTheScreen();
  });
});

describe("job form", () => {
  it("creates the client and the vehicle in place", async () => {
    const { user } = await renderApp({ online: false });
    await pressButton(user, /Book your first job/);

    await pressButton(user, "Client");
    await pressButton(user, "New client");
    await fillField(user, "Name", "Lee");
    await pressButton(user, "Save client");
    await pressButton(user, "Vehicles");
    await pressButton(user, "New vehicle");
    await fillField(user, "Year", "2014");
    await fillField(user, "Make", "Ford");
    await fillField(user, "Model", "F-150");
    await pressButton(user, "Save vehicle");
    await fillField(user, "Title", "No start");
    await pressButton(user, "Save job");

    expect(await screen.findByText("Lee · 2014 Ford F-150")).toBeOnTheScreen();
  });

  it("replaces the default address and vehicle when the client changes", async () => {
    const { user } = await renderAppWithJob();
    await pressButton(user, "New job");
    await pickOption(user, "Client", /Dana Ruiz/);

    await pickOption(user, "Client", /Mia Chen/);

    expect(await screen.findByLabelText("Address")).toHaveDisplayValue("7 Lakeview Dr");
    expect(screen.getByText("Choose a vehicle")).toBeOnTheScreen();
  });

  it("applies one template to all of a fleet's vehicles", async () => {
    const { user } = await renderAppWithJob({}, async (tx, { data: { clientId } }) => {
      await createRecord(tx, "vehicle", buildVehicle({ clientId }));
      await createRecord(
        tx,
        "blueprint",
        buildBlueprint({ title: "Oil change", steps: ["Drain", "Refill"] }),
      );
    });
    await pressButton(user, "New job");
    await pickOption(user, "Client", /Dana Ruiz/);

    await selectOption(user, "Fleet Service");
    await pressButton(user, "Select all 2 vehicles");
    await pickOption(user, "Blueprint", /Oil change/);
    await pressButton(user, "Save job");

    expect(await screen.findAllByText("0 of 2 tasks")).toHaveLength(2);
  });

  it("keeps a typed address when the client changes", async () => {
    const { user } = await renderAppWithJob();
    await pressButton(user, "New job");
    await fillField(user, "Address", "Office lot");

    await pickOption(user, "Client", /Mia Chen/);

    expect(await screen.findByLabelText("Address")).toHaveDisplayValue("Office lot");
  });
});

describe("job detail", () => {
  it("starts a scheduled job", async () => {
    const { user } = await openJob({ status: "scheduled" });

    await pressButton(user, "Start job");

    expect(await screen.findByText("In progress")).toBeOnTheScreen();
  });

  it("opens a blank invoice for a finished job with nothing to bill", async () => {
    const { user } = await openJob();

    await pressButton(user, "Finish and invoice");

    expect(await screen.findByText("New invoice")).toBeOnTheScreen();
  });

  it("restores a deleted job with Undo", async () => {
    const { user } = await openJob({ status: "scheduled" });
    await pressMenuAction(user, "Delete job");
    await screen.findByText("No jobs today");

    await pressButton(user, "Undo");

    expect(await screen.findByText("Front brakes")).toBeOnTheScreen();
  });
});
