import { Badge } from "@/components/shared/badge";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { HeaderHeading } from "@/components/shared/header-heading";
import { ProgressBar } from "@/components/shared/progress-bar";
import { Screen } from "@/components/shared/screen";
import { SkeletonList } from "@/components/shared/skeleton-list";
import type { Vehicle } from "@/domain/entities";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import type { ScanController } from "@/obd/scan-controller";
import type { CompleteState, ScanState } from "@/obd/scan-state";
import { joinDetails } from "@/utils/text";

import { DeviceList } from "./device-list";
import { ScanFailureView } from "./scan-failure-view";
import { ScanProgress } from "./scan-progress";

const TITLES = { starting: "Starting…", discovering: "Pair your adapter", failed: "Scan stopped" };

interface ConnectionHeaderProps {
  state: Exclude<ScanState, CompleteState>;
  vehicle: Vehicle;
}

function ConnectionHeader({ state, vehicle }: ConnectionHeaderProps) {
  const vehicleName = formatVehicleName(vehicle.data);
  if (state.status !== "reading") {
    return (
      <HeaderHeading
        title={TITLES[state.status]}
        subtitle={vehicleName}
        plate={vehicle.data.plate}
      />
    );
  }

  const stepIndex = state.steps.indexOf(state.currentStep);
  const stepLabel = `Step ${stepIndex + 1} of ${state.steps.length}`;
  return (
    <>
      <HeaderHeading
        title="Scanning…"
        subtitle={joinDetails([vehicleName, state.device.name])}
        badge={<Badge label={stepLabel} tone="info" />}
      />
      <ProgressBar progress={stepIndex / state.steps.length} accessibilityLabel={stepLabel} />
    </>
  );
}

interface ConnectionViewProps extends ConnectionHeaderProps {
  controller: ScanController;
  onEnterCodes: () => void;
}

/** The scan screen until there is a result: pairing, progress or a failure. */
export function ConnectionView({ state, vehicle, controller, onEnterCodes }: ConnectionViewProps) {
  const hasSearchEnded = state.status === "discovering" && !state.isSearching;

  return (
    <Screen
      title="OBD2 scan"
      navigationButton="close"
      headerContent={<ConnectionHeader state={state} vehicle={vehicle} />}
      footer={
        <ButtonRow>
          <Button label="Enter codes" icon="keyboard" variant="neutral" onPress={onEnterCodes} />
          {state.status === "failed" && (
            <Button label="Scan again" onPress={controller.startScan} />
          )}
          {hasSearchEnded && (
            <Button label="Search again" variant="tinted" onPress={controller.changeDevice} />
          )}
        </ButtonRow>
      }
    >
      {state.status === "starting" && <SkeletonList />}
      {state.status === "discovering" && <DeviceList state={state} controller={controller} />}
      {state.status === "failed" && (
        <ScanFailureView failure={state.failure} controller={controller} />
      )}
      {state.status === "reading" && (
        <>
          <ScanProgress state={state} />
          <Button label="Choose another adapter" variant="link" onPress={controller.changeDevice} />
        </>
      )}
    </Screen>
  );
}
