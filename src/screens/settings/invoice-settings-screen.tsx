import { hasErrorCode } from "@/api/api-error";
import { getRequestErrorMessage } from "@/components/auth/request-error-message";
import { InvoicingFields } from "@/components/settings/invoicing-fields";
import { Banner } from "@/components/shared/banner";
import { FormScreen } from "@/components/shared/form/form-screen";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { QueryView } from "@/components/shared/query-view";
import type { Settings } from "@/domain/settings";
import { useNextNumbers } from "@/hooks/numbers/use-next-numbers";
import { useReservedNumbers } from "@/hooks/numbers/use-reserved-numbers";
import { useSetNextNumber } from "@/hooks/numbers/use-set-next-number";
import { useSaveSettingsForm } from "@/hooks/settings/use-save-settings-form";
import { useSettings } from "@/hooks/settings/use-settings";
import { useIsOnline } from "@/hooks/sync/use-is-online";
import { getInvoicingFormValues, invoicingSchema, type ParsedInvoicing } from "@/schemas/settings";
import { requestConfirmation } from "@/stores/dialog-store";
import { formatDocumentNumber } from "@/sync/number-blocks";

const TITLE = "Invoice settings";

export function InvoiceSettingsScreen() {
  const settingsQuery = useSettings();
  const reservedNumbersQuery = useReservedNumbers("invoice");

  return (
    <QueryView query={settingsQuery} screenTitle={TITLE}>
      {(settings) => (
        <QueryView query={reservedNumbersQuery} screenTitle={TITLE}>
          {({ nextNumber }) => <InvoicingForm settings={settings} currentNumber={nextNumber} />}
        </QueryView>
      )}
    </QueryView>
  );
}

interface InvoicingFormProps {
  settings: Settings;
  /** This device's next counter; undefined when it has no reserved number left. */
  currentNumber: number | undefined;
}

function InvoicingForm({ settings, currentNumber }: InvoicingFormProps) {
  const form = useSchemaForm(invoicingSchema, getInvoicingFormValues(settings, currentNumber));
  const isOnline = useIsOnline();
  const nextNumbersQuery = useNextNumbers();
  const setNextNumber = useSetNextNumber();
  const saveSettings = useSaveSettingsForm();

  async function getNumberErrorMessage(error: unknown) {
    if (!hasErrorCode(error, "number_reserved")) return getRequestErrorMessage(error);
    const { data: nextNumbers } = await nextNumbersQuery.refetch();
    const instruction = nextNumbers
      ? `Enter ${nextNumbers.nextInvoiceNumber} or higher.`
      : "Enter a higher number.";
    return `${instruction} Lower ones are used or reserved.`;
  }

  async function saveInvoicing({ invoicePrefix, nextNumber, paymentTermsDays }: ParsedInvoicing) {
    const isNumberEdited = form.getFieldState("nextNumber").isDirty;
    if (isNumberEdited && nextNumber !== undefined && nextNumber !== currentNumber) {
      const isConfirmed = await requestConfirmation({
        title: `Continue from ${formatDocumentNumber(invoicePrefix, nextNumber)}?`,
        message: "Invoice numbers only go up, so you can't return to a lower one.",
        confirmLabel: "Change number",
      });
      if (!isConfirmed) return;
      try {
        await setNextNumber.mutateAsync({ kind: "invoice", nextNumber });
      } catch (error) {
        form.setError("nextNumber", { message: await getNumberErrorMessage(error) });
        return;
      }
    }
    await saveSettings({ numbering: { invoicePrefix }, documents: { paymentTermsDays } });
  }

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save" onSubmit={saveInvoicing}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message="Offline. Changing the next number needs a connection."
        />
      )}
      <InvoicingFields control={form.control} currentNumber={currentNumber} />
      <Banner
        tone="info"
        message="Each phone reserves numbers for offline use, so gaps are normal."
      />
    </FormScreen>
  );
}
