import {
  createBillToSnapshot,
  createBusinessSnapshot,
  createVehicleSnapshot,
} from "@/domain/billing/document-snapshots";
import type { DocumentData } from "@/domain/billing/documents";
import { calculateDocumentTotals } from "@/domain/document-totals";
import type { LineItem } from "@/domain/entities";

import { buildClientData, DEMO_CLIENTS } from "./clients";
import { getDemoId } from "./demo-record";
import type { DemoJobKey } from "./jobs";
import { DEMO_BUSINESS, DEMO_TAX_RATE, DEMO_TERMS } from "./settings";
import { DEMO_VEHICLES, type DemoVehicleKey } from "./vehicles";

export interface DemoDocument {
  /** The first vehicle's owner is the client. */
  vehicleKeys: DemoVehicleKey[];
  jobKey?: DemoJobKey;
  lineItems: LineItem[];
  discountCents?: number;
}

/** The snapshots and totals of a demo quote or invoice. */
export function buildDemoDocument({
  vehicleKeys,
  jobKey,
  lineItems,
  discountCents = 0,
}: DemoDocument): DocumentData {
  const { clientKey } = DEMO_VEHICLES[vehicleKeys[0]];
  const clientId = getDemoId("client", clientKey);
  const client = buildClientData(DEMO_CLIENTS[clientKey]);
  const pricing = { lineItems, discountCents, taxExempt: client.taxExempt };
  return {
    clientId,
    jobId: jobKey && getDemoId("job", jobKey),
    taxRate: DEMO_TAX_RATE,
    billTo: createBillToSnapshot(client),
    business: createBusinessSnapshot(DEMO_BUSINESS),
    vehicles: vehicleKeys.map((key) =>
      createVehicleSnapshot({
        id: getDemoId("vehicle", key),
        data: { ...DEMO_VEHICLES[key], clientId },
      }),
    ),
    ...DEMO_TERMS,
    ...pricing,
    ...calculateDocumentTotals({ ...pricing, taxRatePercent: DEMO_TAX_RATE }),
  };
}
