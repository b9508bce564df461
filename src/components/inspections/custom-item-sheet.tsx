import { ChoiceField } from "@/components/shared/form/choice-field";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { InspectionDetail } from "@/database/repositories/inspections/inspection-queries";
import type { InspectionItem } from "@/domain/entities";
import {
  CHECKLIST_SECTIONS,
  CUSTOM_SECTION,
  MEASUREMENT_UNITS,
} from "@/domain/inspections/inspection-checklist";
import type { CustomItemInput } from "@/domain/inspections/inspections";
import { useSaveCustomItem } from "@/hooks/inspections/use-inspection-mutations";
import { createCustomItemSchema } from "@/schemas/inspection-schemas";

interface CustomItemSheetProps {
  detail: InspectionDetail;
  /** The item to edit. Without it the sheet adds one. */
  item?: InspectionItem;
  onSaved: (itemName: string) => void;
  onClose: () => void;
}

const SECTION_OPTIONS = CHECKLIST_SECTIONS.map((section) => ({ value: section, label: section }));
const UNIT_OPTIONS = [
  { value: "", label: "None" },
  ...MEASUREMENT_UNITS.map((unit) => ({ value: unit, label: unit })),
];

export function CustomItemSheet({ detail, item, onSaved, onClose }: CustomItemSheetProps) {
  const otherNames = detail.items.map(({ name }) => name).filter((name) => name !== item?.name);
  const form = useSchemaForm(createCustomItemSchema(otherNames), {
    name: item?.name ?? "",
    section: item?.section ?? CUSTOM_SECTION,
    measurementUnit: item?.measurementUnit ?? "",
  });
  const saveItem = useSaveCustomItem(detail.key, item?.name);

  async function submitItem(input: CustomItemInput) {
    await saveItem.mutateAsync(input);
    onSaved(input.name);
  }

  return (
    <FormSheet
      title={item ? "Edit item" : "New item"}
      form={form}
      submitLabel="Save item"
      onSubmit={submitItem}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Item"
        placeholder="Such as Trailer hitch"
        last
      />
      <ChoiceField
        control={form.control}
        name="section"
        label="Group"
        variant="chips"
        options={SECTION_OPTIONS}
      />
      <ChoiceField
        control={form.control}
        name="measurementUnit"
        label="Measured in"
        variant="chips"
        options={UNIT_OPTIONS}
      />
    </FormSheet>
  );
}
