import { useState } from "react";

import { ActionSheet } from "@/components/shared/action-sheet";
import { IconButton } from "@/components/shared/icon-button";
import type { JobType } from "@/domain/entities";

import { JOB_TYPE_OPTIONS } from "./job-type-options";

interface JobTypeFilterProps {
  onChange: (type: JobType | undefined) => void;
}

export function JobTypeFilter({ onChange }: JobTypeFilterProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="filter-list"
        accessibilityLabel="Filter by type"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title="Filter by type"
        onClose={() => setIsOpen(false)}
        actions={[
          { label: "All types", icon: "apps", onPress: () => onChange(undefined) },
          ...JOB_TYPE_OPTIONS.map(({ value, label, icon }) => ({
            label,
            icon,
            onPress: () => onChange(value),
          })),
        ]}
      />
    </>
  );
}
