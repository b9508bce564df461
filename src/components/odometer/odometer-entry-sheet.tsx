import { Button } from "@/components/shared/button";
import { DateField } from "@/components/shared/form/date-field";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { formatFullDate } from "@/domain/date-format";
import {
  formatOdometerOrigin,
  hasEditableDate,
  type OdometerEntry,
} from "@/domain/vehicles/odometer";
import {
  useRemoveOdometerEntry,
  useSaveOdometerEntry,
} from "@/hooks/odometer/use-odometer-history";
import { useToday } from "@/hooks/time/use-today";
import { odometerReadingSchema } from "@/schemas/maintenance-schemas";
import { joinDetails } from "@/utils/text";

import { OdometerField } from "./odometer-field";

interface OdometerEntrySheetProps {
  vehicleId: string;
  /** The reading to correct. Without it the form adds one. */
  entry?: OdometerEntry;
  onClose: () => void;
}

export function OdometerEntrySheet({ vehicleId, entry, onClose }: OdometerEntrySheetProps) {
  const today = useToday();
  const form = useSchemaForm(odometerReadingSchema, {
    odometer: String(entry?.odometer ?? ""),
    date: entry?.date ?? today,
  });
  const saveEntry = useSaveOdometerEntry(vehicleId, entry);
  const removeEntry = useRemoveOdometerEntry();

  return (
    <FormSheet
      title={entry ? "Correct reading" : "Add reading"}
      form={form}
      submitLabel="Save reading"
      onSubmit={(reading) => saveEntry.mutateAsync(reading).then(onClose)}
      onClose={onClose}
    >
      <OdometerField
        control={form.control}
        name="odometer"
        vehicleId={vehicleId}

        hint={entry && joinDetails([formatFullDate(entry.date), formatOdometerOrigin(entry)])}

        autoFocus
        last
      />
      {(!entry || hasEditableDate(entry)) && (
        <DateField control={form.control} name="date" label="Date" />
      )}
      {entry && (
        <Button
          label="Remove reading"
          variant="destructiveLink"
          onPress={() => removeEntry.mutate(entry, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
