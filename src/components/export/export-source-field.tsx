import { useState } from "react";

import { PickerRow } from "@/components/shared/form/picker-row";
import { SelectBox } from "@/components/shared/form/select-box";
import { ListGroup } from "@/components/shared/list-group";
import { Section } from "@/components/shared/section";
import { Sheet } from "@/components/shared/sheet";
import {
  ALL_RECORDS_SOURCE,
  EXPORT_SOURCE_GROUPS,
  type ExportSource,
} from "@/export/export-sources";

interface ExportSourceFieldProps {
  value: ExportSource;
  onChange: (source: ExportSource) => void;
}

export function ExportSourceField({ value, onChange }: ExportSourceFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function renderRow(source: ExportSource, subtitle?: string) {
    return (
      <PickerRow
        key={source.title}
        role="radio"
        option={{ id: source.title, title: source.title, subtitle }}
        isSelected={source === value}
        onPress={() => {
          setIsOpen(false);
          onChange(source);
        }}
      />
    );
  }

  return (
    <>
      <SelectBox
        label="What to export"
        valueText={value.title}
        placeholder="Choose a list"
        icon="expand-more"
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="What to export" onClose={() => setIsOpen(false)}>
        <ListGroup>{renderRow(ALL_RECORDS_SOURCE, "All your records in one JSON file")}</ListGroup>
        {EXPORT_SOURCE_GROUPS.map(({ title, sources }) => (
          <Section key={title} title={title}>
            <ListGroup>{sources.map((source) => renderRow(source))}</ListGroup>
          </Section>
        ))}
      </Sheet>
    </>
  );
}
