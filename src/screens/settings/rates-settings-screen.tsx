import { RatesFields } from "@/components/settings/rates-fields";
import { FormScreen } from "@/components/shared/form/form-screen";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { QueryView } from "@/components/shared/query-view";
import type { Settings } from "@/domain/settings";
import { useSaveSettingsForm } from "@/hooks/settings/use-save-settings-form";
import { useSettings } from "@/hooks/settings/use-settings";
import { ratesSchema, toRatesFormValues } from "@/schemas/settings-schemas";

const TITLE = "Tax and rates";

export function RatesSettingsScreen() {
  return (
    <QueryView query={useSettings()} screenTitle={TITLE}>
      {(settings) => <RatesForm settings={settings} />}
    </QueryView>
  );
}

function RatesForm({ settings }: { settings: Settings }) {
  const form = useSchemaForm(ratesSchema, toRatesFormValues(settings));
  const saveSettings = useSaveSettingsForm();

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save" onSubmit={saveSettings}>
      <RatesFields control={form.control} extended />
    </FormScreen>
  );
}
