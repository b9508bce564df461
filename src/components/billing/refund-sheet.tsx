import { FormProvider, useWatch } from "react-hook-form";

import { Button } from "@/components/shared/button";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { Text } from "@/components/shared/text";
import type { PaymentInput } from "@/domain/billing/invoices";
import type { Payment, PaymentMethod } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import type { PaymentTarget } from "@/domain/payments/payments";
import { useDeletePayment, useSaveRefund } from "@/hooks/billing/use-payments";
import { createRefundSchema, paymentAmountSchema } from "@/schemas/payment-schema";
import { showToast } from "@/stores/toast-store";

import { PaymentFields } from "./payment-fields";
import { usePaymentFormValues } from "./use-payment-form-values";

interface RefundSheetProps {
  target: PaymentTarget;
  /** Payments less refunds, `refund` included. */
  paidCents: number;
  defaultAmountCents: number;
  defaultMethod: PaymentMethod;
  /** Says what the refund does to the amount owed. */
  explanation: string;
  /** The refund to correct. Without it, the sheet records a new one. */
  refund?: Payment;
  onClose: () => void;
}

export function RefundSheet({
  target,
  paidCents,
  defaultAmountCents,
  defaultMethod,
  explanation,
  refund,
  onClose,
}: RefundSheetProps) {
  const refundableCents = paidCents - (refund?.data.amountCents ?? 0);
  const form = useSchemaForm(
    createRefundSchema(refundableCents),
    usePaymentFormValues(refund, defaultAmountCents, defaultMethod),
  );
  const amountText = useWatch({ control: form.control, name: "amountCents" });
  const amountCents = paymentAmountSchema.safeParse(amountText).data;
  const saveRefund = useSaveRefund(target, refund?.id);
  const deleteRefund = useDeletePayment("Refund deleted");

  async function submitRefund(input: PaymentInput) {
    await saveRefund.mutateAsync(input);
    showToast({ message: refund ? "Refund saved" : "Refund recorded", tone: "success" });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={refund ? "Edit refund" : "Record refund"}
      submitLabel={`${refund ? "Save" : "Record"} ${amountCents ? `${formatMoney(amountCents)} refund` : "refund"}`}
      onSubmit={submitRefund}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PaymentFields amountHint={`Up to the ${formatMoney(refundableCents)} paid`} />
      </FormProvider>
      <Text variant="caption" color="muted">
        {explanation}
      </Text>
      {refund && (
        <Button
          label="Delete refund"
          variant="destructiveLink"
          onPress={() => deleteRefund.mutate(refund.id, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
