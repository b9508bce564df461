import type { LineItem } from "@/domain/entities";

const HOURLY_RATE_CENTS = 12000;

export function buildLaborLine(description: string, hours: string): LineItem {
  return {
    kind: "labor",
    description,
    qty: hours,
    unitPriceCents: HOURLY_RATE_CENTS,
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
