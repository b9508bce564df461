import { useWatch } from "react-hook-form";

import { Button } from "@/components/shared/button";
import { ChoiceField } from "@/components/shared/form/choice-field";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { MoneyField } from "@/components/shared/form/money-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { InvoiceDetail } from "@/database/repositories/invoice-details";
import type { LocalDate } from "@/domain/dates";
import type { Payment } from "@/domain/entities";
import { PAYMENT_METHOD_LABELS, PAYMENT_METHODS, type PaymentInput } from "@/domain/invoices";
import { formatMoney } from "@/domain/money";
import { useSavePayment } from "@/hooks/billing/use-invoice-mutations";
import { useDeleteRecord } from "@/hooks/database/use-record";
import { paymentSchema, toPaymentFormValues } from "@/schemas/payment-schema";
import { requestConfirmation } from "@/stores/dialog-store";
import { showToast } from "@/stores/toast-store";

import { PAYMENT_METHOD_ICONS } from "./invoice-presentation";

interface PaymentSheetProps {
  invoice: InvoiceDetail;
  /** The payment to correct. Without it, the sheet records a new one. */
  payment?: Payment;
  today: LocalDate;
  onClose: () => void;
}

const METHOD_OPTIONS = PAYMENT_METHODS.map((value) => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
  icon: PAYMENT_METHOD_ICONS[value],
}));

function describeRemainder(remainingCents: number): string {
  if (remainingCents === 0) return "Pays the balance in full";
  return remainingCents > 0
    ? `Leaves ${formatMoney(remainingCents)} to pay`
    : `${formatMoney(-remainingCents)} more than the balance`;
}

function confirmOverpayment(amountCents: number, dueCents: number): Promise<boolean> {
  return requestConfirmation({
    title: "More than the balance",
    message: `This payment is ${formatMoney(amountCents - dueCents)} more than the ${formatMoney(dueCents)} owed. The invoice will show as overpaid.`,
    confirmLabel: "Record anyway",
    cancelLabel: "Change amount",
  });
}

export function PaymentSheet({ invoice, payment, today, onClose }: PaymentSheetProps) {
  // The balance without the payment that is being corrected.
  const dueCents = Math.max(invoice.balanceCents + (payment?.data.amountCents ?? 0), 0);
  const form = useSchemaForm(
    paymentSchema,
    toPaymentFormValues(payment?.data ?? { amountCents: dueCents, method: "cash", date: today }),
  );
  const { control } = form;
  const [amountText, method] = useWatch({ control, name: ["amountCents", "method"] });
  const amountCents = paymentSchema.shape.amountCents.safeParse(amountText).data;
  const savePayment = useSavePayment(invoice.id, payment?.id);
  const deletePayment = useDeleteRecord("payment", "Payment deleted");

  async function submitPayment(input: PaymentInput) {
    const isNewOverpayment =
      input.amountCents > dueCents && input.amountCents !== payment?.data.amountCents;
    if (isNewOverpayment && !(await confirmOverpayment(input.amountCents, dueCents))) return;
    await savePayment.mutateAsync(input);
    showToast({ message: payment ? "Payment saved" : "Payment recorded", tone: "success" });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={payment ? "Edit payment" : "Record payment"}
      submitLabel={`${payment ? "Save" : "Record"} ${amountCents ? formatMoney(amountCents) : "payment"}`}
      submitVariant="success"
      onSubmit={submitPayment}
      onClose={onClose}
    >
      <MoneyField
        control={control}
        name="amountCents"
        label="Amount"
        variant="display"
        hint={
          amountCents
            ? describeRemainder(dueCents - amountCents)
            : `The balance is ${formatMoney(dueCents)}`
        }
      />
      <ChoiceField
        control={control}
        name="method"
        label="Method"
        variant="tiles"
        options={METHOD_OPTIONS}
      />
      <FieldRow>
        <DateField control={control} name="date" label="Date" />
        <TextField
          control={control}
          name="reference"
          label={method === "check" ? "Check number" : "Reference"}
          placeholder="Optional"
          last
        />
      </FieldRow>
      {payment && (
        <Button
          label="Delete payment"
          variant="destructiveLink"
          onPress={() => deletePayment.mutate(payment.id, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
