import type { NumberKind } from "@/api/api-types";

export const numberKeys = {
  next: ["numbers", "next"],
  reserved: (kind: NumberKind) => ["numbers", "reserved", kind],
} as const;
