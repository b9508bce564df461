import { FormScreen } from "@/components/shared/form/form-screen";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { QueryView } from "@/components/shared/query-view";
import { Text } from "@/components/shared/text";
import type { Settings } from "@/domain/settings";
import { useSaveSettingsForm } from "@/hooks/settings/use-save-settings-form";
import { useSettings } from "@/hooks/settings/use-settings";
import { termsSchema, toTermsFormValues } from "@/schemas/settings-schemas";

const TITLE = "Terms and warranty";

export function TermsSettingsScreen() {
  return (
    <QueryView query={useSettings()} screenTitle={TITLE}>
      {(settings) => <TermsForm settings={settings} />}
    </QueryView>
  );
}

function TermsForm({ settings }: { settings: Settings }) {
  const form = useSchemaForm(termsSchema, toTermsFormValues(settings));
  const saveSettings = useSaveSettingsForm();

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save"
      onSubmit={(documents) => saveSettings({ documents })}
    >
      <Text variant="caption" color="muted">
        Printed under the total on quotes and invoices. The ones you have already sent stay as they
        are.
      </Text>
      <TextField
        control={form.control}
        name="terms"
        label="Terms"
        hint="How to pay you, late fees, and what happens to replaced parts."
        preset="paragraphs"
        placeholder="Optional"
      />
      <TextField
        control={form.control}
        name="warranty"
        label="Warranty"
        hint="What you cover, and for how many months or miles."
        preset="paragraphs"
        placeholder="Optional"
      />
    </FormScreen>
  );
}
