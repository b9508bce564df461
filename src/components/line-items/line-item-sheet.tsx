import { useWatch } from "react-hook-form";

import { Button } from "@/components/shared/button";
import { toChoiceOptions } from "@/components/shared/choice-options";
import { ChoiceField } from "@/components/shared/form/choice-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { MoneyField } from "@/components/shared/form/money-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { SwitchField } from "@/components/shared/form/switch-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import {
  LINE_ITEM_KIND_LABELS,
  LINE_ITEM_KINDS,
  PART_CONDITION_LABELS,
  PART_CONDITIONS,
} from "@/domain/billing/line-items";
import type { LineItem, LineItemKind, VehicleSnapshot } from "@/domain/entities";
import { formatVehicleLabel } from "@/domain/vehicles/vehicles";
import { useSuggestedPrice } from "@/hooks/inventory/use-suggested-price";
import {
  EACH_VEHICLE,
  lineItemSchema,
  timedLineItemSchema,
  toLineItemFormValues,
  toLineItems,
} from "@/schemas/line-item-schema";

import { MarginSummary } from "./margin-summary";

interface LineItemSheetProps {
  line: LineItem;
  vehicles: readonly VehicleSnapshot[];
  /** Receives several lines when the line is added for each vehicle. */
  onSave: (lines: LineItem[]) => void;
  /** Passed for a line that is already on the document. */
  onRemove?: () => void;
  onClose: () => void;
}

const KIND_OPTIONS = toChoiceOptions(LINE_ITEM_KINDS, LINE_ITEM_KIND_LABELS);

const CONDITION_OPTIONS = toChoiceOptions(PART_CONDITIONS, PART_CONDITION_LABELS);

const DESCRIPTION_PLACEHOLDERS: Record<LineItemKind, string> = {
  labor: "Describe the work",
  part: "Part name",
  fee: "Service call, disposal, shop supplies",
};

function getVehicleOptions(vehicles: readonly VehicleSnapshot[], isNewLine: boolean) {
  return [
    { value: "", label: "General" },
    ...(isNewLine ? [{ value: EACH_VEHICLE, label: "Each vehicle" }] : []),
    ...vehicles.map((vehicle) => ({
      value: vehicle.vehicleId,
      label: formatVehicleLabel(vehicle),
    })),
  ];
}

export function LineItemSheet({ line, vehicles, onSave, onRemove, onClose }: LineItemSheetProps) {
  const isNewLine = onRemove === undefined;
  const isTimed = line.minutes !== undefined;
  const vehicleIds = vehicles.map(({ vehicleId }) => vehicleId);
  const schema = isTimed ? timedLineItemSchema : lineItemSchema;
  const form = useSchemaForm(schema, toLineItemFormValues(line, vehicleIds));
  const { control } = form;
  const values = useWatch({ control });
  const isLabor = values.kind === "labor";
  const isPart = values.kind === "part";
  const quantityLabel = isLabor ? "Hours" : "Quantity";

  const amounts = schema
    .pick({ quantity: true, unitPriceCents: true, unitCostCents: true })
    .safeParse(values).data;
  useSuggestedPrice({
    costText: values.unitCostCents ?? "",
    priceText: values.unitPriceCents ?? "",
    setPriceText: (text) => {
      if (isPart)
        form.setValue("unitPriceCents", text, { shouldDirty: true, shouldValidate: text !== "" });
    },
  });

  return (
    <FormSheet
      form={form}
      title={isNewLine ? `New ${LINE_ITEM_KIND_LABELS[line.kind].toLowerCase()} line` : "Edit line"}
      submitLabel={isNewLine ? "Add line" : "Save line"}
      onSubmit={(fields) => onSave(toLineItems(line, fields, vehicleIds))}
      onClose={onClose}
    >
      {!isNewLine && !isTimed && (
        <ChoiceField control={control} name="kind" label="Type" options={KIND_OPTIONS} />
      )}
      {vehicles.length > 1 && (
        <ChoiceField
          control={control}
          name="vehicleId"
          label="Vehicle"
          variant="chips"
          options={getVehicleOptions(vehicles, isNewLine)}
        />
      )}
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder={DESCRIPTION_PLACEHOLDERS[line.kind]}
      />
      <FieldRow>
        <QuantityField
          control={control}
          name="quantity"
          label={isTimed ? "Minutes" : quantityLabel}
          integer={isTimed}
        />
        {isPart && (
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
        <MoneyField
          control={control}
          name="unitCostCents"
          label={isLabor ? "Hourly cost" : "Cost each"}
        />
        <MoneyField
          control={control}
          name="unitPriceCents"
          label={isLabor ? "Hourly rate" : "Price each"}
          last
        />
      </FieldRow>
      <MarginSummary
        lineItems={amounts ? [{ ...amounts, ...amounts.quantity }] : []}
        totalLabel="Line total"
      />
      {isPart && (
        <ChoiceField
          control={control}
          name="partCondition"
          label="Condition"
          options={CONDITION_OPTIONS}
        />
      )}
      <SwitchField control={control} name="taxable" label="Taxable" />
      {onRemove && <Button label="Remove line" variant="destructiveLink" onPress={onRemove} />}
    </FormSheet>
  );
}
