import { z } from "zod/v3";

import { formatMoneyInput } from "@/domain/money";
import type { Settings } from "@/domain/settings";

import {
  createDecimalSchema,
  createMoneySchema,
  createTextSchema,
  emailSchema,
  makeOptional,
  percentSchema,
  phoneSchema,
} from "./fields";
import { addressSchema, optionalIdSchema } from "./record-fields";

export const businessSchema = z.object({
  name: createTextSchema({ maxLength: 120, requiredMessage: "Enter your business name." }),
  ownerName: makeOptional(createTextSchema({ maxLength: 120 })),
  phone: makeOptional(phoneSchema),
  email: makeOptional(emailSchema),
  address: addressSchema,
  website: makeOptional(createTextSchema({ maxLength: 200 })),
  registrationNumber: makeOptional(createTextSchema({ maxLength: 60 })),
  logoRemoteId: optionalIdSchema,
});

export const ratesSchema = z
  .object({
    hourlyRate: createMoneySchema({ requiredMessage: "Enter what you charge for an hour." }),
    hourlyCost: makeOptional(createMoneySchema()),
    partsMarkupPercent: createDecimalSchema({
      allowsZero: true,
      requiredMessage: "Enter a percentage, or 0 for none.",
    }),
    taxRate: percentSchema,
    laborTaxable: z.boolean(),
    feesTaxable: z.boolean(),
  })
  .transform(({ hourlyRate, hourlyCost, partsMarkupPercent, ...tax }) => ({
    tax,
    pricing: { hourlyRateCents: hourlyRate, hourlyCostCents: hourlyCost, partsMarkupPercent },
  }));

export const termsSchema = z.object({
  terms: makeOptional(createTextSchema({ maxLength: 3000 })),
  warranty: makeOptional(createTextSchema({ maxLength: 3000 })),
});

export type BusinessFormValues = z.input<typeof businessSchema>;
export type ParsedBusiness = z.output<typeof businessSchema>;
export type RatesFormValues = z.input<typeof ratesSchema>;
export type ParsedRates = z.output<typeof ratesSchema>;

export function toBusinessFormValues({ business }: Settings): BusinessFormValues {
  return {
    name: business.name,
    ownerName: business.ownerName ?? "",
    phone: business.phone ?? "",
    email: business.email ?? "",
    address: business.address ?? "",
    website: business.website ?? "",
    registrationNumber: business.registrationNumber ?? "",
    logoRemoteId: business.logoRemoteId ?? "",
  };
}

export function toRatesFormValues({ pricing, tax }: Settings): RatesFormValues {
  const { hourlyRateCents, hourlyCostCents, partsMarkupPercent } = pricing;
  return {
    hourlyRate: formatMoneyInput(hourlyRateCents),
    hourlyCost: hourlyCostCents === undefined ? "" : formatMoneyInput(hourlyCostCents),
    partsMarkupPercent,
    ...tax,
  };
}

export function toTermsFormValues({ documents }: Settings): z.input<typeof termsSchema> {
  return { terms: documents.terms ?? "", warranty: documents.warranty ?? "" };
}
