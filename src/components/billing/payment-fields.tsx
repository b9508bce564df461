import { useFormContext, useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/shared/form/choice-field";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { MoneyField } from "@/components/shared/form/money-field";
import { TextField } from "@/components/shared/form/text-field";
import {
  PAYMENT_METHOD_LABELS,
  PAYMENT_METHODS,
  type PaymentInput,
} from "@/domain/billing/invoices";
import type { PaymentFormValues } from "@/schemas/payment-schema";

import { PAYMENT_METHOD_ICONS } from "./invoice-presentation";

interface PaymentFieldsProps {
  amountHint: string;
}

const METHOD_OPTIONS = PAYMENT_METHODS.map((value) => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
  icon: PAYMENT_METHOD_ICONS[value],
}));

/** The fields of `paymentSchema`, for the form of the enclosing `FormProvider`. */
export function PaymentFields({ amountHint }: PaymentFieldsProps) {
  const { control } = useFormContext<PaymentFormValues, unknown, PaymentInput>();
  const method = useWatch({ control, name: "method" });

  return (
    <>
      <MoneyField
        control={control}
        name="amountCents"
        label="Amount"
        variant="display"
        hint={amountHint}
      />
      <ChoiceField
        control={control}
        name="method"
        label="Method"
        variant="tiles"
        options={METHOD_OPTIONS}
      />
      <FieldRow>
        <DateField control={control} name="date" label="Date" />
        <TextField
          control={control}
          name="reference"
          label={method === "check" ? "Check number" : "Reference"}
          placeholder="Optional"
          last
        />
      </FieldRow>
    </>
  );
}
