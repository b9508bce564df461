import type { BadgeProps } from "@/components/shared/badge";
import type { VehicleProgressStatus } from "@/domain/entities";

export const VEHICLE_PROGRESS_BADGES: Record<VehicleProgressStatus, BadgeProps> = {
  pending: { label: "To do", tone: "warning" },
  done: { label: "Done", tone: "success" },
  skipped: { label: "Skipped", tone: "neutral" },
};
