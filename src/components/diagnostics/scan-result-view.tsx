import { useState } from "react";

import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { ListRow } from "@/components/shared/list-row";
import { Row } from "@/components/shared/row";
import { Screen } from "@/components/shared/screen";
import { Text } from "@/components/shared/text";
import type { Job, Vehicle } from "@/domain/entities";
import { listScanCodes } from "@/domain/obd/scans";
import type { CompleteState } from "@/obd/scan-state";

import { ScanHeader } from "./scan-header";
import { ScanReport } from "./scan-report";
import { useScanResultActions } from "./use-scan-result-actions";

interface ScanResultViewProps {
  state: CompleteState;
  vehicle: Vehicle;
  /** The job that saving adds tasks to. */
  job?: Job | null;
  onClearCodes: () => void;
}

/** A scan that has been read and not yet saved. */
export function ScanResultView({ state, vehicle, job, onClearCodes }: ScanResultViewProps) {
  const [odometer, setOdometer] = useState(state.scan.data.odometer);
  const scan = { ...state.scan.data, odometer };
  const runAction = useScanResultActions({ id: state.scan.id, data: scan }, vehicle, onClearCodes);
  const hasClearableCodes = listScanCodes({ ...scan, permanentCodes: [] }).length > 0;

  function renderFooter() {
    const handleSave = () => runAction("save");
    if (listScanCodes(scan).length === 0) return <Button label="Save scan" onPress={handleSave} />;
    if (job) {
      return (
        <Column gap="sm">
          <Text variant="caption" color="muted" align="center" numberOfLines={2}>
            {`Each code becomes a task on ${job.data.title}`}
          </Text>
          <Button label="Save and add tasks" icon="playlist-add" onPress={handleSave} />
        </Column>
      );
    }
    return (
      <Row gap="sm" align="stretch">
        <Button label="Save" variant="neutral" onPress={handleSave} />
        <Column grow>
          <Button label="Create job from codes" onPress={() => runAction("createJob")} />
        </Column>
      </Row>
    );
  }

  return (
    <Screen
      title="OBD2 scan"
      navigationButton="close"
      headerContent={
        <ScanHeader
          scan={scan}
          vehicle={vehicle}
          badge={
            state.isConnected
              ? { label: "Connected", tone: "success" }
              : { label: "Disconnected", tone: "neutral" }
          }
        />
      }
      footer={renderFooter()}
    >
      {scan.afterClearingCodes && (
        <Banner
          tone={hasClearableCodes ? "warning" : "success"}
          message={
            hasClearableCodes
              ? "These codes came straight back, so the fault is still there."
              : "Codes cleared. Save this new scan to update the vehicle's record."
          }
        />
      )}
      <ScanReport
        scan={scan}
        vehicle={vehicle}
        onChangeOdometer={setOdometer}
        lastRow={
          hasClearableCodes && (
            <ListRow
              title="Clear codes"
              destructive
              chevron
              onPress={() => runAction("clearCodes")}
            />
          )
        }
      />
    </Screen>
  );
}
