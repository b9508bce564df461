import { randomUUID } from "node:crypto";

import { createRecord, deleteRecord, updateRecord } from "@/database/records";
import { setMirrorEnabled } from "@/database/repositories/schedule/calendar-mirror";
import { addDays, toInstant } from "@/domain/dates";
import { createStandInCalendar } from "@dev/stand-ins/stand-in-calendar";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { openTestDatabase } from "@test/storage/test-database";

import {
  MIRRORED_FUTURE_DAYS,
  MIRRORED_PAST_DAYS,
  reconcileCalendar,
  removeMirroredEvents,
} from "../calendar-mirror";

const TODAY = "2027-01-08";
const START = toInstant(TODAY, "09:00");
const LATER_START = toInstant(TODAY, "14:00");
const [ACCOUNT_ID, CLIENT_ID, JOB_ID] = [randomUUID(), randomUUID(), randomUUID()];
const DAY_RANGE = { startInstant: toInstant(TODAY), endInstant: toInstant(TODAY, "23:59") };

let calendar;
let devices;
let device;

function setMirroring(target, isEnabled) {
  return target.database.write((tx) => setMirrorEnabled(tx, isEnabled));
}

/** Every device holds the same version of the job, as it does after a sync. */
async function createDevice({ hasJob = true, deviceCalendar = calendar } = {}) {
  const database = await openTestDatabase({ getNow: () => new Date(START) });
  const adapters = { calendar: deviceCalendar, createId: randomUUID };
  const context = { accountId: ACCOUNT_ID, adapters, database };
  devices.push(context);
  if (hasJob) {
    await database.write(async (tx) => {
      await createRecord(tx, "client", buildClient({ name: "Dana Ruiz" }), CLIENT_ID);
      const job = buildJob({ clientId: CLIENT_ID, scheduledAt: START, address: "418 Alder St" });
      await createRecord(tx, "job", job, JOB_ID);
    });
  }
  await setMirroring(context, true);
  return context;
}

function updateJob(changes) {
  return device.database.write((tx) => updateRecord(tx, "job", JOB_ID, changes));
}

beforeEach(async () => {
  calendar = createStandInCalendar();
  devices = [];
  device = await createDevice();
  await reconcileCalendar(device, TODAY);
});

afterEach(() => Promise.all(devices.map(({ database }) => database.close())));

describe("following visits", () => {
  it("creates an event for a visit", () => {
    expect(calendar.getEvents()).toMatchObject([
      {
        title: "Front brakes · Dana Ruiz",
        start: START,
        end: toInstant(TODAY, "10:00"),
        location: "418 Alder St",
      },
    ]);
  });

  it("moves the event of a rescheduled visit", async () => {
    await updateJob({ scheduledAt: LATER_START });

    await reconcileCalendar(device, TODAY);

    expect(calendar.getEvents()).toMatchObject([{ start: LATER_START }]);
  });

  it.each([
    ["cancelled", () => updateJob({ status: "cancelled" })],
    ["unscheduled", () => updateJob({ scheduledAt: undefined })],
    ["deleted", () => device.database.write((tx) => deleteRecord(tx, "job", JOB_ID))],
    [
      "moved past the mirrored dates",
      () => updateJob({ scheduledAt: toInstant(addDays(TODAY, MIRRORED_FUTURE_DAYS + 1)) }),
    ],
  ])("removes the event of a job that was %s", async (_name, changeJob) => {
    await changeJob();

    await reconcileCalendar(device, TODAY);

    expect(calendar.getEvents()).toEqual([]);
  });

  it("removes an event that is older than the mirrored dates", async () => {
    await reconcileCalendar(device, addDays(TODAY, MIRRORED_PAST_DAYS + 1));

    expect(calendar.getEvents()).toEqual([]);
  });

  it("restores an event that was deleted by hand", async () => {
    const [event] = await calendar.listEvents(DAY_RANGE);
    await event.delete();

    await reconcileCalendar(device, TODAY);

    expect(calendar.getEvents()).toHaveLength(1);
  });

  it("reports a hidden calendar", async () => {
    calendar.setHidden(true);

    expect(await reconcileCalendar(device, TODAY)).toBe("hidden");
  });

  it("reports a revoked permission", async () => {
    calendar.setPermitted(false);

    expect(await reconcileCalendar(device, TODAY)).toBe("denied");
  });
});

describe("duplicates", () => {
  function addSecondJob() {
    return device.database.write((tx) =>
      createRecord(tx, "job", buildJob({ scheduledAt: LATER_START })),
    );
  }

  it("creates none after a run that stopped right after creating an event", async () => {
    await addSecondJob();
    const { createEvent } = calendar;
    jest.spyOn(calendar, "createEvent").mockImplementationOnce(async (details) => {
      await createEvent(details);
      throw new Error("Process terminated");
    });
    await expect(reconcileCalendar(device, TODAY)).rejects.toThrow("Process terminated");

    await reconcileCalendar(device, TODAY);

    expect(calendar.getEvents()).toHaveLength(2);
  });

  it("creates none in concurrent runs", async () => {
    await addSecondJob();

    await Promise.all([reconcileCalendar(device, TODAY), reconcileCalendar(device, TODAY)]);

    expect(calendar.getEvents()).toHaveLength(2);
  });

  it("creates none after a reinstall", async () => {
    const expectedEvents = calendar.getEvents();

    await reconcileCalendar(await createDevice(), TODAY);

    expect(calendar.getEvents()).toEqual(expectedEvents);
  });

  it("creates none in a hidden calendar, whose events cannot be listed", async () => {
    calendar.setHidden(true);

    await reconcileCalendar(device, TODAY);

    expect(calendar.getEvents()).toHaveLength(1);
  });
});

describe("two devices on one cloud calendar", () => {
  it("keeps the same event on both after each has created one", async () => {
    const otherCalendar = createStandInCalendar();
    const otherDevice = await createDevice({ deviceCalendar: otherCalendar });
    await reconcileCalendar(otherDevice, TODAY);
    await calendar.createEvent(otherCalendar.getEvents()[0]);
    await otherCalendar.createEvent(calendar.getEvents()[0]);

    await reconcileCalendar(device, TODAY);
    await reconcileCalendar(otherDevice, TODAY);

    expect(calendar.getEvents()).toHaveLength(1);
    expect(otherCalendar.getEvents()).toEqual(calendar.getEvents());
  });

  it("keeps the event of a job that a device has yet to pull", async () => {
    await reconcileCalendar(await createDevice({ hasJob: false }), TODAY);

    expect(calendar.getEvents()).toHaveLength(1);
  });

  it("does not revert an event to an older version of its job", async () => {
    const outdatedDevice = await createDevice();
    await updateJob({ scheduledAt: LATER_START });
    await reconcileCalendar(device, TODAY);

    await reconcileCalendar(outdatedDevice, TODAY);

    expect(calendar.getEvents()).toMatchObject([{ start: LATER_START }]);
  });
});

describe("removal", () => {
  it("keeps only the user's own events after switching off", async () => {
    const ownEvent = { title: "Lunch", start: START, end: LATER_START, location: "", notes: "" };
    await calendar.createEvent(ownEvent);
    await setMirroring(device, false);

    await reconcileCalendar(device, TODAY);

    expect(calendar.getEvents()).toEqual([ownEvent]);
  });

  it("resumes after a failure", async () => {
    await setMirroring(device, false);
    jest.spyOn(calendar, "listEvents").mockRejectedValueOnce(new Error("Provider unavailable"));
    await expect(reconcileCalendar(device, TODAY)).rejects.toThrow("Provider unavailable");

    await reconcileCalendar(device, TODAY);

    expect(calendar.getEvents()).toEqual([]);
  });

  it("does not repeat for events that another device writes later", async () => {
    await setMirroring(device, false);
    await reconcileCalendar(device, TODAY);
    await reconcileCalendar(await createDevice(), TODAY);

    await reconcileCalendar(device, TODAY);

    expect(calendar.getEvents()).toHaveLength(1);
  });

  it("keeps the events of another account", async () => {
    await removeMirroredEvents(calendar, randomUUID(), TODAY);

    expect(calendar.getEvents()).toHaveLength(1);
  });
});
