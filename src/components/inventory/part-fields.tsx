import { useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/shared/form/choice-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { MoneyField } from "@/components/shared/form/money-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import type { SchemaForm } from "@/components/shared/form/use-schema-form";
import type { PartInput } from "@/domain/inventory/inventory";
import { useSuggestedPrice } from "@/hooks/inventory/use-suggested-price";
import type { PartFormValues } from "@/schemas/inventory-schemas";

import { formatPerUnit } from "./part-labels";

const UNITS = ["", "qt", "gal", "oz", "lb", "ft"];

interface PartFieldsProps {
  form: SchemaForm<PartFormValues, PartInput>;
  /** Asks for the opening quantity. Afterwards only purchases, uses and counts change it. */
  isNew: boolean;
}

export function PartFields({ form, isNew }: PartFieldsProps) {
  const { control } = form;
  const [costText, priceText, unit] = useWatch({
    control,
    name: ["unitCostCents", "unitPriceCents", "unit"],
  });
  const priceHint = useSuggestedPrice({
    costText,
    priceText,
    setPriceText: (text) => form.setValue("unitPriceCents", text, { shouldValidate: text !== "" }),
  });
  // An imported part can have a unit that is not in the list.
  const unitOptions = [...new Set([...UNITS, unit])].map((value) => ({
    value,
    label: value || "Each",
  }));

  return (
    <>
      <TextField control={control} name="name" label="Part name" />
      <TextField
        control={control}
        name="partNumber"
        label="Part number"
        preset="code"
        placeholder="Optional"
      />
      <ChoiceField
        control={control}
        name="unit"
        label="Sold by"
        variant="chips"
        options={unitOptions}
      />
      <FieldRow>
        <MoneyField control={control} name="unitCostCents" label={formatPerUnit("Cost", unit)} />
        <MoneyField
          control={control}
          name="unitPriceCents"
          label={formatPerUnit("Price", unit)}
          hint={priceHint}
        />
      </FieldRow>
      <FieldRow>
        {isNew && (
          <QuantityField
            control={control}
            name="openingQty"
            label="In stock now"
            placeholder="0"
            suffix={unit}
          />
        )}
        <QuantityField
          control={control}
          name="reorderLevel"
          label="Reorder level"
          hint="Alerts at this or less"
          placeholder="0"
          suffix={unit}
          last
        />
      </FieldRow>
    </>
  );
}
