import { useController, useWatch } from "react-hook-form";

import { ClientPickerField } from "@/components/clients/client-picker-field";
import { LineItemEditor } from "@/components/line-items/line-item-editor";
import { MarginSummary } from "@/components/line-items/margin-summary";
import { TotalsCard } from "@/components/line-items/totals-card";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormScreen } from "@/components/shared/form/form-screen";
import { FormSection } from "@/components/shared/form/form-section";
import { MoneyField } from "@/components/shared/form/money-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { VehiclePickerField } from "@/components/vehicles/vehicle-picker-field";
import type { ClientListItem } from "@/database/repositories/clients";
import type { InvoiceEditorData } from "@/database/repositories/invoice-editor-data";
import { calculateDocumentTotals } from "@/domain/document-totals";
import { calculateDueDate, findIssuedData, type InvoiceInput } from "@/domain/invoices";
import { getClientDefaults } from "@/domain/jobs";
import { useRecord } from "@/hooks/database/use-record";
import { percentSchema } from "@/schemas/fields";
import { discountSchema, invoiceSchema, toInvoiceFormValues } from "@/schemas/invoice-schema";

import { useDefaultDueDate } from "./use-default-due-date";

interface InvoiceFormProps extends InvoiceEditorData {
  onSubmit: (input: InvoiceInput) => Promise<void>;
}

export function InvoiceForm({ invoice, initialInput, settings, onSubmit }: InvoiceFormProps) {
  const form = useSchemaForm(invoiceSchema, toInvoiceFormValues(initialInput));
  const { control } = form;
  const {
    field: { value: lineItems, onChange: setLineItems },
  } = useController({ control, name: "lineItems" });
  const [clientId, issuedAt, discountText, taxRateText] = useWatch({
    control,
    name: ["clientId", "issuedAt", "discountCents", "taxRate"],
  });
  const client = useRecord("client", clientId).data?.data;
  useDefaultDueDate(form, invoice ? undefined : calculateDueDate(issuedAt, client, settings));

  // Text that is not valid yet counts as zero in the live totals.
  const pricing = {
    lineItems,
    discountCents: discountSchema.safeParse(discountText).data ?? 0,
    taxRate: percentSchema.safeParse(taxRateText).data ?? "0",
    taxExempt: (findIssuedData(invoice, clientId) ?? client)?.taxExempt ?? false,
  };
  const totals = calculateDocumentTotals({ ...pricing, taxRatePercent: pricing.taxRate });
  const jobId = clientId === initialInput.clientId ? initialInput.jobId : undefined;

  function applyClientDefaults(nextClient: ClientListItem) {
    form.setValue("vehicleIds", getClientDefaults(nextClient).vehicleIds);
  }

  return (
    <FormScreen
      title={invoice ? `Edit ${invoice.data.number ?? "invoice"}` : "New invoice"}
      navigationButton="close"
      headerContent={
        <MarginSummary
          lineItems={lineItems}
          discountCents={pricing.discountCents}
          totalLabel="Invoice total"
          totalCents={totals.totalCents}
        />
      }
      form={form}
      submitLabel="Save invoice"
      onSubmit={(fields) => onSubmit({ ...fields, jobId })}
    >
      <ClientPickerField control={control} name="clientId" onSelect={applyClientDefaults} />
      <VehiclePickerField control={control} name="vehicleIds" clientId={clientId} />
      <FormSection title="Line items">
        <LineItemEditor
          lineItems={lineItems}
          settings={settings}
          onChange={(updateLines) => setLineItems(updateLines(form.getValues("lineItems")))}
        />
        <FieldRow>
          <MoneyField control={control} name="discountCents" label="Discount" />
          <QuantityField
            control={control}
            name="taxRate"
            label="Tax rate"
            suffix="%"
            hint={pricing.taxExempt ? "This client is tax-exempt." : undefined}
          />
        </FieldRow>
        <TotalsCard document={{ ...pricing, ...totals }} />
      </FormSection>
      <FormSection title="Details">
        <FieldRow>
          <DateField control={control} name="issuedAt" label="Invoice date" />
          <DateField control={control} name="dueAt" label="Due date" />
        </FieldRow>
        <TextField
          control={control}
          name="poNumber"
          label="PO number"
          preset="code"
          placeholder="Optional"
          last
        />
        <TextField
          control={control}
          name="notes"
          label="Notes for the client"
          preset="multiline"
          placeholder="Optional"
        />
      </FormSection>
    </FormScreen>
  );
}
