import type { BadgeProps } from "@/components/shared/badge";
import type { IconName } from "@/components/shared/icon";
import type { Inspection, InspectionRating } from "@/domain/entities";
import { listFindings, RATING_BADGES } from "@/domain/inspections/inspections";

export const RATING_ICONS: Record<InspectionRating, IconName> = {
  good: "check",
  watch: "visibility",
  needs_work: "build",
};

/** A finished inspection shows its worst rating. */
export function getInspectionBadge(inspection: Inspection | undefined): BadgeProps {
  if (!inspection) return { label: "Not started", tone: "neutral" };
  const { completedAt, items } = inspection.data;
  if (!completedAt) return { label: "Started", tone: "info" };
  return RATING_BADGES[listFindings(items).at(0)?.rating ?? "good"];
}
