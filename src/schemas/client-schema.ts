import { z } from "zod/v3";

import { CLIENT_TYPES, type ClientInput } from "@/domain/clients/clients";

import {
  createIntegerSchema,
  createTextSchema,
  emailSchema,
  makeOptional,
  phoneSchema,
} from "./fields";
import { addressSchema, notesSchema, poNumberSchema } from "./record-fields";

export const clientSchema = z
  .object({
    name: createTextSchema({ maxLength: 120, requiredMessage: "Enter the client's name." }),
    type: z.enum(CLIENT_TYPES),
    company: makeOptional(createTextSchema({ maxLength: 120 })),
    phone: makeOptional(phoneSchema),
    email: makeOptional(emailSchema),
    address: addressSchema,
    taxExempt: z.boolean(),
    taxId: makeOptional(createTextSchema({ maxLength: 40 })),
    paymentTermsDays: makeOptional(createIntegerSchema({ min: 0, max: 365 })),
    poNumber: poNumberSchema,
    notes: notesSchema,
  })
  .refine(({ taxExempt, taxId }) => !taxExempt || taxId !== undefined, {
    path: ["taxId"],
    message: "Enter the tax ID of this tax-exempt client.",
  })
  .transform(({ notes = "", ...fields }): ClientInput => ({ ...fields, notes }));

export type ClientFormValues = z.input<typeof clientSchema>;

export function toClientFormValues(client: Partial<ClientInput> = {}): ClientFormValues {
  return {
    name: client.name ?? "",
    type: client.type ?? "individual",
    company: client.company ?? "",
    phone: client.phone ?? "",
    email: client.email ?? "",
    address: client.address ?? "",
    taxExempt: client.taxExempt ?? false,
    taxId: client.taxId ?? "",
    paymentTermsDays: client.paymentTermsDays?.toString() ?? "",
    poNumber: client.poNumber ?? "",
    notes: client.notes ?? "",
  };
}
