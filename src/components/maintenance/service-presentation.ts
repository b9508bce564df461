import type { BadgeProps } from "@/components/shared/badge";
import type { IconName } from "@/components/shared/icon";
import type { ServiceDetail } from "@/database/repositories/maintenance/vehicle-services";
import { formatShortDate } from "@/domain/date-format";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import { describeService } from "@/domain/maintenance/service-format";
import { joinDetails } from "@/utils/text";

/** The first pattern that matches a service's name selects its icon. */
const SERVICE_ICONS: [RegExp, IconName][] = [
  [/\boil\b/i, "oil-barrel"],
  [/\b(tire|wheel|align)/i, "tire-repair"],
  [/battery/i, "battery-charging-full"],
  [/coolant|radiator/i, "thermostat"],
  [/fluid/i, "water-drop"],
  [/filter/i, "air"],
  [/spark|ignition/i, "bolt"],
  [/belt|chain/i, "all-inclusive"],
  [/brake|rotor/i, "album"],
  [/inspect/i, "fact-check"],
];

export function getServiceIcon(serviceName: string): IconName {
  return SERVICE_ICONS.find(([pattern]) => pattern.test(serviceName))?.[1] ?? "build";
}

function formatReminderState({ jobId, reminderList, sentAt }: ServiceDetail, today: LocalDate) {
  if (jobId) return "Booked";
  if (reminderList === "dismissed") return "Dismissed";
  return sentAt && `Sent ${formatShortDate(toLocalDate(sentAt), today)}`;
}

export function getServicePresentation(
  service: ServiceDetail,
  today: LocalDate,
): { badge: BadgeProps; caption: string } {
  const { summary, tone, detail } = describeService(service, today);
  return {
    badge: { label: summary, tone },
    caption: joinDetails([detail, formatReminderState(service, today)]),
  };
}
