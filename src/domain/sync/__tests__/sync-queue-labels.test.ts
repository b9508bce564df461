import { formatWaitingTime } from "../sync-queue-labels";

it.each([
  ["2027-01-09T12:00:00.000Z", "Just now"],
  ["2027-01-08T10:55:00.000Z", "Waiting 1h 5m"],
  ["2027-01-05T09:00:00.000Z", "Waiting 3 days"],
])("describes a change saved at %s as %s", (savedAt, expected) => {
  expect(formatWaitingTime(savedAt, "2027-01-08T12:00:00.000Z")).toBe(expected);
});
