import { useState } from "react";

import { SendDocumentSheet } from "@/components/messages/send-document-sheet";
import { ActionSheet, type SheetAction } from "@/components/shared/action-sheet";
import { IconButton } from "@/components/shared/icon-button";
import type { Reader } from "@/database/database";
import { getJobReport } from "@/database/repositories/job-reports";
import type { JobListItem } from "@/database/repositories/jobs";
import { renderFleetSummary } from "@/documents/jobs/fleet-summary-document";
import { renderWorkOrder } from "@/documents/jobs/work-order-document";
import { isFleetType } from "@/domain/jobs";
import { formatVehicleSelection } from "@/domain/vehicles";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";

const JOB_DOCUMENTS = {
  work_order: { name: "work order", renderReport: renderWorkOrder },
  fleet_summary: { name: "fleet summary", renderReport: renderFleetSummary },
};

type JobDocumentKind = keyof typeof JOB_DOCUMENTS;

interface JobDocumentsButtonProps {
  job: JobListItem;
}

function createLoader(kind: JobDocumentKind, jobId: string) {
  return async (reader: Reader) =>
    JOB_DOCUMENTS[kind].renderReport(await getJobReport(reader, jobId));
}

export function JobDocumentsButton({ job }: JobDocumentsButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [sendingKind, setSendingKind] = useState<JobDocumentKind>();
  const workOrder = useDocumentActions(createLoader("work_order", job.id));
  const fleetSummary = useDocumentActions(createLoader("fleet_summary", job.id));
  const { clientId, title, type, vehicleIds } = job.data;
  const values = {
    job: title,
    vehicle: formatVehicleSelection(vehicleIds.length, job.firstVehicle?.data),
  };

  function listActions(kind: JobDocumentKind, previewDocument: () => void): SheetAction[] {
    const { name } = JOB_DOCUMENTS[kind];
    return [
      { label: `Print ${name}`, icon: "print", onPress: previewDocument },
      { label: `Send ${name}`, icon: "send", onPress: () => setSendingKind(kind) },
    ];
  }

  return (
    <>
      <IconButton
        icon="ios-share"
        accessibilityLabel="Print or send"
        disabled={workOrder.isPreparing || fleetSummary.isPreparing}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title="Print or send"
        onClose={() => setIsOpen(false)}
        actions={[
          ...listActions("work_order", workOrder.previewDocument),
          ...(isFleetType(type) ? listActions("fleet_summary", fleetSummary.previewDocument) : []),
        ]}
      />
      {sendingKind && (
        <SendDocumentSheet
          title={`Send ${JOB_DOCUMENTS[sendingKind].name}`}
          message={{ kind: sendingKind, clientId, recordId: job.id, values }}
          loadDocument={createLoader(sendingKind, job.id)}
          onClose={() => setSendingKind(undefined)}
        />
      )}
    </>
  );
}
