import { type Instant, type LocalDate, toInstant } from "@/domain/dates";
import { formatCount, joinDetails } from "@/utils/text";

/** iOS discards scheduled notifications beyond this count. */
export const MAX_SCHEDULED_NOTIFICATIONS = 64;

const NOTIFICATION_TIME = "08:00";

/** What a tap opens: the vehicle `vehicleId`, or Reminders when it is absent. */
export interface NotificationTarget {
  vehicleId?: string;
}

export interface LocalNotification {
  at: Instant;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** The services that become due or overdue on `date`. */
interface DailyServiceChanges {
  date: LocalDate;
  dueCount: number;
  overdueCount: number;
  /** Present when the two counts add up to 1. */
  soleService?: { name: string; vehicleId: string; vehicleLabel: string };
}

export function buildDailyNotification({
  date,
  dueCount,
  overdueCount,
  soleService,
}: DailyServiceChanges): LocalNotification {
  const at = toInstant(date, NOTIFICATION_TIME);
  if (soleService) {
    const { name, vehicleId, vehicleLabel } = soleService;
    const title = `${name} ${overdueCount > 0 ? "overdue" : "due soon"}`;
    return { at, title, body: vehicleLabel, target: { vehicleId } };
  }
  return {
    at,
    title: `${formatCount(dueCount + overdueCount, "service")} to follow up`,
    body: joinDetails([
      overdueCount > 0 && `${overdueCount} now overdue`,
      dueCount > 0 && `${dueCount} due soon`,
    ]),
    target: {},
  };
}
