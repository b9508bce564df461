import { useState } from "react";

import { SendDocumentSheet } from "@/components/messages/send-document-sheet";
import { Badge } from "@/components/shared/badge";
import { ChipRow } from "@/components/shared/chip-row";
import { HeaderHeading } from "@/components/shared/header-heading";
import { Screen } from "@/components/shared/screen";
import type { InspectionDetail } from "@/database/repositories/inspections/inspection-queries";
import { listFindings } from "@/domain/inspections/inspections";
import { formatFleetVehicleName } from "@/domain/jobs/fleet";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { createInspectionReportLoader } from "@/hooks/inspections/inspection-report-loader";

import { InspectionBody } from "./inspection-body";
import {
  INSPECTION_FILTER_NAMES,
  INSPECTION_FILTERS,
  type InspectionFilterName,
} from "./inspection-filters";
import { InspectionFooter } from "./inspection-footer";
import { InspectionMenu } from "./inspection-menu";
import { getInspectionBadge } from "./inspection-presentation";
import { RatingSummary } from "./rating-summary";

interface InspectionViewProps {
  detail: InspectionDetail;
}

export function InspectionView({ detail }: InspectionViewProps) {
  const { key, job, vehicle, inspection, items } = detail;
  const [filterName, setFilterName] = useState<InspectionFilterName>(
    inspection?.data.completedAt && listFindings(items).length > 0 ? "findings" : "all",
  );
  const [isSending, setIsSending] = useState(false);
  const loadDocument = createInspectionReportLoader(key);
  const filterOptions = INSPECTION_FILTER_NAMES.map((value) => {
    const { label, selectItems } = INSPECTION_FILTERS[value];
    return { value, label: `${label} · ${selectItems(items).length}` };
  });

  return (
    <Screen
      title="Inspection"
      actions={inspection && <InspectionMenu detail={detail} loadDocument={loadDocument} />}
      headerContent={
        <>
          <HeaderHeading
            title={formatFleetVehicleName(vehicle.data)}
            badge={<Badge {...getInspectionBadge(inspection)} />}
          />
          <RatingSummary items={items} />
        </>
      }
      headerTabs={
        <ChipRow
          accessibilityLabel="Items to show"
          options={filterOptions}
          value={filterName}
          onChange={setFilterName}
        />
      }
      scrollKey={filterName}
      footer={<InspectionFooter detail={detail} onSend={() => setIsSending(true)} />}
    >
      <InspectionBody detail={detail} filterName={filterName} />
      {isSending && (
        <SendDocumentSheet
          title="Send inspection report"
          message={{
            kind: "inspection",
            clientId: job.data.clientId,
            recordId: inspection?.id,
            values: { vehicle: formatVehicleName(vehicle.data) },
          }}
          loadDocument={loadDocument}
          onClose={() => setIsSending(false)}
        />
      )}
    </Screen>
  );
}
