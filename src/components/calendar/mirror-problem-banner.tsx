import { Banner } from "@/components/shared/banner";
import { PermissionBanner } from "@/components/shared/permission-banner";
import { useIsMirrorEnabled, useSetMirrorEnabled } from "@/hooks/calendar/use-calendar-mirror";
import { useCalendarMirrorStore } from "@/stores/calendar-mirror-store";

interface MirrorProblemBannerProps {
  /** Set after the permission request was refused, which leaves mirroring disabled. */
  isRequestDenied?: boolean;
}

/** Renders nothing while the device calendar is up to date. */
export function MirrorProblemBanner({ isRequestDenied }: MirrorProblemBannerProps) {
  const problem = useCalendarMirrorStore((state) => state.problem);
  const isEnabled = useIsMirrorEnabled();
  const setEnabled = useSetMirrorEnabled();

  switch (isRequestDenied ? "denied" : problem) {
    case "denied":
      return <PermissionBanner message="Calendar access is off. Visits show only here." />;
    case "hidden":
      return (
        <Banner
          tone="warning"
          message="Jackstand is hidden in your calendar app. Show it there to keep it up to date."
        />
      );
    case "failed":
      return (
        <Banner
          tone="danger"
          message="Couldn't update your phone's calendar."
          // Saving the switch starts a new run, even if its value is the same.
          action={{ label: "Try again", onPress: () => setEnabled.mutate(isEnabled) }}
        />
      );
    default:
      return null;
  }
}
