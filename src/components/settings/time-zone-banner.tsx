import { Banner } from "@/components/shared/banner";
import { getLocalTimeZone } from "@/domain/dates";
import { useUpdateSettings } from "@/hooks/settings/use-settings";

interface TimeZoneBannerProps {
  /** The stored zone, in which the server dates the payments made through a link. */
  timeZone?: string;
}

/** "America/Los_Angeles" gives "Los Angeles time". */
function formatTimeZone(timeZone: string): string {
  return `${timeZone.replace(/.*\//, "").replaceAll("_", " ")} time`;
}

/** Offers the phone's time zone when the business has another. */
export function TimeZoneBanner({ timeZone }: TimeZoneBannerProps) {
  const updateSettings = useUpdateSettings();
  const localTimeZone = getLocalTimeZone();
  if (!timeZone || timeZone === localTimeZone) return null;

  return (
    <Banner
      tone="info"
      icon="schedule"
      message={`Link payments are dated in ${formatTimeZone(timeZone)}. This phone is on ${formatTimeZone(localTimeZone)}.`}
      action={{
        label: "Switch",
        onPress: () => updateSettings.mutate({ business: { timeZone: localTimeZone } }),
      }}
    />
  );
}
