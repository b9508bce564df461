import { createDeviceNotifications } from "../device-notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock("expo-notifications");

let scheduledTitles;

beforeEach(() => {
  scheduledTitles = ["Stale"];
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledTitles = [];
  });
  library.scheduleNotificationAsync.mockImplementation(async ({ content }) => {
    scheduledTitles.push(content.title);
  });
});

function buildNotification(title, delayMs = 60_000) {
  return { title, body: "", target: {}, at: new Date(Date.now() + delayMs).toISOString() };
}

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reports %j as %s", async (response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDeviceNotifications().getPermission()).toBe(expectedPermission);
});

it("replaces the schedule with the notifications that are in the future", async () => {
  const notifications = [buildNotification("Past", -1000), buildNotification("Future")];

  await createDeviceNotifications().replaceScheduled(notifications);

  expect(scheduledTitles).toEqual(["Future"]);
});

it("leaves nothing scheduled when cleared during a replacement", async () => {
  const adapter = createDeviceNotifications();

  await Promise.all([adapter.replaceScheduled([buildNotification("Future")]), adapter.clearAll()]);

  expect(scheduledTitles).toEqual([]);
});

it("reports the tap that launched the app to the first subscriber only", () => {
  const response = { notification: { request: { content: { data: { vehicleId: "truck" } } } } };
  library.getLastNotificationResponse.mockReturnValue(response);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  const adapter = createDeviceNotifications();
  const listener = jest.fn();

  adapter.subscribeToTaps(listener);
  adapter.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ vehicleId: "truck" }]]);
});
