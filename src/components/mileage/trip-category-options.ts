import { toChoiceOptions } from "@/components/shared/choice-options";
import { TRIP_CATEGORY_LABELS } from "@/domain/expenses/trips";
import { tripDetailsSchema } from "@/schemas/mileage-schemas";

export const TRIP_CATEGORY_OPTIONS = toChoiceOptions(
  tripDetailsSchema.shape.category.options,
  TRIP_CATEGORY_LABELS,
);
