import type { IconName } from "@/components/shared/icon";
import type { JobType } from "@/domain/entities";
import { JOB_TYPE_LABELS, JOB_TYPES } from "@/domain/jobs/jobs";

export const JOB_TYPE_ICONS: Record<JobType, IconName> = {
  standard: "build",
  custom: "handyman",
  fleet_service: "local-shipping",
  fleet_ops: "assignment",
};

export const JOB_TYPE_OPTIONS = JOB_TYPES.map((value) => ({
  value,
  label: JOB_TYPE_LABELS[value],
  icon: JOB_TYPE_ICONS[value],
}));

// "Operations" is wider than a tile on a 360 dp screen.
export const JOB_TYPE_TILE_OPTIONS = JOB_TYPE_OPTIONS.map((option) =>
  option.value === "fleet_ops" ? { ...option, label: "Fleet Ops" } : option,
);
