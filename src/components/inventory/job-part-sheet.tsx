import Big from "big.js";
import { useWatch } from "react-hook-form";

import { PhotoField } from "@/components/media/photo-field";
import { Button } from "@/components/shared/button";
import { toChoiceOptions } from "@/components/shared/choice-options";
import { ChoiceField } from "@/components/shared/form/choice-field";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { MoneyField } from "@/components/shared/form/money-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { PART_CONDITION_LABELS, PART_CONDITIONS } from "@/domain/billing/line-items";
import { toLocalDate } from "@/domain/dates";
import type { JobPart, JobPartData } from "@/domain/entities";
import { formatQuantity, type StockedPart } from "@/domain/inventory/inventory";
import { findOverdrawnQuantity } from "@/domain/jobs/job-parts";
import { formatVehicleLabel } from "@/domain/vehicles/vehicles";
import { useDeleteRecord } from "@/hooks/database/use-record";
import { useFleetVehicles } from "@/hooks/fleet/use-fleet";
import { useSaveJobParts } from "@/hooks/inventory/use-job-parts";
import { usePart } from "@/hooks/inventory/use-parts";
import { useSuggestedPrice } from "@/hooks/inventory/use-suggested-price";
import { useToday } from "@/hooks/time/use-today";
import { jobPartSchema, toJobPartFormValues } from "@/schemas/inventory-schemas";
import { EACH_VEHICLE } from "@/schemas/line-item-schema";
import { requestConfirmation } from "@/stores/dialog-store";

import { formatPerUnit } from "./part-labels";
import { SupplierPickerField } from "./supplier-picker-field";

const CONDITION_OPTIONS = toChoiceOptions(PART_CONDITIONS, PART_CONDITION_LABELS);

/** The starting values of a job part. Without `partId`, the part is bought for the job. */
export type JobPartDraft = Partial<JobPartData> & Pick<JobPartData, "jobId">;

interface JobPartSheetProps {
  draft: JobPartDraft;
  /** The record to update. Without it the form creates one. */
  jobPart?: JobPart;
  onClose: () => void;
}

/** Resolves to true immediately when stock covers the quantity; otherwise asks the user. */
async function confirmStockUse(
  part: StockedPart,
  qty: string,
  previousQty?: string,
): Promise<boolean> {
  const overdrawnQty = findOverdrawnQuantity({ stockQty: part.qty, previousQty, qty });
  if (overdrawnQty === undefined) return true;
  const { unit } = part.data;
  return requestConfirmation({
    title: "Use more than you have?",
    message: `Your stock shows ${formatQuantity(part.qty, unit)}. It will go to ${formatQuantity(overdrawnQty, unit)} until you record a purchase or a count.`,
    confirmLabel: "Use anyway",
  });
}

export function JobPartSheet({ draft, jobPart, onClose }: JobPartSheetProps) {
  const today = useToday();
  const defaultDate = jobPart ? toLocalDate(jobPart.createdAt) : today;
  const form = useSchemaForm(jobPartSchema, toJobPartFormValues({ date: defaultDate, ...draft }));
  const { control } = form;
  const { data: part, refetch: refetchPart } = usePart(draft.partId);
  const { data: fleet = [] } = useFleetVehicles(draft.jobId);
  const saveJobParts = useSaveJobParts(jobPart?.id);
  const deleteJobPart = useDeleteRecord("jobPart", "Part removed");
  const [costText, priceText] = useWatch({ control, name: ["unitCostCents", "unitPriceCents"] });
  const priceHint = useSuggestedPrice({
    costText,
    priceText,
    setPriceText: (text) => form.setValue("unitPriceCents", text, { shouldValidate: text !== "" }),
  });
  const isFromStock = draft.partId !== undefined;
  const unit = part?.data.unit;

  async function submitJobPart(fields: Omit<JobPartData, "jobId">) {
    const vehicleIds =
      fields.vehicleId === EACH_VEHICLE
        ? fleet.filter(({ status }) => status !== "skipped").map(({ vehicle }) => vehicle.id)
        : [fields.vehicleId];
    const totalQty = new Big(fields.qty).times(vehicleIds.length).toFixed();
    // The form can be submitted before `part` has loaded.
    const stockedPart = isFromStock && (part ?? (await refetchPart()).data);
    if (stockedPart && !(await confirmStockUse(stockedPart, totalQty, jobPart?.data.qty))) return;
    const { jobId, partId } = draft;
    await saveJobParts.mutateAsync(
      vehicleIds.map((vehicleId) => ({ ...fields, jobId, partId, vehicleId })),
    );
    onClose();
  }

  return (
    <FormSheet
      title={isFromStock ? (draft.name ?? "Part") : "Bought for this job"}
      form={form}
      submitLabel={jobPart ? "Save part" : "Add to job"}
      onSubmit={submitJobPart}
      onClose={onClose}
    >
      {!isFromStock && <TextField control={control} name="name" label="Part name" />}
      <FieldRow>
        <QuantityField
          control={control}
          name="qty"
          label="Quantity"
          suffix={unit}
          hint={part ? `${formatQuantity(part.qty, unit)} in stock` : undefined}
        />
        {!isFromStock && (
          <TextField
            control={control}
            name="partNumber"
            label="Part number"
            preset="code"
            placeholder="Optional"
          />
        )}
      </FieldRow>
      <FieldRow>
        <MoneyField control={control} name="unitCostCents" label={formatPerUnit("Cost", unit)} />
        <MoneyField
          control={control}
          name="unitPriceCents"
          label={formatPerUnit("Price", unit)}
          hint={priceHint}
          last
        />
      </FieldRow>
      {fleet.length > 1 && (
        <ChoiceField
          control={control}
          name="vehicleId"
          label="Used on"
          variant="chips"
          options={[
            { value: "", label: "Whole job" },
            ...(jobPart ? [] : [{ value: EACH_VEHICLE, label: "Each vehicle" }]),
            ...fleet.map(({ vehicle }) => ({
              value: vehicle.id,
              label: formatVehicleLabel(vehicle.data),
            })),
          ]}
        />
      )}
      <ChoiceField
        control={control}
        name="partCondition"
        label="Condition"
        options={CONDITION_OPTIONS}
      />
      {!isFromStock && (
        <>
          <SupplierPickerField control={control} name="supplierId" />
          <DateField
            control={control}
            name="date"
            label="Date bought"
            hint="It shows in Expenses on this date."
          />
          <PhotoField control={control} name="receiptRemoteId" label="Receipt" />
        </>
      )}
      {jobPart && (
        <Button
          label="Remove from job"
          variant="destructiveLink"
          onPress={() => {
            onClose();
            deleteJobPart.mutate(jobPart.id);
          }}
        />
      )}
    </FormSheet>
  );
}
