import { DateField } from "@/components/shared/form/date-field";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { DateRange } from "@/domain/dates";
import { dateRangeSchema } from "@/schemas/date-range-schema";

interface DateRangeSheetProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
  onClose: () => void;
}

/** Mount it only while it is open. */
export function DateRangeSheet({ initialRange, onSubmit, onClose }: DateRangeSheetProps) {
  const form = useSchemaForm(dateRangeSchema, initialRange);
  return (
    <FormSheet
      title="Custom range"
      form={form}
      submitLabel="Use these dates"
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <DateField control={form.control} name="startDate" label="First day" />
      <DateField control={form.control} name="endDate" label="Last day" />
    </FormSheet>
  );
}
