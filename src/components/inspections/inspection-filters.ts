import { filterByRating, type InspectionItemDetail } from "@/domain/inspections/inspections";

export const INSPECTION_FILTER_NAMES = ["all", "unchecked", "findings"] as const;

export type InspectionFilterName = (typeof INSPECTION_FILTER_NAMES)[number];

interface InspectionFilter {
  label: string;
  selectItems: (items: InspectionItemDetail[]) => InspectionItemDetail[];
  emptyText: { title: string; subtitle: string };
}

export const INSPECTION_FILTERS: Record<InspectionFilterName, InspectionFilter> = {
  all: {
    label: "All",
    selectItems: (items) => items,
    emptyText: { title: "No items", subtitle: "Add the things you want to check." },
  },
  unchecked: {
    label: "To check",
    selectItems: (items) => filterByRating(items, undefined),
    emptyText: { title: "Everything is checked", subtitle: "Look over the findings next." },
  },
  findings: {
    label: "Findings",
    // In checklist order, so that a row does not move when its rating changes.
    selectItems: (items) => items.filter(({ rating }) => rating && rating !== "good"),
    emptyText: { title: "No findings", subtitle: "Items rated Watch or Needs work show here." },
  },
};
