import { FormProvider, useWatch } from "react-hook-form";

import { OpenLinkWarning } from "@/components/payment-links/open-link-warning";
import { Button } from "@/components/shared/button";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { PaymentInput } from "@/domain/billing/invoices";
import type { Payment } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { isDeposit, type PaymentTarget } from "@/domain/payments/payments";
import { useDeletePayment, useSavePayment } from "@/hooks/billing/use-payments";
import { paymentAmountSchema, paymentSchema } from "@/schemas/payment-schema";
import { showToast } from "@/stores/toast-store";

import { PaymentFields } from "./payment-fields";
import { confirmOverpayment, describeRemainder } from "./payment-wording";
import { usePaymentFormValues } from "./use-payment-form-values";

interface PaymentSheetProps {
  target: PaymentTarget;
  /** What is left to pay on the invoice or quote. */
  balanceCents: number;
  /** The payment to correct. Without it, the sheet records a new one. */
  payment?: Payment;
  onClose: () => void;
}

/** Records or corrects a payment on an invoice, or a deposit on a quote. */
export function PaymentSheet({ target, balanceCents, payment, onClose }: PaymentSheetProps) {
  const isForDeposit = payment ? isDeposit(payment.data) : "quoteId" in target;
  const label = isForDeposit ? "Deposit" : "Payment";
  const noun = label.toLowerCase();
  // The balance without the payment that is being corrected.
  const dueCents = Math.max(balanceCents + (payment?.data.amountCents ?? 0), 0);

  const form = useSchemaForm(
    paymentSchema,
    usePaymentFormValues(payment, isForDeposit ? 0 : dueCents),
  );
  const amountText = useWatch({ control: form.control, name: "amountCents" });
  const amountCents = paymentAmountSchema.safeParse(amountText).data;
  const savePayment = useSavePayment(target, payment?.id);
  const deletePayment = useDeletePayment(`${label} deleted`);

  async function submitPayment(input: PaymentInput) {
    const isNewOverpayment =
      input.amountCents > dueCents && input.amountCents !== payment?.data.amountCents;
    if (isNewOverpayment && !(await confirmOverpayment(input.amountCents, dueCents))) return;
    await savePayment.mutateAsync(input);
    showToast({ message: `${label} ${payment ? "saved" : "recorded"}`, tone: "success" });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={`${payment ? "Edit" : "Record"} ${noun}`}
      submitLabel={`${payment ? "Save" : "Record"} ${amountCents ? formatMoney(amountCents) : noun}`}
      submitVariant="success"
      onSubmit={submitPayment}
      onClose={onClose}
    >
      {!payment && "invoiceId" in target && <OpenLinkWarning invoiceIds={[target.invoiceId]} />}
      <FormProvider {...form}>
        <PaymentFields amountHint={describeRemainder(amountCents, dueCents)} />
      </FormProvider>
      {payment && (
        <Button
          label={`Delete ${noun}`}
          variant="destructiveLink"
          onPress={() => deletePayment.mutate(payment.id, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
