import { useNavigation } from "@react-navigation/native";

import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { useDeleteAction } from "@/components/records/use-delete-action";
import { Button } from "@/components/shared/button";
import { ListRow } from "@/components/shared/list-row";
import { RecordMenu } from "@/components/shared/record-menu";
import { Screen } from "@/components/shared/screen";
import { formatDateTime } from "@/domain/date-format";
import type { DiagnosticScan, Job, Vehicle } from "@/domain/entities";
import { listScanCodes } from "@/domain/obd/scans";
import {
  useCreateJobFromScan,
  useSaveScan,
  useScanJob,
  useUpdateScan,
} from "@/hooks/diagnostics/use-scans";
import { useToday } from "@/hooks/time/use-today";

import { ScanHeader } from "./scan-header";
import { getScanOriginLabel } from "./scan-presentation";
import { ScanReport } from "./scan-report";

interface SavedScanViewProps {
  scan: DiagnosticScan;
  vehicle: Vehicle;
}

export function SavedScanView({ scan, vehicle }: SavedScanViewProps) {
  const navigation = useNavigation();
  const dateTime = formatDateTime(scan.data.at, useToday());
  const { data: job } = useScanJob(scan.data);
  const saveScan = useSaveScan();
  const createJob = useCreateJobFromScan();
  const updateScan = useUpdateScan(scan.id);
  const linkedJob = job && job.id === scan.data.jobId ? job : undefined;
  const deleteAction = useDeleteAction({
    entity: "diagnosticScan",
    id: scan.id,
    noun: "Scan",
    description: linkedJob && "Its tasks stay on the job.",
  });
  const originLabel = getScanOriginLabel(scan.data);

  function openJob({ id }: Job) {
    navigation.navigate("JobDetail", { jobId: id });
  }

  function renderFooter() {
    if (job === undefined || linkedJob || listScanCodes(scan.data).length === 0) return undefined;
    return job ? (
      <Button
        label="Add tasks to the open job"
        icon="playlist-add"
        loading={saveScan.isPending}
        onPress={() => saveScan.mutate(scan)}
      />
    ) : (
      <Button
        label="Create job from codes"
        loading={createJob.isPending}
        onPress={() => createJob.mutate(scan, { onSuccess: openJob })}
      />
    );
  }

  return (
    <Screen
      title="Saved scan"
      actions={
        <RecordMenu
          title={dateTime}
          editLabel="Edit scan"
          onEdit={() => navigation.navigate("ScanEdit", { scanId: scan.id })}
          actions={[deleteAction]}
        />
      }
      headerContent={
        <ScanHeader
          scan={scan.data}
          vehicle={vehicle}
          detail={dateTime}
          badge={originLabel ? { label: originLabel, tone: "neutral" } : undefined}
        />
      }
      footer={renderFooter()}
    >
      <ConflictBanner recordId={scan.id} />
      <ScanReport
        scan={scan.data}
        vehicle={vehicle}
        onChangeOdometer={(odometer) => updateScan.mutateAsync({ odometer })}
        lastRow={
          linkedJob && (
            <ListRow
              title="Job"
              subtitle={linkedJob.data.title}
              onPress={() => openJob(linkedJob)}
            />
          )
        }
      />
    </Screen>
  );
}
