import { deriveRecordId } from "@/domain/record-ids";
import type { EntityData, EntityName } from "@/domain/records";

import type { DemoRecord } from "./demo-record";
import { getDemoMediaId } from "./media";

export const DEMO_HOURLY_RATE_CENTS = 12000;
export const DEMO_TAX_RATE = "8.25";

export const DEMO_BUSINESS = {
  name: "Ortega Mobile Auto",
  ownerName: "Luis Ortega",
  phone: "(512) 555-0100",
  email: "luis@ortega-auto.example",
  address: "2210 Burleson Rd, Austin, TX 78741",
  website: "ortega-auto.example",
  registrationNumber: "TX-448120",
  logoRemoteId: getDemoMediaId("logo"),
};

export const DEMO_TERMS = {
  terms: "Pay by cash, check or card. Replaced parts are returned on request.",
  warranty: "Parts and labor are covered for 12 months or 12,000 miles, whichever comes first.",
};

function createSettingsRecord<Entity extends EntityName>(
  entity: Entity,
  data: EntityData<Entity>,
): DemoRecord {
  return { entity, id: deriveRecordId(entity), data };
}

export function buildDemoSettings(): DemoRecord[] {
  return [
    createSettingsRecord("businessSettings", { ...DEMO_BUSINESS, timeZone: "America/Chicago" }),
    createSettingsRecord("taxSettings", {
      taxRate: DEMO_TAX_RATE,
      laborTaxable: false,
      feesTaxable: false,
    }),
    createSettingsRecord("pricingSettings", { hourlyRateCents: DEMO_HOURLY_RATE_CENTS }),
    createSettingsRecord("numberingSettings", { invoicePrefix: "INV-" }),
    createSettingsRecord("documentSettings", DEMO_TERMS),
  ];
}
