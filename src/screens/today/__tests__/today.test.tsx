import { screen, waitFor } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { getPeriodRange, toInstant, toInstantRange, toLocalDate } from "@/domain/dates";
import { renderAppWithJob } from "@test/actions/job-actions";
import { fillField, pressButton, pressText } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { buildQuote } from "@test/builders/quotes";
import { buildAppointment } from "@test/builders/schedule";
import { buildVehicle } from "@test/builders/vehicles";

/** In time order. From the stand-in's position, the shortest order is the reverse. */
const STOPS = [
  { title: "Far stop", time: "09:00", address: "7 Lakeview Dr" },
  { title: "Middle stop", time: "11:00", address: "2260 Quarry Rd" },
  { title: "Near stop", time: "13:00", address: "418 Alder St" },
];
const UNKNOWN_STOP = { title: "Unknown stop", time: "08:00", address: "1 Unmapped Rd" };

function renderDay({ stops = STOPS, online = true } = {}) {
  async function seedRecords(tx) {
    const clientData = buildClient({ name: "Dana Ruiz", phone: "(512) 555-0142" });
    const { id: clientId } = await createRecord(tx, "client", clientData);
    const vehicleData = { clientId, year: 2019, make: "Honda", model: "CR-V", plate: "8KJT204" };
    const vehicle = await createRecord(tx, "vehicle", buildVehicle(vehicleData));
    for (const { time, ...fields } of stops) {
      const scheduledAt = toInstant(toLocalDate(new Date()), time);
      await createRecord(
        tx,
        "job",
        buildJob({ ...fields, clientId, vehicleIds: [vehicle.id], scheduledAt }),
      );
    }
    await createRecord(tx, "invoice", buildInvoice({ clientId, number: "INV-00204" }));
    await createRecord(tx, "quote", buildQuote({ clientId, number: "Q-00204" }));
  }
  return renderApp({ seed: seedRecords, online });
}

function waitForRouteOrder(titles) {
  return waitFor(() => {
    const labels = screen
      .getAllByLabelText(/^Move .* up$/)
      .map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(titles.map((title) => `Move ${title} up`));
  });
}

describe("stops", () => {
  it("texts the current stop's client from On my way", async () => {
    const { user, standIns } = await renderDay();

    await pressButton(user, "On my way");

    await waitFor(() => expect(standIns.messaging.smsMessages).toHaveLength(1));
    expect(standIns.messaging.smsMessages[0].body).toContain("to work on your 2019 Honda CR-V");
  });

  it("calls a later stop's client from its menu", async () => {
    const { user, standIns } = await renderDay();
    await pressButton(user, "Actions for stop 2");

    await pressText(user, "(512) 555-0142");

    expect(standIns.linking.openedUrls).toEqual([expect.stringMatching(/^tel:.*5550142$/)]);
  });

  it("opens directions to the current stop", async () => {
    const { user, standIns } = await renderDay();
    await pressButton(user, "Navigate");

    await pressButton(user, "Just navigate");

    await waitFor(() =>
      expect(standIns.linking.openedUrls).toEqual([expect.stringContaining("7%20Lakeview%20Dr")]),
    );
  });

  it("opens the form of an appointment without a job", async () => {
    const { startInstant, endInstant } = toInstantRange(
      getPeriodRange(toLocalDate(new Date()), "day"),
    );
    const { user } = await renderApp({
      seed: async (tx) => {
        const { id: clientId } = await createRecord(tx, "client", buildClient());
        const fields = { clientId, title: "Estimate", start: startInstant, end: endInstant };
        await createRecord(tx, "appointment", buildAppointment(fields));
      },
    });

    await pressButton(user, "Open appointment");

    expect(await screen.findByDisplayValue("Estimate")).toBeOnTheScreen();
  });

  it("maps the stops once the phone is online", async () => {
    const { standIns } = await renderDay({ online: false });
    await screen.findByText("Next stop");

    standIns.network.setOnline(true);

    expect(await screen.findByLabelText("Direct distance: 5.4 mi")).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Marker at/)).toHaveLength(3);
  });
});

describe("a completed job", () => {
  it("counts as a stop that is done", async () => {
    await renderAppWithJob({ status: "completed" });

    expect(await screen.findByText("1 of 1 stop done")).toBeOnTheScreen();
  });

  it("leads from Ready to invoice to the completed jobs", async () => {
    const { user } = await renderAppWithJob({ status: "completed" });

    await pressButton(user, "See all");

    expect(await screen.findByRole("radio", { name: "Completed" })).toBeChecked();
  });
});

describe("Build route", () => {
  it("orders the stops from the current location and shows the saving", async () => {
    const { user } = await renderDay();

    await pressButton(user, "Build route");

    await waitForRouteOrder(["Near stop", "Middle stop", "Far stop"]);
    expect(await screen.findByText(/^Saves 4.9 mi of direct distance/)).toBeOnTheScreen();
  });

  it("marks each stop that follows one booked later", async () => {
    const { user } = await renderDay();

    await pressButton(user, "Build route");

    expect(await screen.findAllByText("Booked before stop 1")).toHaveLength(2);
  });

  it("restores the previous order on Undo", async () => {
    const { user } = await renderDay();
    await pressButton(user, "Build route");
    await waitForRouteOrder(["Near stop", "Middle stop", "Far stop"]);

    await pressButton(user, "Undo");

    await waitForRouteOrder(["Far stop", "Middle stop", "Near stop"]);
  });

  it("keeps a stop whose address is not found", async () => {
    const { user } = await renderDay({ stops: [UNKNOWN_STOP, ...STOPS] });

    await pressButton(user, "Build route");

    await waitForRouteOrder(["Near stop", "Middle stop", "Far stop", "Unknown stop"]);
    expect(screen.getByText("Address not found")).toBeOnTheScreen();
  });

  it("starts at the first stop and says so when location is denied", async () => {
    const [far, middle, near] = STOPS;
    const { user, standIns } = await renderDay({
      stops: [far, middle, { ...near, time: "10:00" }],
    });
    standIns.location.setPermission("denied");

    await pressButton(user, "Build route");

    expect(await screen.findByText(/^Location access is off/)).toBeOnTheScreen();
    await waitForRouteOrder(["Far stop", "Middle stop", "Near stop"]);
  });

  it("moves a stop with its arrow", async () => {
    const { user } = await renderDay();
    await pressButton(user, /^View route/);

    await pressButton(user, "Move Far stop down");

    await waitForRouteOrder(["Middle stop", "Far stop", "Near stop"]);
  });
});

describe("getting started", () => {
  it("marks a step done when its record exists", async () => {
    const { database } = await renderApp();
    await screen.findByText("1 of 5 steps");

    await database.write((tx) => createRecord(tx, "client", buildClient()));

    expect(await screen.findByLabelText("Add a client, done")).toBeOnTheScreen();
  });

  it("offers to import the first clients", async () => {
    const { user } = await renderApp();

    await pressButton(user, "Import clients from a spreadsheet");

    expect(await screen.findByText("Bring in a spreadsheet")).toBeOnTheScreen();
  });

  it("is hidden after the first invoice", async () => {
    const { database } = await renderApp();
    await screen.findByText("Getting started");

    await database.write((tx) => createRecord(tx, "invoice", buildInvoice()));

    await screen.findByText("No jobs today");
    expect(screen.queryAllByText("Getting started").length).toBe(0);
  });
});

describe("search", () => {
  it("finds clients, vehicles, jobs, invoices and quotes with one query", async () => {
    const { user } = await renderDay();
    await pressButton(user, "Search");

    await fillField(user, "Search everything", "204");

    const name = /^(Clients|Vehicles|Jobs|Invoices|Quotes)$/;
    expect(await screen.findAllByRole("header", { name })).toHaveLength(5);
  });

  it("names the company of a client that is found by it", async () => {
    const client = buildClient({ name: "Mia Chen", company: "Harbor Plumbing" });
    const { user } = await renderApp({ seed: (tx) => createRecord(tx, "client", client) });
    await pressButton(user, "Search");

    await fillField(user, "Search everything", "harbor");

    expect(await screen.findByRole("button", { name: /Mia Chen/ })).toHaveTextContent(
      /Harbor Plumbing/,
    );
  });

  it("lists the remaining matches of a kind under See all", async () => {
    const { user } = await renderDay({ stops: [UNKNOWN_STOP, ...STOPS] });
    await pressButton(user, "Search");
    await fillField(user, "Search everything", "stop");

    await pressButton(user, "See all jobs");

    expect(await screen.findByText("Unknown stop")).toBeOnTheScreen();
  });
});
