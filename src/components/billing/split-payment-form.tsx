import { useEffect, useRef, useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";

import { OpenLinkWarning } from "@/components/payment-links/open-link-warning";
import { Card } from "@/components/shared/card";
import { FormScreen } from "@/components/shared/form/form-screen";
import { MoneyField } from "@/components/shared/form/money-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { HeaderHeading } from "@/components/shared/header-heading";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { Section } from "@/components/shared/section";
import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import type { LocalDate } from "@/domain/dates";
import { formatMoney, formatOptionalMoneyInput } from "@/domain/money";
import { allocateAmount, type SplitPaymentInput } from "@/domain/payments/payments";
import {
  paymentAmountSchema,
  type SplitPaymentFormValues,
  splitPaymentSchema,
  toPaymentFormValues,
} from "@/schemas/payment-schema";
import { amountOrZeroSchema } from "@/schemas/record-fields";
import { sumBy } from "@/utils/collections";
import { formatCount, joinDetails } from "@/utils/text";

import { formatDueDate } from "./invoice-presentation";
import { PaymentFields } from "./payment-fields";
import { confirmOverpayment, describeRemainder } from "./payment-wording";

interface SplitPaymentFormProps {
  clientName: string;
  /** Earliest first. Read once, so that a pull never moves a field while it is being filled in. */
  openInvoices: InvoiceDetail[];
  today: LocalDate;
  onSubmit: (input: SplitPaymentInput) => Promise<void>;
}

function allocateOldestFirst(
  amountCents: number,
  invoices: InvoiceDetail[],
): SplitPaymentFormValues["allocations"] {
  const balancesCents = invoices.map(({ balanceCents }) => balanceCents);
  return allocateAmount(amountCents, balancesCents).map((shareCents, index) => ({
    invoiceId: invoices[index].id,
    amountCents: formatOptionalMoneyInput(shareCents),
  }));
}

export function SplitPaymentForm({
  clientName,
  openInvoices,
  today,
  onSubmit,
}: SplitPaymentFormProps) {
  const [invoices] = useState(openInvoices);
  const dueCents = sumBy(invoices, ({ balanceCents }) => balanceCents);
  const [initialValues] = useState(() => ({
    ...toPaymentFormValues({ amountCents: dueCents, method: "check", date: today }),
    allocations: allocateOldestFirst(dueCents, invoices),
  }));
  const form = useSchemaForm(splitPaymentSchema, initialValues);
  const { control, getValues, setValue } = form;
  const [amountText, allocations] = useWatch({ control, name: ["amountCents", "allocations"] });
  const amountCents = paymentAmountSchema.safeParse(amountText).data;
  const sharesCents = allocations.map(
    (allocation) => amountOrZeroSchema.safeParse(allocation.amountCents).data ?? 0,
  );
  const unappliedCents = (amountCents ?? 0) - sumBy(sharesCents, (cents) => cents);

  // The allocations follow the amount for as long as they are the default for the previous amount.
  const previousAmountCentsRef = useRef(dueCents);
  useEffect(() => {
    const isDefault = allocateOldestFirst(previousAmountCentsRef.current, invoices).every(
      (allocation, index) =>
        allocation.amountCents === getValues(`allocations.${index}.amountCents`),
    );
    previousAmountCentsRef.current = amountCents ?? 0;
    if (isDefault) setValue("allocations", allocateOldestFirst(amountCents ?? 0, invoices));
  }, [amountCents, invoices, getValues, setValue]);

  function resetAllocations() {
    setValue("allocations", allocateOldestFirst(amountCents ?? 0, invoices));
    form.clearErrors();
  }

  async function submitPayment(input: SplitPaymentInput) {
    for (const [index, { balanceCents, data }] of invoices.entries()) {
      const shareCents = input.allocations[index].amountCents;
      if (
        shareCents > balanceCents &&
        !(await confirmOverpayment(shareCents, balanceCents, data.number))
      )
        return;
    }
    await onSubmit(input);
  }

  return (
    <FormScreen
      title="Record payment"
      navigationButton="close"
      headerContent={
        <HeaderHeading
          title={clientName}
          subtitle={`Owes ${formatMoney(dueCents)} on ${formatCount(invoices.length, "invoice")}`}
        />
      }
      form={form}
      submitLabel={`Record ${amountCents ? formatMoney(amountCents) : "payment"}`}
      submitVariant="success"
      onSubmit={submitPayment}
    >
      <OpenLinkWarning invoiceIds={invoices.map(({ id }) => id)} />
      <FormProvider {...form}>
        <PaymentFields amountHint={describeRemainder(amountCents, dueCents)} />
      </FormProvider>
      <Section title="Apply to" action={{ label: "Oldest first", onPress: resetAllocations }}>
        <Card gap="md">
          {invoices.map(({ id, data, balanceCents }, index) => (
            <MoneyField
              key={id}
              control={control}
              name={`allocations.${index}.amountCents`}
              label={joinDetails([data.number ?? "No number", formatDueDate(data.dueAt, today)])}
              hint={describeRemainder(sharesCents[index] || undefined, balanceCents)}
              last={index === invoices.length - 1}
            />
          ))}
          <KeyValueRow
            label={unappliedCents < 0 ? "More than the payment" : "Left to apply"}
            value={formatMoney(Math.abs(unappliedCents))}
            valueColor={unappliedCents === 0 ? undefined : "danger"}
            emphasized
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
