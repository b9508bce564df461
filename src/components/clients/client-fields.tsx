import { type Control, useWatch } from "react-hook-form";

import { toChoiceOptions } from "@/components/shared/choice-options";
import { ChoiceField } from "@/components/shared/form/choice-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSection } from "@/components/shared/form/form-section";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { SwitchField } from "@/components/shared/form/switch-field";
import { TextField } from "@/components/shared/form/text-field";
import { CLIENT_TYPE_LABELS, CLIENT_TYPES, type ClientInput } from "@/domain/clients/clients";
import type { ClientFormValues } from "@/schemas/client-schema";

const TYPE_OPTIONS = toChoiceOptions(CLIENT_TYPES, CLIENT_TYPE_LABELS);

interface ClientFieldsProps {
  control: Control<ClientFormValues, unknown, ClientInput>;
}

export function ClientFields({ control }: ClientFieldsProps) {
  const [isTaxExempt, taxId] = useWatch({ control, name: ["taxExempt", "taxId"] });
  const showsTaxId = isTaxExempt || taxId !== "";

  return (
    <>
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField control={control} name="name" label="Name" preset="name" />
      <TextField
        control={control}
        name="company"
        label="Company"
        preset="company"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        preset="phone"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        preset="email"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="address"
        label="Address"
        preset="address"
        placeholder="Street, city, state"
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        preset="multiline"
        placeholder="Gate code, where to park, best time to call"
      />
      <FormSection title="Billing">
        <FieldRow>
          <QuantityField
            control={control}
            name="paymentTermsDays"
            label="Payment due in"
            placeholder="Default"
            hint="0 means on receipt."
            suffix="days"
            integer
          />
          <TextField
            control={control}
            name="poNumber"
            label="Standing PO number"
            preset="code"
            placeholder="Optional"
            hint="Goes on new invoices."
            last={!showsTaxId}
          />
        </FieldRow>
        <SwitchField
          control={control}
          name="taxExempt"
          label="Tax-exempt"
          hint="New invoices carry no sales tax."
        />
        {showsTaxId && (
          <TextField control={control} name="taxId" label="Tax ID" preset="code" last />
        )}
      </FormSection>
    </>
  );
}
