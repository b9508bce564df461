import {
  renderBadge,
  renderCaptionedText,
  renderDetailsGrid,
  renderNotes,
  renderPhotos,
} from "@/documents/kit/blocks";
import type { HtmlValue } from "@/documents/kit/html";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import { buildClientColumn, buildVehicleColumn } from "@/documents/kit/record-details";
import { renderTable } from "@/documents/kit/table";
import { formatFullDate } from "@/domain/date-format";
import type { InspectionItem } from "@/domain/entities";
import {
  filterByRating,
  formatInspectionProgress,
  formatMeasurement,
  INSPECTION_RATINGS,
  type InspectionItemDetail,
  type InspectionReport,
  RATING_BADGES,
} from "@/domain/inspections/inspections";
import { groupBy } from "@/utils/collections";
import { joinDetails } from "@/utils/text";

const FINDING_GROUPS = [
  { rating: "needs_work", heading: "Recommended now" },
  { rating: "watch", heading: "Keep an eye on" },
] as const;

/** "Front pads (9 mm) · Parking brake" */
function formatItemList(items: readonly InspectionItem[]): string {
  return joinDetails(
    items.map((item) => {
      const details = [formatMeasurement(item), item.notes].filter(Boolean).join("; ");
      return details ? `${item.name} (${details})` : item.name;
    }),
  );
}

function renderFindings(items: readonly InspectionItem[]): HtmlValue {
  const groups = FINDING_GROUPS.map(({ rating, heading }) => ({
    heading,
    rows: filterByRating(items, rating).map((item) => [
      renderCaptionedText(item.name, item.notes),
      formatMeasurement(item),
      renderBadge(RATING_BADGES[rating]),
    ]),
  }));
  return renderTable({
    title: "What we found",
    columns: [
      { heading: "Item" },
      { heading: "Measured", format: "numeric" },
      { heading: "Rating", format: "numeric" },
    ],
    groups: groups.filter(({ rows }) => rows.length > 0),
    emptyText: "Nothing that we checked needs attention.",
  });
}

function renderGoodItems(items: readonly InspectionItem[]): HtmlValue {
  const itemsBySection = groupBy(filterByRating(items, "good"), ({ section }) => section);
  if (itemsBySection.size === 0) return undefined;
  const rows = Array.from(itemsBySection, ([section, sectionItems]) => [
    section,
    formatItemList(sectionItems),
    renderBadge(RATING_BADGES.good),
  ]);
  return renderTable({
    title: "In good condition",
    columns: [
      { heading: "Area", format: "compact" },
      { heading: "Items" },
      { heading: "Rating", format: "numeric" },
    ],
    groups: [{ rows }],
  });
}

function renderItemPhotos(items: readonly InspectionItemDetail[]): HtmlValue {
  const photos = items.flatMap((item) => {
    const caption = joinDetails([
      item.rating && RATING_BADGES[item.rating].label,
      formatMeasurement(item),
    ]);
    return item.photos.flatMap(({ remoteId }) =>
      remoteId ? { mediaId: remoteId, label: item.name, caption } : [],
    );
  });
  return renderPhotos("Photos", photos);
}

export function renderInspectionReport({
  date,
  business,
  client,
  vehicle,
  items,
  notes,
}: InspectionReport): PrintableDocument {
  const ratingCounts = INSPECTION_RATINGS.map((rating) => ({
    label: RATING_BADGES[rating].label,
    value: String(filterByRating(items, rating).length),
  }));
  return renderDocument({
    title: "Inspection",
    reference: formatFullDate(date),
    business,
    body: [
      renderDetailsGrid([
        client && buildClientColumn("Client", client),
        buildVehicleColumn(vehicle),
        { title: "Results", heading: formatInspectionProgress(items), values: ratingCounts },
      ]),
      renderNotes([{ title: "Summary", text: notes }]),
      renderFindings(items),
      renderItemPhotos(items),
      renderGoodItems(items),
      renderNotes([
        { title: "Not checked", text: formatItemList(filterByRating(items, undefined)) },
      ]),
    ],
  });
}
