import { useState } from "react";
import { useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/shared/form/choice-field";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { MoneyField } from "@/components/shared/form/money-field";
import { TextField } from "@/components/shared/form/text-field";
import { TimeField } from "@/components/shared/form/time-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { type LocalDate, toLocalDate, toLocalTime } from "@/domain/dates";
import type { Quote } from "@/domain/entities";
import { formatMoney, formatMoneyInput } from "@/domain/money";
import { type ApprovalInput, REMOTE_APPROVAL_METHODS } from "@/domain/quotes/quotes";
import { useApproveQuote } from "@/hooks/quotes/use-quote-mutations";
import { createRemoteApprovalSchema } from "@/schemas/quote-schema";
import { showToast } from "@/stores/toast-store";

import { APPROVAL_METHOD_PRESENTATION } from "./quote-presentation";

interface RecordApprovalSheetProps {
  quote: Quote;
  today: LocalDate;
  onClose: () => void;
}

const METHOD_OPTIONS = REMOTE_APPROVAL_METHODS.map((value) => ({
  value,
  ...APPROVAL_METHOD_PRESENTATION[value],
}));

/** Records an approval that the client gave by phone, text or e-mail. */
export function RecordApprovalSheet({ quote, today, onClose }: RecordApprovalSheetProps) {
  const { billTo, expiresAt, totalCents } = quote.data;
  const [openedAt] = useState(() => new Date());
  const form = useSchemaForm(createRemoteApprovalSchema(expiresAt, today), {
    method: "phone",
    signerName: billTo?.name ?? "",
    phone: billTo?.phone ?? "",
    email: billTo?.email ?? "",
    date: toLocalDate(openedAt),
    time: toLocalTime(openedAt),
    amountCents: formatMoneyInput(totalCents),
  });
  const { control } = form;
  const method = useWatch({ control, name: "method" });
  const approveQuote = useApproveQuote(quote);

  async function submitApproval(input: ApprovalInput) {
    await approveQuote.mutateAsync(input);
    showToast({ message: "Approval recorded", tone: "success" });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title="Record approval"
      submitLabel="Save approval"
      submitVariant="success"
      onSubmit={submitApproval}
      onClose={onClose}
    >
      <MoneyField
        control={control}
        name="amountCents"
        label="Amount approved"
        variant="display"
        hint={`Amount approved, of ${formatMoney(totalCents)} quoted`}
      />
      <ChoiceField
        control={control}
        name="method"
        label="How they approved"
        variant="tiles"
        options={METHOD_OPTIONS}
      />
      <TextField control={control} name="signerName" label="Approved by" preset="name" />
      {method === "email" ? (
        <TextField
          key="email"
          control={control}
          name="email"
          label="Their e-mail"
          preset="email"
          placeholder="Optional"
          last
        />
      ) : (
        <TextField
          key="phone"
          control={control}
          name="phone"
          label="Their phone"
          preset="phone"
          placeholder="Optional"
          last
        />
      )}
      <FieldRow>
        <DateField control={control} name="date" label="Date" />
        <TimeField control={control} name="time" label="Time" />
      </FieldRow>
    </FormSheet>
  );
}
