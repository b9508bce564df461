import { randomUUID } from "node:crypto";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { setVehicleStatus } from "@/database/repositories/jobs/fleet";
import { toInstant } from "@/domain/dates";
import { openJob, renderAppWithJob } from "@test/actions/job-actions";
import { fillField, pressButton, selectOption, toggleCheckbox } from "@test/actions/screen-actions";
import { setClock } from "@test/app/clock";
import { buildLineItem } from "@test/builders/documents";
import { buildJobPart } from "@test/builders/inventory";
import { buildTask } from "@test/builders/jobs";
import { buildTimeEntry } from "@test/builders/time";
import { buildVehicle } from "@test/builders/vehicles";

const IN_PROGRESS = { status: "in_progress" };

afterEach(() => jest.useRealTimers());

function seedTimer(tx, job) {
  const start = toInstant("2027-01-08", "09:00");
  return createRecord(
    tx,
    "timeEntry",
    buildTimeEntry({ jobId: job?.id, start, end: undefined, minutes: 0 }),
  );
}

describe("timer", () => {
  it("is still running from its start after a restart", async () => {
    setClock("09:00");
    const { restartApp } = await renderAppWithJob(IN_PROGRESS, seedTimer);

    setClock("10:05");
    await restartApp();

    expect(await screen.findByText("1:05:00")).toBeOnTheScreen();
  });

  it("keeps the screen awake until it stops", async () => {
    const { user, standIns } = await renderAppWithJob(IN_PROGRESS, seedTimer);
    await waitFor(() => expect(standIns.keepAwake.isScreenKeptAwake()).toBe(true));

    await pressButton(user, "Stop timer: Front brakes");

    await waitFor(() => expect(standIns.keepAwake.isScreenKeptAwake()).toBe(false));
  });

  it("shows and flags two that are running", async () => {
    await renderAppWithJob(IN_PROGRESS, async (tx, job) => {
      await seedTimer(tx, job);
      await seedTimer(tx, undefined);
    });

    expect(await screen.findByText(/2 timers overlap/)).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^Stop timer/ })).toHaveLength(2);
  });
});

describe("job tabs", () => {
  it("adds a task for each line that is not blank", async () => {
    const { user } = await openJob();
    await pressButton(user, "Add task");
    await fillField(user, "Task", "Replace rotors\n\nFit pads");

    await pressButton(user, "Add to list");

    expect(await screen.findByRole("checkbox", { name: /Fit pads/ })).toBeOnTheScreen();
    expect(screen.getAllByRole("checkbox")).toHaveLength(2);
  });

  it("counts checked tasks as a percentage", async () => {
    const { user } = await openJob({}, async (tx, { id: jobId }) => {
      await createRecord(tx, "task", buildTask({ jobId, title: "Replace rotors" }));
      await createRecord(tx, "task", buildTask({ jobId, title: "Fit pads" }));
    });

    await toggleCheckbox(user, /Fit pads/);

    expect(await screen.findByText("50% done")).toBeOnTheScreen();
  });

  it("prices a manual entry at its own rate", async () => {
    const { user } = await openJob();
    await selectOption(user, "Time");

    await pressButton(user, "Add time");
    await fillField(user, "Minutes", "50");
    await fillField(user, "Hourly rate", "95");
    await pressButton(user, "Save time");

    expect(await screen.findByText("$79.17 billable")).toBeOnTheScreen();
  });

  it("keeps the older version of a conflict in the timeline", async () => {
    const { user } = await openJob({}, (tx, job) =>
      createRecord(tx, "syncConflict", { ...job, entity: "job", revision: randomUUID() }),
    );

    await selectOption(user, "Timeline");

    expect(await screen.findByText("Older version to review")).toBeOnTheScreen();
  });

  it("shows saved repair notes", async () => {
    const { user } = await openJob();
    await pressButton(user, "Edit repair notes");
    await fillField(user, "Cause", "Seized slide pin");

    await pressButton(user, "Save notes");

    expect(await screen.findByText("Seized slide pin")).toBeOnTheScreen();
  });

  it("prints the repair notes on the work order", async () => {
    const { user, standIns } = await openJob({ cause: "Seized slide pin" });

    await pressButton(user, "Print or send");
    await pressButton(user, "Print work order");

    await waitFor(() =>
      expect(standIns.print.previewedDocuments[0].markup).toContain("Seized slide pin"),
    );
  });
});

describe("Fleet Service", () => {
  const vehicleIds = [randomUUID(), randomUUID()];
  let jobId: string;

  function openFleetJob() {
    return openJob(
      { type: "fleet_service", vehicleIds },
      async (tx, { id, data: { clientId } }) => {
        jobId = id;
        for (const vehicleId of vehicleIds) {
          await createRecord(tx, "vehicle", buildVehicle({ clientId }), vehicleId);
        }
      },
    );
  }

  it("moves on to the next vehicle when one is done", async () => {
    const { user } = await openFleetJob();
    await pressButton(user, "Next vehicle");

    await pressButton(user, "Done, next");

    expect(await screen.findByText("Vehicle 2 of 2")).toBeOnTheScreen();
  });

  it("does not move on to a vehicle that was finished since the last render", async () => {
    const { user, database } = await openFleetJob();
    await pressButton(user, "Next vehicle");
    const button = await screen.findByRole("button", { name: "Done, next" });

    void database.write((tx) => setVehicleStatus(tx, { jobId, vehicleId: vehicleIds[1] }, "done"));
    await fireEvent.press(button);

    await waitFor(() => expect(screen.queryByText("Vehicle 1 of 2")).not.toBeOnTheScreen());
    expect(screen.queryByText("Vehicle 2 of 2")).not.toBeOnTheScreen();
  });

  it.each(["520000", "520,000"])("warns of the extra digit in a reading of %s", async (text) => {
    const { user } = await openFleetJob();
    await pressButton(user, "Next vehicle");
    await pressButton(user, /Enter odometer/);

    await fillField(user, "Odometer", text);

    expect(await screen.findByText(/Check for an extra digit/)).toBeOnTheScreen();
  });

  it("adds a part to each vehicle at once", async () => {
    const { user } = await openFleetJob();
    await selectOption(user, "Parts");
    await pressButton(user, /Bought for this job/);
    await fillField(user, "Part name", "Oil filter");
    await fillField(user, "Cost each", "6");

    await selectOption(user, "Each vehicle");
    await pressButton(user, "Add to job");

    expect(await screen.findAllByText("Oil filter")).toHaveLength(2);
  });

  it("asks before billing vehicles that are still to do", async () => {
    const { user } = await openFleetJob();
    await screen.findByText("0 of 2 vehicles done");

    await pressButton(user, "Finish and invoice");

    expect(await screen.findByText("2 vehicles still to do")).toBeOnTheScreen();
  });
});

describe("Finish and invoice", () => {
  it("reaches a paid cash invoice in three taps", async () => {
    const { user } = await openJob({}, async (tx, { id: jobId }) => {
      await createRecord(tx, "timeEntry", buildTimeEntry({ jobId }));
      await createRecord(tx, "jobPart", buildJobPart({ jobId }));
    });

    await pressButton(user, "Finish and invoice");
    await pressButton(user, "Record payment");
    await pressButton(user, /^Record \$/);

    expect(await screen.findByText(/^Paid in full/)).toBeOnTheScreen();
  });

  it("offers a part that the flat rate does not cover", async () => {
    const { user } = await openJob(
      { flatRateLineItems: [buildLineItem({ kind: "part" })] },
      (tx, { id: jobId }) =>
        createRecord(tx, "jobPart", buildJobPart({ jobId, name: "Drain plug" })),
    );
    await pressButton(user, "Finish and invoice");
    await screen.findByText(/isn't on this invoice/);

    await pressButton(user, "Bill Drain plug");

    expect(await screen.findByText("Added to INV-00001")).toBeOnTheScreen();
  });
});
