import type { ReminderStatus } from "@/domain/entities";

/** Only the services in the "open" list are counted as due and raise notifications. */
export type ReminderList = "open" | "booked" | "dismissed";

export type ReminderFilter = "all" | "overdue" | "due" | "sent" | "booked" | "dismissed";

/**
 * A "done" reminder ends with the maintenance record that is saved with it. It is current again
 * only if that record was deleted, so it counts as open.
 */
export function getReminderList(
  status: ReminderStatus | undefined,
  { hasOpenJob }: { hasOpenJob: boolean },
): ReminderList {
  if (hasOpenJob) return "booked";
  return status === "dismissed" ? "dismissed" : "open";
}
