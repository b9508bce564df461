import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { Button } from "@/components/shared/button";
import { Sheet } from "@/components/shared/sheet";

import type { FieldProps } from "./field-props";
import { PickerList, type PickerSource } from "./picker-list";
import { SelectBox } from "./select-box";

interface CreateSheetProps {
  /** The search text at the moment the user chose to create, to pre-fill the new record. */
  search: string;
  onCreated: (id: string) => void;
  onClose: () => void;
}

interface PickerFieldProps<TValues extends FieldValues, TParsed, TRow>
  extends FieldProps<TValues, TParsed, string | string[]>, PickerSource<TRow> {
  /** The current selection as the user reads it. */
  selectionLabel?: string;
  placeholder: string;
  clearable?: boolean;
  /** Called after the user selects a row from the list. */
  onSelect?: (row: TRow) => void;
  /** Lets the user create a record inline. The sheet is mounted only while it is open. */
  create?: { label: string; renderSheet: (props: CreateSheetProps) => ReactNode };
}

/** Picks records in a searchable sheet: one if the value is an id, several if it is an id array. */
export function PickerField<TValues extends FieldValues, TParsed, TRow>({
  control,
  name,
  label,
  hint,
  selectionLabel,
  placeholder,
  clearable = false,
  onSelect,
  create,
  ...source
}: PickerFieldProps<TValues, TParsed, TRow>) {
  const { field, fieldState } = useController({ control, name });
  const [isListOpen, setIsListOpen] = useState(false);
  const [createRequest, setCreateRequest] = useState<{ search: string }>();

  const value: string | string[] = field.value;
  const isMultiple = Array.isArray(value);
  const selectedIds = [value].flat().filter(Boolean);

  function selectId(id: string) {
    field.onChange(isMultiple ? [...selectedIds, id] : id);
  }

  function handleRowPress(row: TRow) {
    const { id } = source.getOption(row);
    if (!selectedIds.includes(id)) {
      selectId(id);
      onSelect?.(row);
    } else if (isMultiple) {
      field.onChange(selectedIds.filter((selectedId) => selectedId !== id));
    }
    if (!isMultiple) closeList();
  }

  function closeList() {
    setIsListOpen(false);
  }

  function openCreateSheet(search: string) {
    closeList();
    setCreateRequest({ search });
  }

  function closeCreateSheet() {
    setCreateRequest(undefined);
  }

  function handleCreated(id: string) {
    selectId(id);
    closeCreateSheet();
  }

  return (
    <>
      <SelectBox
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        valueText={selectedIds.length > 0 ? selectionLabel : undefined}
        placeholder={placeholder}
        icon="expand-more"
        isOpen={isListOpen}
        onOpen={() => setIsListOpen(true)}
        onClear={clearable ? () => field.onChange(isMultiple ? [] : "") : undefined}
      />
      <Sheet
        title={label}
        visible={isListOpen}
        scrollable={false}
        onClose={closeList}
        footer={isMultiple ? <Button label="Done" onPress={closeList} /> : undefined}
      >
        <PickerList
          {...source}
          selectedIds={selectedIds}
          isMultiple={isMultiple}
          onRowPress={handleRowPress}
          createAction={create && { label: create.label, onPress: openCreateSheet }}
        />
      </Sheet>
      {createRequest &&
        create?.renderSheet({
          search: createRequest.search,
          onCreated: handleCreated,
          onClose: closeCreateSheet,
        })}
    </>
  );
}
