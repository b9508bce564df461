import { PhotoField } from "@/components/media/photo-field";
import { BusinessFields } from "@/components/settings/business-fields";
import { TimeZoneBanner } from "@/components/settings/time-zone-banner";
import { FormScreen } from "@/components/shared/form/form-screen";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { QueryView } from "@/components/shared/query-view";
import { Text } from "@/components/shared/text";
import type { Settings } from "@/domain/settings";
import { useSaveSettingsForm } from "@/hooks/settings/use-save-settings-form";
import { useSettings } from "@/hooks/settings/use-settings";
import { businessSchema, toBusinessFormValues } from "@/schemas/settings-schemas";

const TITLE = "Business profile";

export function BusinessSettingsScreen() {
  return (
    <QueryView query={useSettings()} screenTitle={TITLE}>
      {(settings) => <BusinessForm settings={settings} />}
    </QueryView>
  );
}

function BusinessForm({ settings }: { settings: Settings }) {
  const form = useSchemaForm(businessSchema, toBusinessFormValues(settings));
  const saveSettings = useSaveSettingsForm();

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save"
      onSubmit={(business) => saveSettings({ business })}
    >
      <Text variant="caption" color="muted">
        Printed on quotes and invoices. The ones you have already sent stay as they are.
      </Text>
      <PhotoField control={form.control} name="logoRemoteId" label="Logo" profile="logo" />
      <BusinessFields control={form.control} extended />
      <TimeZoneBanner timeZone={settings.business.timeZone} />
    </FormScreen>
  );
}
