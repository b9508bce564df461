import { and } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { paymentLinks } from "@/database/schema/billing";
import type { PaymentLinkData } from "@/domain/entities";

export async function listPaymentLinks(
  reader: Reader,
  invoiceIds: readonly string[],
): Promise<PaymentLinkData[]> {
  const rows = await reader
    .select({ data: paymentLinks.data })
    .from(paymentLinks)
    .where(and(isOneOf(paymentLinks.invoiceId, invoiceIds), isNotDeleted(paymentLinks)));
  return rows.map(({ data }) => data);
}
