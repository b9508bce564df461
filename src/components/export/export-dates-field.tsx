import { useState } from "react";

import { PickerRow } from "@/components/shared/form/picker-row";
import { SelectBox } from "@/components/shared/form/select-box";
import { ListGroup } from "@/components/shared/list-group";
import { Sheet } from "@/components/shared/sheet";
import { formatDateRange } from "@/domain/date-format";
import { getPeriodRange } from "@/domain/dates";
import { type ExportDates, listDatePresets } from "@/domain/exports";
import { useToday } from "@/hooks/time/use-today";

import { DateRangeSheet } from "./date-range-sheet";

const CUSTOM_LABEL = "Custom range";

interface ExportDatesFieldProps {
  value: ExportDates;
  hint?: string;
  onChange: (dates: ExportDates) => void;
}

export function ExportDatesField({ value, hint, onChange }: ExportDatesFieldProps) {
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<"presets" | "custom">();

  function closeSheet() {
    setOpenSheet(undefined);
  }

  function selectDates(dates: ExportDates) {
    closeSheet();
    onChange(dates);
  }

  function renderRow({ label, range }: ExportDates, onPress: () => void) {
    return (
      <PickerRow
        key={label}
        role="radio"
        option={{ id: label, title: label, subtitle: range && formatDateRange(range) }}
        isSelected={label === value.label}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <SelectBox
        label="Dates"
        hint={hint}
        valueText={value.label}
        placeholder="Choose dates"
        icon="calendar-today"
        isOpen={openSheet !== undefined}
        onOpen={() => setOpenSheet("presets")}
      />
      <Sheet visible={openSheet === "presets"} title="Dates" onClose={closeSheet}>
        <ListGroup>
          {listDatePresets(today).map((preset) => renderRow(preset, () => selectDates(preset)))}
          {renderRow({ label: CUSTOM_LABEL }, () => setOpenSheet("custom"))}
        </ListGroup>
      </Sheet>
      {openSheet === "custom" && (
        <DateRangeSheet
          initialRange={value.range ?? getPeriodRange(today, "month")}
          onSubmit={(range) => selectDates({ label: CUSTOM_LABEL, range })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
