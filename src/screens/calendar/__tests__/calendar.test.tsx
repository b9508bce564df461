import { act, screen, waitFor } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { setMirrorEnabled } from "@/database/repositories/schedule/calendar-mirror";
import { toInstant, toLocalDate } from "@/domain/dates";
import { createVisitInterval } from "@/domain/schedule/calendar";
import { submitAccountDeletion } from "@test/actions/account-actions";
import {
  fillField,
  openFromMore,
  pickDateOrTime,
  pickOption,
  pressButton,
  toggleSwitch,
} from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { buildAppointment } from "@test/builders/schedule";

const today = toLocalDate(new Date());

async function seedVisits(tx) {
  const { id: clientId } = await createRecord(tx, "client", buildClient({ name: "Dana Ruiz" }));
  const interval = createVisitInterval(toInstant(today, "13:00"), 45);
  await createRecord(tx, "job", buildJob({ clientId, scheduledAt: toInstant(today, "09:00") }));
  await createRecord(tx, "job", buildJob({ clientId, title: "Timing belt" }));
  await createRecord(
    tx,
    "appointment",
    buildAppointment({ clientId, title: "Estimate", ...interval }),
  );
}

async function renderCalendar() {
  const app = await renderApp({ seed: seedVisits });
  await openFromMore(app.user, "Calendar");
  await screen.findByText("2 visits · 1h 45m");
  return app;
}

async function rescheduleBrakes(user, time) {
  await pressButton(user, /^Front brakes/);
  await pressButton(user, "Reschedule");
  await pickDateOrTime(user, "Time", time);
  await pressButton(user, "Book this time");
}

async function enableMirror(user) {
  await pressButton(user, "Phone calendar");
  await toggleSwitch(user, "Show visits in my calendar");
}

it("jumps to a date", async () => {
  const { user } = await renderCalendar();

  await pickDateOrTime(user, "Jump to a date", "2020-03-10");

  expect(await screen.findByText("Nothing booked. Tap a time to book it.")).toBeOnTheScreen();
  expect(screen.getByText("Tuesday, March 10")).toBeOnTheScreen();
});

it("books an appointment in the pressed slot", async () => {
  const { user } = await renderCalendar();
  await pressButton(user, /at 3 PM$/);
  await pressButton(user, /An estimate, a quick look/);
  await pickOption(user, "Client", /Dana Ruiz/);

  await pressButton(user, "Save appointment");

  expect(await screen.findByLabelText(/^Appointment.*3:00 PM – 4:00 PM/)).toBeOnTheScreen();
});

it("warns in the job form when the pressed slot is partly taken", async () => {
  const { user } = await renderCalendar();
  await pressButton(user, /at 1 PM$/);

  await pressButton(user, /New job/);

  expect(await screen.findByText("Overlaps Estimate (1:00 PM – 1:45 PM).")).toBeOnTheScreen();
});

it("leaves a finished job out of the overlap warning", async () => {
  const { user, database } = await renderCalendar();
  const finishedJob = buildJob({ scheduledAt: toInstant(today, "13:30"), status: "completed" });
  await act(() => database.write((tx) => createRecord(tx, "job", finishedJob)));
  await pressButton(user, /at 1 PM$/);

  await pressButton(user, /New job/);

  expect(await screen.findByText("Overlaps Estimate (1:00 PM – 1:45 PM).")).toBeOnTheScreen();
});

it("books an unscheduled job", async () => {
  const { user } = await renderCalendar();
  await pressButton(user, /at 3 PM$/);
  await pressButton(user, /Job to schedule/);
  await pressButton(user, /Timing belt/);

  await pressButton(user, "Book this time");

  expect(await screen.findByLabelText(/^Timing belt.*3:00 PM – 4:00 PM/)).toBeOnTheScreen();
});

it("flags visits that a reschedule makes overlap", async () => {
  const { user } = await renderCalendar();

  await rescheduleBrakes(user, "12:30");

  expect(await screen.findByText("2 visits overlap")).toBeOnTheScreen();
});

it("undoes a reschedule", async () => {
  const { user } = await renderCalendar();
  await rescheduleBrakes(user, "11:00");
  await screen.findByLabelText(/^Front brakes.*11:00 AM –/);

  await pressButton(user, "Undo");

  expect(await screen.findByLabelText(/^Front brakes.*9:00 AM –/)).toBeOnTheScreen();
});

it("replaces an appointment with a job at the same time", async () => {
  const { user } = await renderCalendar();
  await pressButton(user, /^Estimate/);
  await pressButton(user, "Edit");
  await pressButton(user, "Make it a job");

  await pressButton(user, "Save job");
  await pressButton(user, "Back");

  expect(
    await screen.findByLabelText(/^Estimate.*1:00 PM – 1:45 PM · Scheduled$/),
  ).toBeOnTheScreen();
  expect(screen.getByText("2 visits · 1h 45m")).toBeOnTheScreen();
});

it("deletes an appointment that has unsaved changes", async () => {
  const { user } = await renderCalendar();
  await pressButton(user, /^Estimate/);
  await pressButton(user, "Edit");
  await fillField(user, "Title", "Second opinion");

  await pressButton(user, "Delete appointment");

  expect(await screen.findByText("1 visit · 1h")).toBeOnTheScreen();
});

describe("phone calendar", () => {
  it("stays off and links to settings when permission is denied", async () => {
    const { user, standIns } = await renderCalendar();
    standIns.calendar.setPermitted(false);

    await enableMirror(user);

    expect(await screen.findByText("Open settings")).toBeOnTheScreen();
    expect(screen.getByRole("switch")).not.toBeChecked();
  });

  it("receives the visits when it is turned on", async () => {
    const { user, standIns } = await renderCalendar();

    await enableMirror(user);

    await waitFor(() => expect(standIns.calendar.getEvents()).toHaveLength(2));
  });

  it("loses its events when the account is deleted", async () => {
    const { user, standIns } = await renderApp({
      seed: async (tx) => {
        await seedVisits(tx);
        await setMirrorEnabled(tx, true);
      },
    });
    await waitFor(() => expect(standIns.calendar.getEvents()).toHaveLength(2));

    await submitAccountDeletion(user);

    await screen.findByText("Your account is deleted");
    expect(standIns.calendar.getEvents()).toEqual([]);
  });
});
