import { z } from "zod/v3";

import { dateSchema } from "./fields";

export const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    message: "Pick the first day or a later one.",
  });
