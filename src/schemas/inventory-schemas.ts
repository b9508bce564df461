import { z } from "zod/v3";

import { PART_CONDITIONS } from "@/domain/billing/line-items";
import type { JobPartData, PartData, PurchaseData, SupplierData } from "@/domain/entities";
import type { PartInput } from "@/domain/inventory/inventory";
import { formatMoneyInput } from "@/domain/money";

import {
  createDecimalSchema,
  createMoneySchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  makeOptional,
  phoneSchema,
} from "./fields";
import { notesSchema, optionalIdSchema, partNumberSchema, priceSchema } from "./record-fields";

const partNameSchema = createTextSchema({
  maxLength: 200,
  requiredMessage: "Enter the part's name.",
});
const costSchema = createMoneySchema({ requiredMessage: "Enter the cost, or 0." });
const stockQuantitySchema = createDecimalSchema({ allowsZero: true });
const webAddressSchema = makeOptional(
  createTextSchema({ maxLength: 2000 }).regex(
    /^(https?:\/\/)?[^\s/.:@]+(\.[^\s/.@]+)+(\/\S*)?$/i,
    "Enter a web address like example.com.",
  ),
);

export const partSchema = z
  .object({
    name: partNameSchema,
    partNumber: partNumberSchema,
    unitCostCents: costSchema,
    unitPriceCents: priceSchema,
    openingQty: makeOptional(stockQuantitySchema),
    reorderLevel: makeOptional(stockQuantitySchema),
    unit: makeOptional(z.string()),
    supplierId: optionalIdSchema,
    listingUrl: webAddressSchema,
    notes: notesSchema,
  })
  .transform(({ reorderLevel = "0", ...fields }): PartInput => ({ ...fields, reorderLevel }));

export const supplierSchema = z.object({
  name: createTextSchema({ maxLength: 120, requiredMessage: "Enter the supplier's name." }),
  phone: makeOptional(phoneSchema),
  email: makeOptional(emailSchema),
  website: webAddressSchema,
  notes: notesSchema,
});

/** `qty` is positive for a return too. */
export const purchaseSchema = z.object({
  qty: createDecimalSchema(),
  unitCostCents: costSchema,
  supplierId: optionalIdSchema,
  date: dateSchema,
  reference: makeOptional(createTextSchema({ maxLength: 60 })),
  receiptRemoteId: optionalIdSchema,
  updatesPartCost: z.boolean(),
});

export const stockCountSchema = z.object({ countedQty: stockQuantitySchema, notes: notesSchema });

export const jobPartSchema = z.object({
  name: partNameSchema,
  partNumber: partNumberSchema,
  partCondition: z.enum(PART_CONDITIONS),
  qty: createDecimalSchema(),
  unitCostCents: costSchema,
  unitPriceCents: priceSchema,
  date: dateSchema,
  vehicleId: optionalIdSchema,
  supplierId: optionalIdSchema,
  receiptRemoteId: optionalIdSchema,
});

export type PartFormValues = z.input<typeof partSchema>;

function formatAmountInput(cents: number | undefined): string {
  return cents === undefined ? "" : formatMoneyInput(cents);
}

export function toPartFormValues(part: Partial<PartData> = {}): PartFormValues {
  return {
    name: part.name ?? "",
    partNumber: part.partNumber ?? "",
    unitCostCents: formatAmountInput(part.unitCostCents),
    unitPriceCents: formatAmountInput(part.unitPriceCents),
    openingQty: "",
    reorderLevel: part.reorderLevel ?? "",
    unit: part.unit ?? "",
    supplierId: part.supplierId ?? "",
    listingUrl: part.listingUrl ?? "",
    notes: part.notes ?? "",
  };
}

export function toSupplierFormValues(
  supplier: Partial<SupplierData>,
): z.input<typeof supplierSchema> {
  const { name = "", phone = "", email = "", website = "", notes = "" } = supplier;
  return { name, phone, email, website, notes };
}

export function toPurchaseFormValues(
  purchase: Partial<PurchaseData> & { updatesPartCost?: boolean },
): z.input<typeof purchaseSchema> {
  return {
    qty: purchase.qty?.replace("-", "") ?? "",
    unitCostCents: formatAmountInput(purchase.unitCostCents),
    supplierId: purchase.supplierId ?? "",
    date: purchase.date ?? "",
    reference: purchase.reference ?? "",
    receiptRemoteId: purchase.receiptRemoteId ?? "",
    updatesPartCost: purchase.updatesPartCost ?? false,
  };
}

export function toJobPartFormValues(jobPart: Partial<JobPartData>): z.input<typeof jobPartSchema> {
  return {
    name: jobPart.name ?? "",
    partNumber: jobPart.partNumber ?? "",
    partCondition: jobPart.partCondition ?? "new",
    qty: jobPart.qty ?? "1",
    unitCostCents: formatAmountInput(jobPart.unitCostCents),
    unitPriceCents: formatAmountInput(jobPart.unitPriceCents),
    date: jobPart.date ?? "",
    vehicleId: jobPart.vehicleId ?? "",
    supplierId: jobPart.supplierId ?? "",
    receiptRemoteId: jobPart.receiptRemoteId ?? "",
  };
}
