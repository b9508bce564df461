import { type ReactNode, useState } from "react";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Text } from "@/components/shared/text";
import type { DiagnosticScanData, Vehicle } from "@/domain/entities";
import { formatOdometer } from "@/domain/vehicles/vehicles";

import { CodeSections } from "./code-sections";
import { ReadinessRow } from "./readiness-row";
import { ScanOdometerSheet } from "./scan-odometer-sheet";
import { VinBanner } from "./vin-banner";

interface ScanReportProps {
  scan: DiagnosticScanData;
  vehicle: Vehicle;
  onChangeOdometer: (odometer: number | undefined) => void | Promise<void>;
  /** A ListRow that follows the odometer and the readiness. */
  lastRow?: ReactNode;
}

/** The body of a scan, before and after it is saved. */
export function ScanReport({ scan, vehicle, onChangeOdometer, lastRow }: ScanReportProps) {
  const [isEditingOdometer, setIsEditingOdometer] = useState(false);
  const { odometer, readinessMonitors = [], enteredManually } = scan;
  const unreadLists = [!scan.pendingCodes && "pending", !scan.permanentCodes && "permanent"].filter(
    Boolean,
  );
  const openOdometerSheet = () => setIsEditingOdometer(true);

  return (
    <>
      <VinBanner scannedVin={scan.vin} vehicle={vehicle} />
      <CodeSections scan={scan} />
      <ListGroup>
        {odometer ? (
          <ListRow
            title="Odometer"
            value={formatOdometer(odometer)}
            chevron
            onPress={openOdometerSheet}
          />
        ) : (
          <ListRow
            title="Odometer"
            subtitle={enteredManually ? "Not entered" : "This vehicle doesn't report it"}
            trailing={
              <Text variant="control" color="link">
                Enter
              </Text>
            }
            onPress={openOdometerSheet}
          />
        )}
        {readinessMonitors.length > 0 && <ReadinessRow monitors={readinessMonitors} />}
        {lastRow}
      </ListGroup>
      {!enteredManually && unreadLists.length > 0 && (
        <Text variant="caption" color="muted" align="center">
          {`The vehicle gave no answer about ${unreadLists.join(" or ")} codes.`}
        </Text>
      )}
      {isEditingOdometer && (
        <ScanOdometerSheet
          vehicleId={vehicle.id}
          odometer={odometer}
          onSave={onChangeOdometer}
          onClose={() => setIsEditingOdometer(false)}
        />
      )}
    </>
  );
}
