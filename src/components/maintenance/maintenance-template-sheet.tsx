import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { Text } from "@/components/shared/text";
import type { MaintenanceTemplate } from "@/domain/entities";
import { useDeleteRecord } from "@/hooks/database/use-record";
import { useSaveMaintenanceTemplate } from "@/hooks/maintenance/use-maintenance-templates";
import {
  maintenanceTemplateSchema,
  toMaintenanceTemplateFormValues,
} from "@/schemas/maintenance-schemas";

interface MaintenanceTemplateSheetProps {
  /** The template to edit. Without it the form creates one. */
  template?: MaintenanceTemplate;
  defaultName?: string;
  onSaved: (template: MaintenanceTemplate) => void;
  onClose: () => void;
}

export function MaintenanceTemplateSheet({
  template,
  defaultName,
  onSaved,
  onClose,
}: MaintenanceTemplateSheetProps) {
  const form = useSchemaForm(
    maintenanceTemplateSchema,
    toMaintenanceTemplateFormValues(template?.data ?? { name: defaultName }),
  );
  const { control } = form;
  const saveTemplate = useSaveMaintenanceTemplate(template?.id);
  const deleteTemplate = useDeleteRecord("maintenanceTemplate", "Template deleted");

  return (
    <FormSheet
      title={template ? "Edit template" : "New template"}
      form={form}
      submitLabel="Save template"
      onSubmit={async (data) => onSaved(await saveTemplate.mutateAsync(data))}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" placeholder="Oil and filter" />
      <Column gap="xs">
        <FieldRow>
          <QuantityField
            control={control}
            name="intervalMiles"
            label="Mile interval"
            suffix="mi"
            integer
          />
          <QuantityField
            control={control}
            name="intervalDays"
            label="Day interval"
            suffix="days"
            integer
          />
        </FieldRow>
        <Text variant="caption" color="muted">
          Fill in one or both. It’s due at whichever comes first.
        </Text>
      </Column>
      <TextField
        control={control}
        name="service"
        label="Service on records"
        placeholder="Same as the name"
        hint="A record of this service restarts the interval."
        last
      />
      {template && (
        <Button
          label="Delete template"
          variant="destructiveLink"
          loading={deleteTemplate.isPending}
          onPress={() => deleteTemplate.mutate(template.id, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
