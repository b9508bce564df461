import { z } from "zod/v3";

import { createMoneySchema, createTextSchema, makeOptional } from "./fields";

export const MAX_ODOMETER_MILES = 9_999_999;

export const clientIdSchema = z.string().min(1, "Choose a client.");
export const optionalIdSchema = makeOptional(z.string());
export const addressSchema = makeOptional(createTextSchema({ maxLength: 300 }));
export const notesSchema = makeOptional(createTextSchema({ maxLength: 5000 }));
export const poNumberSchema = makeOptional(createTextSchema({ maxLength: 60 }));
export const partNumberSchema = makeOptional(createTextSchema({ maxLength: 60 }));
export const priceSchema = createMoneySchema({ requiredMessage: "Enter a price, or 0." });

/** An amount in cents. Blank text is zero. */
export const amountOrZeroSchema = makeOptional(createMoneySchema()).transform(
  (cents) => cents ?? 0,
);
