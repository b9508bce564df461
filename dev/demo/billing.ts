import {
  createBillToSnapshot,
  createBusinessSnapshot,
  createVehicleSnapshot,
} from "@/domain/document-snapshots";
import { calculateDocumentTotals } from "@/domain/document-totals";
import type { ClientData, InvoiceData } from "@/domain/entities";

import { DEMO_CLIENTS } from "./clients";
import {
  createDemoRecord,
  type DemoRecord,
  getDemoDate,
  getDemoId,
  getDemoTimestamp,
} from "./demo-record";
import { DEMO_INVOICES, type DemoInvoice } from "./invoices";
import { DEMO_BUSINESS } from "./settings";
import { DEMO_VEHICLES } from "./vehicles";

const TAX_RATE = "8.25";

function buildInvoiceData({
  vehicleKeys,
  jobKey,
  dayOffset,
  termsDays = 0,
  ...fields
}: Omit<DemoInvoice, "payments">): InvoiceData {
  const { clientKey } = DEMO_VEHICLES[vehicleKeys[0]];
  const clientId = getDemoId("client", clientKey);
  const client: ClientData = {
    type: "individual",
    taxExempt: false,
    notes: "",
    ...DEMO_CLIENTS[clientKey],
  };
  const pricing = { lineItems: fields.lineItems, discountCents: 0, taxExempt: client.taxExempt };
  return {
    status: "sent",
    clientId,
    jobId: jobKey && getDemoId("job", jobKey),
    quoteIds: [],
    issuedAt: getDemoDate(dayOffset),
    dueAt: getDemoDate(dayOffset + termsDays),
    taxRate: TAX_RATE,
    billTo: createBillToSnapshot(client),
    business: createBusinessSnapshot(DEMO_BUSINESS),
    vehicles: vehicleKeys.map((key) =>
      createVehicleSnapshot({
        id: getDemoId("vehicle", key),
        data: { ...DEMO_VEHICLES[key], clientId },
      }),
    ),
    ...pricing,
    ...calculateDocumentTotals({ ...pricing, taxRatePercent: TAX_RATE }),
    ...fields,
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
