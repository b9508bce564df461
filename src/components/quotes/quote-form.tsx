import { DocumentForm } from "@/components/documents/document-form";
import { Banner } from "@/components/shared/banner";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { QuoteEditorData } from "@/database/repositories/quotes/quote-editor-data";
import { findSentData, type QuoteInput } from "@/domain/quotes/quotes";
import { useQuote } from "@/hooks/quotes/use-quotes";
import { quoteSchema, toQuoteFormValues } from "@/schemas/quote-schema";
import { joinDetails } from "@/utils/text";

interface QuoteFormProps extends QuoteEditorData {
  onSubmit: (input: QuoteInput) => Promise<void>;
}

interface SupplementBannerProps {
  parentQuoteId: string;
}

function SupplementBanner({ parentQuoteId }: SupplementBannerProps) {
  const parent = useQuote(parentQuoteId).data?.data;
  const message = joinDetails([
    `Adds to ${parent?.number ?? "an approved quote"}`,
    parent?.billTo?.name,
  ]);
  return <Banner tone="info" icon="link" message={message} />;
}

export function QuoteForm({ quote, initialInput, settings, onSubmit }: QuoteFormProps) {
  const form = useSchemaForm(quoteSchema, toQuoteFormValues(initialInput));
  const { control } = form;
  const { clientId, jobId, parentQuoteId, declinedQuoteId } = initialInput;
  const newQuoteTitle = parentQuoteId ? "Extra work" : "New quote";

  return (
    <DocumentForm
      title={quote ? `Edit ${quote.data.number ?? "quote"}` : newQuoteTitle}
      totalLabel="Quote total"
      form={form}
      settings={settings}
      issuedData={findSentData(quote, clientId)}
      clientNotice={parentQuoteId && <SupplementBanner parentQuoteId={parentQuoteId} />}
      submitLabel="Save quote"
      onSubmit={(fields) =>
        onSubmit({
          ...fields,
          jobId: fields.clientId === clientId ? jobId : undefined,
          parentQuoteId,
          declinedQuoteId,
        })
      }
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Optional, such as Front brakes"
      />
      <FieldRow>
        <DateField control={control} name="issuedAt" label="Quote date" />
        <DateField control={control} name="expiresAt" label="Valid until" />
      </FieldRow>
    </DocumentForm>
  );
}
