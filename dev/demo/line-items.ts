import type { LineItem } from "@/domain/entities";

import { DEMO_HOURLY_RATE_CENTS } from "./settings";

export function buildLaborLine(description: string, hours: string): LineItem {
  return {
    kind: "labor",
    description,
    qty: hours,
    unitPriceCents: DEMO_HOURLY_RATE_CENTS,
    unitCostCents: 0,
    taxable: false,
  };
}

export function buildPartLine(
  description: string,
  qty: string,
  unitPriceCents: number,
  unitCostCents: number,
): LineItem {
  return {
    kind: "part",
    description,
    qty,
    unitPriceCents,
    unitCostCents,
    taxable: true,
    partCondition: "new",
  };
}

export function buildFeeLine(description: string, unitPriceCents: number): LineItem {
  return { kind: "fee", description, qty: "1", unitPriceCents, unitCostCents: 0, taxable: false };
}

export const SERVICE_CALL = buildFeeLine("Service call", 2800);
