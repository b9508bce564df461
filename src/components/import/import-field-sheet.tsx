import { PickerGroup } from "@/components/shared/form/picker-group";
import { Sheet } from "@/components/shared/sheet";
import type { ImportKind } from "@/domain/entities";
import { FIELD_DEFINITIONS, FIELDS_BY_KIND, type ImportField } from "@/import/import-fields";

interface ImportFieldSheetProps {
  kind: ImportKind;
  columnName: string;
  value: ImportField | undefined;
  onSelect: (field: ImportField | undefined) => void;
  onClose: () => void;
}

export function formatFieldLabel(field: ImportField | undefined): string {
  return field ? FIELD_DEFINITIONS[field].label : "Left out";
}

/** Mount it only while it is open. */
export function ImportFieldSheet({
  kind,
  columnName,
  value,
  onSelect,
  onClose,
}: ImportFieldSheetProps) {
  return (
    <Sheet visible title={`What's in “${columnName}”?`} onClose={onClose}>
      <PickerGroup
        items={[undefined, ...FIELDS_BY_KIND[kind]]}
        getOption={(field) => ({ id: field ?? "", title: formatFieldLabel(field) })}
        selectedId={value ?? ""}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
