import { ChoiceField } from "@/components/shared/form/choice-field";
import { DateField } from "@/components/shared/form/date-field";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { formatShortDate } from "@/domain/date-format";
import { addDays, type LocalDate } from "@/domain/dates";
import type { Quote } from "@/domain/entities";
import { isExpiredOn } from "@/domain/quotes/quotes";
import { useExtendQuote } from "@/hooks/quotes/use-quote-mutations";
import { createExtensionSchema } from "@/schemas/quote-schema";
import { showToast } from "@/stores/toast-store";

interface ExtendQuoteSheetProps {
  quote: Quote;
  today: LocalDate;
  onClose: () => void;
}

const EXTENSION_DAY_COUNTS = [7, 14, 30];

export function ExtendQuoteSheet({ quote, today, onClose }: ExtendQuoteSheetProps) {
  const startDate = isExpiredOn(quote.data.expiresAt, today) ? today : quote.data.expiresAt;
  const options = EXTENSION_DAY_COUNTS.map((dayCount) => ({
    value: addDays(startDate, dayCount),
    label: `${dayCount} days`,
  }));
  const form = useSchemaForm(createExtensionSchema(today), { expiresAt: options[0].value });
  const extendQuote = useExtendQuote(quote.id);

  async function submitExtension(expiresAt: LocalDate) {
    await extendQuote.mutateAsync(expiresAt);
    showToast({ message: `Extended to ${formatShortDate(expiresAt, today)}`, tone: "success" });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title="Extend date"
      submitLabel="Extend quote"
      onSubmit={({ expiresAt }) => submitExtension(expiresAt)}
      onClose={onClose}
    >
      <ChoiceField control={form.control} name="expiresAt" label="Extend by" options={options} />
      <DateField
        control={form.control}
        name="expiresAt"
        label="Valid until"
        hint="The prices stay the same."
      />
    </FormSheet>
  );
}
