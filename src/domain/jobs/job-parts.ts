import { subtractDecimals } from "@/domain/decimal";
import type { JobPart, LineItem } from "@/domain/entities";
import { multiplyCents } from "@/domain/money";
import { sumBy } from "@/utils/collections";

/** A job part with the fields that it takes from its inventory part, if it has one. */
export interface JobPartDetail extends JobPart {
  name: string;
  partNumber?: string;
  unit?: string;
  /** What is left in stock. Undefined for a part bought for the job, and for a deleted part. */
  stockQty?: string;
}

/** What `jobParts` cost the business. Each is rounded once, as its invoice line is. */
export function calculatePartsCostCents(jobParts: readonly Pick<JobPart, "data">[]): number {
  return sumBy(jobParts, ({ data }) => multiplyCents(data.unitCostCents, data.qty));
}

export function createJobPartLineItem({ id, name, partNumber, data }: JobPartDetail): LineItem {
  const { qty, unitCostCents, unitPriceCents, partCondition, partId, vehicleId } = data;
  return {
    kind: "part",
    description: name,
    qty,
    unitCostCents,
    unitPriceCents,
    taxable: true,
    partNumber,
    partCondition,
    partId,
    vehicleId,
    jobPartId: id,
  };
}

/**
 * The negative stock that changing a job part from `previousQty` to `qty` would leave. Undefined
 * when stock covers the change, or when the change takes nothing more from stock.
 */
export function findOverdrawnQuantity({
  stockQty,
  previousQty = "0",
  qty,
}: {
  stockQty: string;
  previousQty?: string;
  qty: string;
}): string | undefined {
  const addedQty = subtractDecimals(qty, previousQty);
  const remainingQty = subtractDecimals(stockQty, addedQty);
  return Number(addedQty) > 0 && Number(remainingQty) < 0 ? remainingQty : undefined;
}
