import { MenuButton } from "@/components/shared/menu-button";
import type { JobType } from "@/domain/entities";

import { JOB_TYPE_OPTIONS } from "./job-type-options";

interface JobTypeFilterProps {
  onChange: (type: JobType | undefined) => void;
}

export function JobTypeFilter({ onChange }: JobTypeFilterProps) {
  return (
    <MenuButton
      icon="filter-list"
      accessibilityLabel="Filter by type"

      title="Filter by type"

      actions={[
        { label: "All types", icon: "apps", onPress: () => onChange(undefined) },
        ...JOB_TYPE_OPTIONS.map(({ value, label, icon }) => ({
          label,
          icon,
          onPress: () => onChange(value),
        })),
      ]}
    />
  );
}
