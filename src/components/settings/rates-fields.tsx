import type { Control } from "react-hook-form";

import { FormSection } from "@/components/shared/form/form-section";
import { MoneyField } from "@/components/shared/form/money-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { SwitchField } from "@/components/shared/form/switch-field";
import type { ParsedRates, RatesFormValues } from "@/schemas/settings-schemas";

interface RatesFieldsProps {
  control: Control<RatesFormValues, unknown, ParsedRates>;
  /** Adds the fields that first-run set-up skips. */
  extended?: boolean;
}

export function RatesFields({ control, extended = false }: RatesFieldsProps) {
  return (
    <>
      <FormSection title="Labor">
        <MoneyField
          control={control}
          name="hourlyRate"
          label="Hourly rate"
          hint="Fills in the price of each new labor line."
        />
        {extended && (
          <MoneyField
            control={control}
            name="hourlyCost"
            label="Cost per hour"
            hint="What you pay for labor, to work out margins. Clients never see it."
            placeholder="Optional"
          />
        )}
      </FormSection>
      {extended && (
        <FormSection title="Parts">
          <QuantityField
            control={control}
            name="partsMarkupPercent"
            label="Parts markup"
            hint="Added to a part's cost to suggest its price."
            suffix="%"
          />
        </FormSection>
      )}
      <FormSection title="Sales tax">
        <QuantityField
          control={control}
          name="taxRate"
          label="Tax rate"
          hint="Charged on parts. You can change it on any invoice."
          suffix="%"
          last
        />
        <SwitchField
          control={control}
          name="laborTaxable"
          label="Tax labor"
          hint="Many states tax parts only."
        />
        <SwitchField
          control={control}
          name="feesTaxable"
          label="Tax fees"
          hint="Service calls, supplies and disposal."
        />
      </FormSection>
    </>
  );
}
