import { TRIP_CATEGORY_LABELS } from "@/domain/trips";
import { tripDetailsSchema } from "@/schemas/mileage-schemas";

export const TRIP_CATEGORY_OPTIONS = tripDetailsSchema.shape.category.options.map((value) => ({
  value,
  label: TRIP_CATEGORY_LABELS[value],
}));
