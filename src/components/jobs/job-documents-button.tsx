import { useState } from "react";

import { SendDocumentSheet } from "@/components/messages/send-document-sheet";
import type { SheetAction } from "@/components/shared/action-sheet";
import { MenuButton } from "@/components/shared/menu-button";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { isFleetType } from "@/domain/jobs/jobs";
import { formatVehicleSelection } from "@/domain/vehicles/vehicles";
import { type JobDocumentKind, useJobDocuments } from "@/hooks/jobs/use-job-documents";

const DOCUMENT_NAMES: Record<JobDocumentKind, string> = {
  work_order: "work order",
  fleet_summary: "fleet summary",
};

interface JobDocumentsButtonProps {
  job: JobListItem;
}

export function JobDocumentsButton({ job }: JobDocumentsButtonProps) {
  const [sendingKind, setSendingKind] = useState<JobDocumentKind>();
  const documents = useJobDocuments(job.id);
  const { clientId, title, type, vehicleIds } = job.data;
  const values = {
    job: title,
    vehicle: formatVehicleSelection(vehicleIds.length, job.firstVehicle?.data),
  };

  function listActions(kind: JobDocumentKind): SheetAction[] {
    const name = DOCUMENT_NAMES[kind];
    return [
      { label: `Print ${name}`, icon: "print", onPress: documents[kind].previewDocument },
      { label: `Send ${name}`, icon: "send", onPress: () => setSendingKind(kind) },
    ];
  }

  return (
    <>
      <MenuButton
        icon="ios-share"
        accessibilityLabel="Print or send"
        disabled={Object.values(documents).some(({ isPreparing }) => isPreparing)}

        title="Print or send"

        actions={[
          ...listActions("work_order"),
          ...(isFleetType(type) ? listActions("fleet_summary") : []),
        ]}
      />
      {sendingKind && (
        <SendDocumentSheet
          title={`Send ${DOCUMENT_NAMES[sendingKind]}`}
          message={{ kind: sendingKind, clientId, recordId: job.id, values }}
          loadDocument={documents[sendingKind].loadDocument}
          onClose={() => setSendingKind(undefined)}
        />
      )}
    </>
  );
}
