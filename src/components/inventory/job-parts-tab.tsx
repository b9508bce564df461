import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { MarginSummary } from "@/components/line-items/margin-summary";
import { Card } from "@/components/shared/card";
import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { QueryView } from "@/components/shared/query-view";
import { Section } from "@/components/shared/section";
import type { StockedPart } from "@/domain/inventory/inventory";
import type { JobPartDetail } from "@/domain/jobs/job-parts";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { useJobParts, useJobPartVehicles } from "@/hooks/inventory/use-job-parts";

import { JobPartRow } from "./job-part-row";
import { type JobPartDraft, JobPartSheet } from "./job-part-sheet";
import { PartPickerSheet } from "./part-picker-sheet";
import { QuotedPartsSection } from "./quoted-parts-section";

interface JobPartsTabProps {
  jobId: string;
  /** Shows the parts of one vehicle of a fleet job, and assigns new parts to it. */
  vehicleId?: string;
}

/** The parts used on a job. It does not scroll by itself. */
export function JobPartsTab({ jobId, vehicleId }: JobPartsTabProps) {
  const navigation = useNavigation();
  const jobPartsQuery = useJobParts(jobId);
  const { data: vehicles = [] } = useJobPartVehicles(jobId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [newDraft, setNewDraft] = useState<JobPartDraft>();
  const [editedId, setEditedId] = useState<string>();
  const editedJobPart = jobPartsQuery.data?.find(({ id }) => id === editedId);
  const soleVehicle =
    vehicles.length === 1 ? vehicles[0] : vehicles.find(({ id }) => id === vehicleId);

  function addStockPart({ id, data }: StockedPart) {
    const { name, partNumber, unitCostCents, unitPriceCents } = data;
    setNewDraft({ jobId, vehicleId, partId: id, name, partNumber, unitCostCents, unitPriceCents });
  }

  function renderJobParts(allJobParts: JobPartDetail[]) {
    const jobParts = allJobParts.filter(({ data }) => !vehicleId || data.vehicleId === vehicleId);
    if (jobParts.length === 0) return null;
    return (
      <>
        <Card>
          <MarginSummary lineItems={jobParts.map(({ data }) => data)} totalLabel="Parts total" />
        </Card>
        <Section title="Parts used">
          <ExpandableListGroup
            items={jobParts}
            renderItem={(jobPart) => (
              <JobPartRow
                key={jobPart.id}
                jobPart={jobPart}
                vehicle={
                  soleVehicle ? undefined : vehicles.find(({ id }) => id === jobPart.data.vehicleId)
                }
                onPress={() => setEditedId(jobPart.id)}
              />
            )}
          />
        </Section>
      </>
    );
  }

  return (
    <>
      <QueryView query={jobPartsQuery}>{renderJobParts}</QueryView>
      <QuotedPartsSection
        jobId={jobId}
        vehicleId={vehicleId}
        vehicles={soleVehicle ? [] : vehicles}
        onSelect={setNewDraft}
      />
      <Section title="Add a part">
        <ListGroup>
          <ListRow
            icon="inventory-2"
            title="From stock"
            subtitle="Comes out of your inventory"
            onPress={() => setIsPickerOpen(true)}
          />
          <ListRow
            icon="shopping-bag"
            title="Bought for this job"
            subtitle="Goes to Expenses, not inventory"
            onPress={() => setNewDraft({ jobId, vehicleId })}
          />
          <ListRow
            icon="travel-explore"
            title="Find on eBay"
            subtitle={
              soleVehicle
                ? `Parts for the ${formatVehicleName(soleVehicle.data)}`
                : "By name or part number"
            }
            onPress={() => navigation.navigate("PartsPortal", { vehicleId: soleVehicle?.id })}
          />
        </ListGroup>
      </Section>
      <PartPickerSheet
        visible={isPickerOpen}
        onSelect={addStockPart}
        onClose={() => setIsPickerOpen(false)}
      />
      {newDraft && <JobPartSheet draft={newDraft} onClose={() => setNewDraft(undefined)} />}
      {editedJobPart && (
        <JobPartSheet
          draft={{ ...editedJobPart.data, name: editedJobPart.name }}
          jobPart={editedJobPart}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
