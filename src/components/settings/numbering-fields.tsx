import { type Control, useWatch } from "react-hook-form";

import type { NumberKind } from "@/api/api-types";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { FieldRow } from "@/components/shared/form/field-row";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { Text } from "@/components/shared/text";
import { formatDocumentNumber } from "@/domain/billing/document-number";
import { formatPaymentTerms, formatQuoteValidity } from "@/domain/settings";
import {
  type NumberingFormValues,
  numberingSchema,
  type ParsedNumbering,
} from "@/schemas/numbering-schema";

const KIND_TEXTS = {
  invoice: {
    prefixLabel: "Invoice prefix",
    dayCountLabel: "Payment due in",
    dayCountHint: "0 means due on receipt.",
    formatDayCount: formatPaymentTerms,
  },
  quote: {
    prefixLabel: "Quote prefix",
    dayCountLabel: "Valid for",
    dayCountHint: "After that, a quote must be extended before it is approved.",
    formatDayCount: formatQuoteValidity,
  },
};

interface NumberingFieldsProps {
  kind: NumberKind;
  control: Control<NumberingFormValues, unknown, ParsedNumbering>;
  /** The counter that applies while "Next number" is blank or invalid, if it is known. */
  currentNumber: number | undefined;
}

export function NumberingFields({ kind, control, currentNumber }: NumberingFieldsProps) {
  const { prefixLabel, dayCountLabel, dayCountHint } = KIND_TEXTS[kind];
  return (
    <>
      <NextNumberPreview kind={kind} control={control} currentNumber={currentNumber} />
      <FieldRow>
        <TextField control={control} name="prefix" label={prefixLabel} preset="code" />
        <QuantityField control={control} name="nextNumber" label="Next number" integer />
      </FieldRow>
      <QuantityField
        control={control}
        name="dayCount"
        label={dayCountLabel}
        hint={dayCountHint}
        suffix="days"
        integer
        last
      />
    </>
  );
}

function NextNumberPreview({ kind, control, currentNumber }: NumberingFieldsProps) {
  const [prefix, numberText, dayCountText] = useWatch({
    control,
    name: ["prefix", "nextNumber", "dayCount"],
  });
  const nextNumber = numberingSchema.shape.nextNumber.safeParse(numberText).data ?? currentNumber;
  const dayCount = numberingSchema.shape.dayCount.safeParse(dayCountText).data ?? 0;

  return (
    <Card tone="info">
      <Column gap="xs">
        <Text variant="caption" color="muted">
          Your next {kind}
        </Text>
        <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
          {nextNumber === undefined
            ? "Unnumbered"
            : formatDocumentNumber(prefix.trim(), nextNumber)}
        </Text>
        <Text variant="caption" color="muted">
          {KIND_TEXTS[kind].formatDayCount(dayCount)}
        </Text>
      </Column>
    </Card>
  );
}
