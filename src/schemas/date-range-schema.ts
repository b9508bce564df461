import { z } from "zod";

import { dateSchema } from "./fields";

export const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: "Pick the first day or a later one.",
  });
