import { useState } from "react";

import { PickerGroup } from "@/components/shared/form/picker-group";
import { SelectBox } from "@/components/shared/form/select-box";
import { Sheet } from "@/components/shared/sheet";
import { formatDateRange } from "@/domain/date-format";
import { getPeriodRange } from "@/domain/dates";
import { type ExportDates, listDatePresets } from "@/domain/transfer/exports";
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

  return (
    <>
      <SelectBox
        label="Dates"
        hint={hint}
        valueText={value.label}
        placeholder="Choose dates"
        icon="calendar-month"
        isOpen={openSheet !== undefined}
        onOpen={() => setOpenSheet("presets")}
      />
      <Sheet visible={openSheet === "presets"} title="Dates" onClose={closeSheet}>
        <PickerGroup<ExportDates>
          items={[...listDatePresets(today), { label: CUSTOM_LABEL }]}
          getOption={({ label, range }) => ({
            id: label,
            title: label,
            subtitle: range && formatDateRange(range),
          })}
          selectedId={value.label}
          onSelect={(dates) =>
            dates.label === CUSTOM_LABEL ? setOpenSheet("custom") : selectDates(dates)
          }
        />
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
