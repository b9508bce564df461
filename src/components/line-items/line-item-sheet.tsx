import { useWatch } from "react-hook-form";

import { Button } from "@/components/shared/button";
import { ChoiceField } from "@/components/shared/form/choice-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { MoneyField } from "@/components/shared/form/money-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { SwitchField } from "@/components/shared/form/switch-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { LineItem, LineItemKind } from "@/domain/entities";
import { LINE_ITEM_KIND_LABELS, LINE_ITEM_KINDS } from "@/domain/line-items";
import {
  lineItemSchema,
  timedLineItemSchema,
  toLineItemFormValues,
} from "@/schemas/line-item-schema";

import { MarginSummary } from "./margin-summary";

interface LineItemSheetProps {
  line: LineItem;
  onSave: (line: LineItem) => void;
  /** Passed for a line that is already on the document. */
  onRemove?: () => void;
  onClose: () => void;
}

const KIND_OPTIONS = LINE_ITEM_KINDS.map((value) => ({
  value,
  label: LINE_ITEM_KIND_LABELS[value],
}));

const DESCRIPTION_PLACEHOLDERS: Record<LineItemKind, string> = {
  labor: "What you did",
  part: "Part name or number",
  fee: "Service call, disposal, shop supplies",
};

export function LineItemSheet({ line, onSave, onRemove, onClose }: LineItemSheetProps) {
  const isTimed = line.minutes !== undefined;
  const schema = isTimed ? timedLineItemSchema : lineItemSchema;
  const form = useSchemaForm(schema, toLineItemFormValues(line));
  const { control } = form;
  const values = useWatch({ control });
  const amounts = schema.omit({ description: true }).safeParse(values).data;
  const isLabor = values.kind === "labor";
  const quantityLabel = isLabor ? "Hours" : "Quantity";

  return (
    <FormSheet
      form={form}
      title={onRemove ? "Edit line" : `New ${LINE_ITEM_KIND_LABELS[line.kind].toLowerCase()} line`}
      submitLabel={onRemove ? "Save line" : "Add line"}
      onSubmit={({ quantity, ...fields }) => onSave({ ...line, ...fields, ...quantity })}
      onClose={onClose}
    >
      {onRemove && !isTimed && (
        <ChoiceField control={control} name="kind" label="Type" options={KIND_OPTIONS} />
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
        <MoneyField
          control={control}
          name="unitPriceCents"
          label={isLabor ? "Hourly rate" : "Price each"}
        />
        <MoneyField
          control={control}
          name="unitCostCents"
          label={isLabor ? "Hourly cost" : "Cost each"}
          last
        />
      </FieldRow>
      <SwitchField control={control} name="taxable" label="Taxable" />
      <MarginSummary
        lineItems={amounts ? [{ ...amounts, ...amounts.quantity }] : []}
        totalLabel="Line total"
      />
      {onRemove && <Button label="Remove line" variant="destructiveLink" onPress={onRemove} />}
    </FormSheet>
  );
}
