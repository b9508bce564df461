import { useWatch } from "react-hook-form";

import { OdometerField } from "@/components/odometer/odometer-field";
import { Button } from "@/components/shared/button";
import { ChipRow } from "@/components/shared/chip-row";
import { Column } from "@/components/shared/column";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { USER_EDIT_OPTIONS, useSchemaForm } from "@/components/shared/form/use-schema-form";
import { isSameService, type MaintenanceRecordInput } from "@/domain/maintenance/service-intervals";
import { useAllMaintenanceTemplates } from "@/hooks/maintenance/use-maintenance-templates";
import { useToday } from "@/hooks/time/use-today";
import {
  maintenanceRecordSchema,
  toMaintenanceRecordFormValues,
} from "@/schemas/maintenance-schemas";

interface MaintenanceRecordSheetProps {
  title: string;
  submitLabel: string;
  vehicleId: string;
  record: Partial<MaintenanceRecordInput>;
  /** Hides the service field, so that `record.service` is saved as it is. */
  isServiceFixed?: boolean;
  onSubmit: (input: MaintenanceRecordInput) => Promise<unknown>;
  onDelete?: () => void;
  onClose: () => void;
}

export function MaintenanceRecordSheet({
  vehicleId,
  record,
  isServiceFixed = false,
  onSubmit,
  onDelete,
  ...sheetProps
}: MaintenanceRecordSheetProps) {
  const today = useToday();
  const form = useSchemaForm(maintenanceRecordSchema, toMaintenanceRecordFormValues(record, today));
  const { control } = form;
  const typedService = useWatch({ control, name: "service" }).trim();
  const { data: templates = [] } = useAllMaintenanceTemplates();
  const services = [...new Set(templates.map(({ data }) => data.service))];

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={(input) => onSubmit(input).then(sheetProps.onClose)}
    >
      {!isServiceFixed && (
        <Column gap="sm">
          <TextField
            control={control}
            name="service"
            label="Service"
            placeholder="What was done?"
          />
          {services.length > 0 && (
            <ChipRow
              accessibilityLabel="Services with an interval"
              options={services.map((service) => ({ value: service, label: service }))}
              value={services.find((service) => isSameService(service, typedService))}
              onChange={(service) => form.setValue("service", service, USER_EDIT_OPTIONS)}
            />
          )}
        </Column>
      )}
      <FieldRow>
        <DateField control={control} name="date" label="Date" />
        <OdometerField
          control={control}
          name="odometer"
          vehicleId={vehicleId}
          placeholder="Optional"
        />
      </FieldRow>
      <TextField
        control={control}
        name="notes"
        label="Notes"
        preset="multiline"
        placeholder="Optional"
        hint="Printed on the service history."
      />
      {onDelete && <Button label="Delete record" variant="destructiveLink" onPress={onDelete} />}
    </FormSheet>
  );
}
