import { z } from "zod/v3";

import { PHOTO_KINDS } from "@/domain/media/photos";

import { createTextSchema, makeOptional } from "./fields";

export const photoSchema = z.object({
  kind: z.enum(PHOTO_KINDS),
  caption: makeOptional(createTextSchema({ maxLength: 200 })),
});
