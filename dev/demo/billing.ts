import type { InvoiceData } from "@/domain/entities";

import {
  createDemoRecord,
  type DemoRecord,
  getDemoDate,
  getDemoId,
  getDemoTimestamp,
} from "./demo-record";
import { buildDemoDocument } from "./document-content";
import { DEMO_INVOICES, type DemoInvoice } from "./invoices";

export function buildInvoiceData(invoice: Omit<DemoInvoice, "payments">): InvoiceData {
  const { number, status = "sent", poNumber, notes, dayOffset, termsDays = 0 } = invoice;
  return {
    ...buildDemoDocument(invoice),
    number,
    status,
    poNumber,
    notes,
    quoteIds: [],
    issuedAt: getDemoDate(dayOffset),
    dueAt: getDemoDate(dayOffset + termsDays),
  };
}

export function buildDemoBilling(): DemoRecord[] {
  return Object.entries<DemoInvoice>(DEMO_INVOICES).flatMap(
    ([key, { payments = [], ...invoice }]) => {
      const data = buildInvoiceData(invoice);
      const paymentRecords = payments.map(({ dayOffset = invoice.dayOffset, ...fields }, index) =>
        createDemoRecord("payment", `${key}:${index}`, {
          invoiceId: getDemoId("invoice", key),
          amountCents: data.totalCents,
          date: getDemoDate(dayOffset),
          ...fields,
        }),
      );
      return [
        createDemoRecord("invoice", key, data, getDemoTimestamp(invoice.dayOffset, "00:00")),
        ...paymentRecords,
      ];
    },
  );
}
