import { useWatch } from "react-hook-form";

import { LineItemEditor } from "@/components/line-items/line-item-editor";
import { ServicePickerField } from "@/components/maintenance/service-picker-field";
import { FormScreen } from "@/components/shared/form/form-screen";
import { FormSection } from "@/components/shared/form/form-section";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { Text } from "@/components/shared/text";
import type { Blueprint } from "@/domain/entities";
import type { Settings } from "@/domain/settings";
import { useSaveBlueprint } from "@/hooks/templates/use-blueprints";
import { blueprintSchema, toBlueprintFormValues } from "@/schemas/blueprint-schema";

import { NotesEditor } from "./notes-editor";
import { StepsEditor } from "./steps-editor";

interface BlueprintFormProps {
  title: string;
  /** The blueprint to edit. Without it the form creates one. */
  blueprint?: Blueprint;
  settings: Settings;
  onSaved: (blueprint: Blueprint) => void;
}

export function BlueprintForm({ title, blueprint, settings, onSaved }: BlueprintFormProps) {
  const form = useSchemaForm(blueprintSchema, toBlueprintFormValues(blueprint?.data));
  const { control } = form;
  const lineItems = useWatch({ control, name: "lineItems" });
  const saveBlueprint = useSaveBlueprint(blueprint?.id);

  return (
    <FormScreen
      title={title}
      navigationButton="close"
      form={form}
      submitLabel="Save blueprint"
      onSubmit={async (input) => onSaved(await saveBlueprint.mutateAsync(input))}
    >
      <TextField
        control={control}
        name="title"
        label="Service name"
        placeholder="What's the service?"
      />
      <QuantityField
        control={control}
        name="durationMinutes"
        label="Usual time per vehicle"
        placeholder="Optional"
        suffix="min"
        integer
      />
      <ServicePickerField control={control} name="maintenanceTemplateIds" />
      <StepsEditor form={form} />
      <FormSection title="Flat rate">
        {lineItems.length === 0 && (
          <Text variant="caption" color="muted">
            Add lines to charge a set price. Without them, the job is billed by time and parts.
          </Text>
        )}
        <LineItemEditor
          lineItems={lineItems}
          settings={settings}
          onChange={(updateLines) =>
            form.setValue("lineItems", updateLines(form.getValues("lineItems")), {
              shouldDirty: true,
            })
          }
        />
      </FormSection>
      <NotesEditor control={control} />
    </FormScreen>
  );
}
