import { useFormContext, useWatch } from "react-hook-form";

import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TimeField } from "@/components/shared/form/time-field";
import { formatDateTimeInterval } from "@/domain/schedule/calendar";
import { useToday } from "@/hooks/time/use-today";
import { type VisitTimeFormValues, visitTimeSchema } from "@/schemas/appointment-schema";

import { OverlapBanner } from "./overlap-banner";

interface VisitTimeFieldsProps {
  /** Undefined for a visit that has not been saved. */
  visitId?: string;
  /** Set it when no input follows. */
  last?: boolean;
}

/** Must be inside the `FormProvider` of a form whose values include `VisitTimeFormValues`. */
export function VisitTimeFields({ visitId, last }: VisitTimeFieldsProps) {
  const today = useToday();
  const { control } = useFormContext<VisitTimeFormValues>();
  const { data: interval } = visitTimeSchema.safeParse(useWatch({ control }));

  return (
    <>
      <FieldRow>
        <DateField control={control} name="date" label="Date" />
        <TimeField control={control} name="time" label="Time" />
      </FieldRow>
      <QuantityField
        control={control}
        name="durationMinutes"
        label="Duration"
        suffix="min"
        hint={interval && formatDateTimeInterval(interval, today)}
        integer
        last={last}
      />
      {interval && <OverlapBanner interval={interval} visitId={visitId} />}
    </>
  );
}
