import { useState } from "react";

import { PickerGroup } from "@/components/shared/form/picker-group";
import { SelectBox } from "@/components/shared/form/select-box";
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

  function renderGroup(sources: ExportSource[], subtitle?: string) {
    return (
      <PickerGroup
        items={sources}
        getOption={({ title }) => ({ id: title, title, subtitle })}
        selectedId={value.title}
        onSelect={(source) => {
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
        {renderGroup([ALL_RECORDS_SOURCE], "All your records in one JSON file")}
        {EXPORT_SOURCE_GROUPS.map(({ title, sources }) => (
          <Section key={title} title={title}>
            {renderGroup(sources)}
          </Section>
        ))}
      </Sheet>
    </>
  );
}
