import { useWatch } from "react-hook-form";

import { DocumentForm } from "@/components/documents/document-form";
import { ApprovedTotalBanner } from "@/components/quotes/approved-total-banner";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { InvoiceEditorData } from "@/database/repositories/billing/invoice-editor-data";
import { calculateDueDate, findIssuedData, type InvoiceInput } from "@/domain/billing/invoices";
import { useRecord } from "@/hooks/database/use-record";
import { invoiceSchema, toInvoiceFormValues } from "@/schemas/invoice-schema";

import { useDefaultDueDate } from "./use-default-due-date";

interface InvoiceFormProps extends InvoiceEditorData {
  onSubmit: (input: InvoiceInput) => Promise<void>;
}

export function InvoiceForm({ invoice, initialInput, settings, onSubmit }: InvoiceFormProps) {
  const form = useSchemaForm(invoiceSchema, toInvoiceFormValues(initialInput));
  const { control } = form;
  const [clientId, issuedAt] = useWatch({ control, name: ["clientId", "issuedAt"] });
  const client = useRecord("client", clientId).data?.data;
  useDefaultDueDate(form, invoice ? undefined : calculateDueDate(issuedAt, client, settings));

  // The job and the quotes belong to the client that the invoice started with.
  const hasInitialClient = clientId === initialInput.clientId;
  const jobId = hasInitialClient ? initialInput.jobId : undefined;
  const quoteIds = hasInitialClient ? initialInput.quoteIds : [];

  return (
    <DocumentForm
      title={invoice ? `Edit ${invoice.data.number ?? "invoice"}` : "New invoice"}
      totalLabel="Invoice total"
      form={form}
      settings={settings}
      issuedData={findIssuedData(invoice, clientId)}
      renderTotalNotice={(totalCents) => (
        <ApprovedTotalBanner quoteIds={quoteIds} totalCents={totalCents} />
      )}
      submitLabel="Save invoice"
      onSubmit={(fields) => onSubmit({ ...fields, jobId, quoteIds })}
    >
      <FieldRow>
        <DateField control={control} name="issuedAt" label="Invoice date" />
        <DateField control={control} name="dueAt" label="Due date" />
      </FieldRow>
    </DocumentForm>
  );
}
