import type { Reader, Transaction } from "@/database/database";
import {
  createRecord,
  deleteRecord,
  getRecord,
  updateRecord,
  writeRecords,
} from "@/database/records";
import {
  findInvoiceDetail,
  getEditableInvoice,
} from "@/database/repositories/billing/invoice-details";
import { listDeposits } from "@/database/repositories/billing/invoice-quotes";
import { issueInvoice } from "@/database/repositories/billing/invoices";
import type { PaymentInput } from "@/domain/billing/invoices";
import type { Payment, PaymentData } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import {
  getDirectPayments,
  isProviderPayment,
  type PaymentTarget,
  type SplitPaymentInput,
  sumPayments,
} from "@/domain/payments/payments";
import { buildInvoiceRefunds } from "@/domain/payments/refunds";
import { RuleError } from "@/domain/rule-error";

/** Drafts never count as revenue, so recording a payment also issues a draft. */
export async function recordPayment(
  tx: Transaction,
  invoiceId: string,
  input: PaymentInput & Pick<PaymentData, "paymentGroupId">,
): Promise<Payment> {
  await issueInvoice(tx, invoiceId);
  return createRecord(tx, "payment", { ...input, invoiceId });
}

export function recordDeposit(
  tx: Transaction,
  quoteId: string,
  input: PaymentInput,
): Promise<Payment> {
  return createRecord(tx, "payment", { ...input, quoteId });
}

/** Records one payment per allocation above zero. Several of them share a `paymentGroupId`. */
export async function recordSplitPayment(
  tx: Transaction,
  { allocations, method, date, reference }: SplitPaymentInput,
): Promise<Payment[]> {
  const paidAllocations = allocations.filter(({ amountCents }) => amountCents > 0);
  const paymentGroupId = paidAllocations.length > 1 ? tx.createId() : undefined;
  const recordedPayments: Payment[] = [];
  for (const { invoiceId, amountCents } of paidAllocations) {
    const input = { amountCents, method, date, reference, paymentGroupId };
    recordedPayments.push(await recordPayment(tx, invoiceId, input));
  }
  return recordedPayments;
}

/** Payments less refunds, of those stored against the quote `quoteId` or the invoice `invoiceId`. */
async function getNetPaidCents(
  reader: Reader,
  { invoiceId, quoteId }: Pick<PaymentData, "invoiceId" | "quoteId">,
): Promise<number> {
  if (quoteId) return sumPayments((await listDeposits(reader, [quoteId])).map(({ data }) => data));
  const invoice = invoiceId ? await findInvoiceDetail(reader, invoiceId) : null;
  return sumPayments(getDirectPayments(invoice?.payments ?? []));
}

/** Refuses to change a provider's payment, or to lower a payment below what has been refunded. */
async function validateAmountChange(
  reader: Reader,
  paymentId: string,
  amountCents: number,
): Promise<void> {
  const { data } = await getRecord(reader, "payment", paymentId);
  if (isProviderPayment(data)) {
    throw new RuleError("This went through your payment provider and can't be changed here.");
  }
  const reductionCents = data.amountCents - amountCents;
  if (reductionCents > 0 && reductionCents > (await getNetPaidCents(reader, data))) {
    throw new RuleError("Some of this money was refunded. Change or delete the refund first.");
  }
}

export async function correctPayment(
  tx: Transaction,
  paymentId: string,
  input: PaymentInput,
): Promise<Payment> {
  await validateAmountChange(tx, paymentId, input.amountCents);
  return updateRecord(tx, "payment", paymentId, input);
}

/** Deletes a payment, a deposit or a refund. */
export async function deletePayment(tx: Transaction, paymentId: string): Promise<void> {
  await validateAmountChange(tx, paymentId, 0);
  await deleteRecord(tx, "payment", paymentId);
}

function validateRefundAmount(amountCents: number, paidCents: number): void {
  if (amountCents > paidCents) {
    throw new RuleError(`You can't refund more than the ${formatMoney(paidCents)} paid.`);
  }
}

async function buildRefunds(
  reader: Reader,
  target: PaymentTarget,
  input: PaymentInput,
): Promise<PaymentData[]> {
  if ("quoteId" in target) {
    validateRefundAmount(input.amountCents, await getNetPaidCents(reader, target));
    // Nothing is owed on a quote, so there is nothing to credit.
    return [{ ...input, ...target, amountCents: -input.amountCents }];
  }
  const invoice = await getEditableInvoice(reader, target.invoiceId);
  validateRefundAmount(input.amountCents, invoice.paidCents);
  return buildInvoiceRefunds(invoice, input);
}

/**
 * Records a refund of the positive `input.amountCents`. With `refundId`, it replaces that refund
 * and keeps its id, so that corrections on two devices do not add up.
 */
export async function saveRefund(
  tx: Transaction,
  target: PaymentTarget,
  input: PaymentInput,
  refundId?: string,
): Promise<void> {
  if (refundId) await deletePayment(tx, refundId);
  const refunds = await buildRefunds(tx, target, input);
  const writes = refunds.map((data, index) => ({
    id: index === 0 && refundId ? refundId : tx.createId(),
    data,
  }));
  await writeRecords(tx, "payment", writes);
}
