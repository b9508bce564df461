import { Banner } from "@/components/shared/banner";
import { PermissionBanner } from "@/components/shared/permission-banner";
import { formatRouteMiles } from "@/domain/schedule/stops";
import type { RouteBuildResult } from "@/hooks/route/use-build-route";

interface RouteResultBannersProps {
  result: RouteBuildResult;
  onUndo: () => void;
}

export function RouteResultBanners({ result, onUndo }: RouteResultBannersProps) {
  const { routableStopCount, savedMiles, locationStatus } = result;

  if (routableStopCount < 2) {
    // Android geocodes nothing without the permission.
    return locationStatus === "denied" ? (
      <PermissionBanner message="Location access is off. Turn it on and check the addresses, or use the arrows." />
    ) : (
      <Banner
        tone="info"
        message="A route needs two upcoming stops with a known address. Check the addresses, or use the arrows."
      />
    );
  }

  const origin = locationStatus === "available" ? " from where you are" : "";
  return (
    <>
      {savedMiles > 0 ? (
        <Banner
          tone="success"
          message={`Saves ${formatRouteMiles(savedMiles)} of direct distance${origin}`}
          action={{ label: "Undo", onPress: onUndo }}
        />
      ) : (
        <Banner tone="success" message="No shorter order found. Nothing changed." />
      )}
      {locationStatus === "denied" && (
        <PermissionBanner message="Location access is off, so the route starts at a stop." />
      )}
      {locationStatus === "unavailable" && (
        <Banner
          tone="neutral"
          icon="location-off"
          message="Couldn't find where you are, so the route starts at a stop. Check that location is on."
        />
      )}
    </>
  );
}
