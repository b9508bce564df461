import { type Control, useWatch } from "react-hook-form";

import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { FieldRow } from "@/components/shared/form/field-row";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { Text } from "@/components/shared/text";
import { formatPaymentTerms } from "@/domain/settings";
import {
  type InvoicingFormValues,
  invoicingSchema,
  type ParsedInvoicing,
} from "@/schemas/settings";
import { formatDocumentNumber } from "@/sync/number-blocks";

interface InvoicingFieldsProps {
  control: Control<InvoicingFormValues, unknown, ParsedInvoicing>;
  /** The counter that applies while "Next number" is blank or invalid, if it is known. */
  currentNumber: number | undefined;
}

export function InvoicingFields({ control, currentNumber }: InvoicingFieldsProps) {
  return (
    <>
      <NextInvoicePreview control={control} currentNumber={currentNumber} />
      <FieldRow>
        <TextField control={control} name="invoicePrefix" label="Invoice prefix" preset="code" />
        <QuantityField control={control} name="nextNumber" label="Next number" integer />
      </FieldRow>
      <QuantityField
        control={control}
        name="paymentTermsDays"
        label="Payment due in"
        hint="0 means due on receipt."
        suffix="days"
        integer
        last
      />
    </>
  );
}

function NextInvoicePreview({ control, currentNumber }: InvoicingFieldsProps) {
  const [prefix, numberText, termsText] = useWatch({
    control,
    name: ["invoicePrefix", "nextNumber", "paymentTermsDays"],
  });
  const nextNumber = invoicingSchema.shape.nextNumber.safeParse(numberText).data ?? currentNumber;
  const termsDays = invoicingSchema.shape.paymentTermsDays.safeParse(termsText).data ?? 0;

  return (
    <Card tone="info">
      <Column gap="xs">
        <Text variant="caption" color="muted">
          Your next invoice
        </Text>
        <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
          {nextNumber === undefined
            ? "Unnumbered"
            : formatDocumentNumber(prefix.trim(), nextNumber)}
        </Text>
        <Text variant="caption" color="muted">
          {formatPaymentTerms(termsDays)}
        </Text>
      </Column>
    </Card>
  );
}
