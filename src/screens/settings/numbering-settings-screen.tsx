import { hasErrorCode } from "@/api/api-error";
import type { NumberKind } from "@/api/api-types";
import { NumberingFields } from "@/components/settings/numbering-fields";
import { Banner } from "@/components/shared/banner";
import { FormScreen } from "@/components/shared/form/form-screen";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { QueryView } from "@/components/shared/query-view";
import { getRequestErrorMessage } from "@/components/shared/request-error-message";
import { formatDocumentNumber } from "@/domain/billing/document-number";
import type { Settings } from "@/domain/settings";
import { useIsOnline } from "@/hooks/device/use-is-online";
import { useNextNumbers, useReservedNumbers, useSetNextNumber } from "@/hooks/numbers/use-numbers";
import { useSaveSettingsForm } from "@/hooks/settings/use-save-settings-form";
import { useSettings } from "@/hooks/settings/use-settings";
import type { RootScreenProps } from "@/navigation/types";
import {
  getNumberingChanges,
  numberingSchema,
  type ParsedNumbering,
  toNumberingFormValues,
} from "@/schemas/numbering-schema";
import { requestConfirmation } from "@/stores/dialog-store";

const TITLES: Record<NumberKind, string> = { invoice: "Invoice settings", quote: "Quote settings" };
const COUNTER_FIELDS = { invoice: "nextInvoiceNumber", quote: "nextQuoteNumber" } as const;

export function NumberingSettingsScreen({ route }: RootScreenProps<"NumberingSettings">) {
  const { kind } = route.params;
  const settingsQuery = useSettings();
  const reservedNumbersQuery = useReservedNumbers(kind);

  return (
    <QueryView query={settingsQuery} screenTitle={TITLES[kind]}>
      {(settings) => (
        <QueryView query={reservedNumbersQuery} screenTitle={TITLES[kind]}>
          {({ nextNumber }) => (
            <NumberingForm kind={kind} settings={settings} currentNumber={nextNumber} />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}

interface NumberingFormProps {
  kind: NumberKind;
  settings: Settings;
  /** This device's next counter; undefined when it has no reserved number left. */
  currentNumber: number | undefined;
}

function NumberingForm({ kind, settings, currentNumber }: NumberingFormProps) {
  const form = useSchemaForm(numberingSchema, toNumberingFormValues(kind, settings, currentNumber));
  const isOnline = useIsOnline();
  const nextNumbersQuery = useNextNumbers();
  const setNextNumber = useSetNextNumber();
  const saveSettings = useSaveSettingsForm();

  async function getNumberErrorMessage(error: unknown) {
    if (!hasErrorCode(error, "number_reserved")) return getRequestErrorMessage(error);
    const { data: nextNumbers } = await nextNumbersQuery.refetch();
    const instruction = nextNumbers
      ? `Enter ${nextNumbers[COUNTER_FIELDS[kind]]} or higher.`
      : "Enter a higher number.";
    return `${instruction} Lower ones are used or reserved.`;
  }

  async function saveNumbering(numbering: ParsedNumbering) {
    const { prefix, nextNumber } = numbering;
    const isNumberEdited = form.getFieldState("nextNumber").isDirty;
    if (isNumberEdited && nextNumber !== undefined && nextNumber !== currentNumber) {
      const isConfirmed = await requestConfirmation({
        title: `Continue from ${formatDocumentNumber(prefix, nextNumber)}?`,
        message: "Numbers only go up, so you can't return to a lower one.",
        confirmLabel: "Change number",
      });
      if (!isConfirmed) return;
      try {
        await setNextNumber.mutateAsync({ kind, nextNumber });
      } catch (error) {
        form.setError("nextNumber", { message: await getNumberErrorMessage(error) });
        return;
      }
    }
    await saveSettings(getNumberingChanges(kind, numbering));
  }

  return (
    <FormScreen title={TITLES[kind]} form={form} submitLabel="Save" onSubmit={saveNumbering}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message="Offline. Changing the next number needs a connection."
        />
      )}
      <NumberingFields kind={kind} control={form.control} currentNumber={currentNumber} />
      <Banner
        tone="info"
        message="Each phone reserves numbers for offline use, so gaps are normal."
      />
    </FormScreen>
  );
}
