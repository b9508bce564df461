import type {
  ServiceHistory,
  ServiceHistoryEntry,
} from "@/database/repositories/maintenance/service-history";
import { renderBadge, renderCaptionedText, renderDetailsGrid } from "@/documents/kit/blocks";
import type { Html } from "@/documents/kit/html";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import { buildClientColumn, buildVehicleColumn } from "@/documents/kit/record-details";
import { renderTable } from "@/documents/kit/table";
import { formatFullDate } from "@/domain/date-format";
import { describeService, formatIntervals } from "@/domain/maintenance/service-format";
import { formatOdometer, formatVehicleName } from "@/domain/vehicles/vehicles";

function renderNextServices({ services, date }: ServiceHistory): Html {
  const rows = services.map((service) => {
    const { summary, tone } = describeService(service, date);
    return [
      renderCaptionedText(service.template.name, formatIntervals(service.template)),
      renderBadge({ label: summary, tone }),
      service.dueDate ? formatFullDate(service.dueDate) : undefined,
      formatOdometer(service.dueOdometer ?? 0),
    ];
  });
  return renderTable({
    title: "Next services",
    columns: [
      { heading: "Service" },
      { heading: "Status", format: "compact" },
      { heading: "Due on", format: "compact" },
      { heading: "Due at", format: "numeric" },
    ],
    groups: [{ rows }],
  });
}

function renderEntries(title: string, entries: ServiceHistoryEntry[]): Html {
  const rows = entries.map(({ date, service, notes, odometer }) => [
    formatFullDate(date),
    renderCaptionedText(service, notes),
    formatOdometer(odometer),
  ]);
  return renderTable({
    title,
    columns: [
      { heading: "Date", format: "compact" },
      { heading: "Work done" },
      { heading: "Odometer", format: "numeric" },
    ],
    groups: [{ rows }],
    emptyText: "Nothing has been recorded yet.",
  });
}

export function renderServiceHistory(history: ServiceHistory): PrintableDocument {
  const { date, business, client, vehicle, services, records, completedJobs } = history;

  return renderDocument({
    title: "Service history",
    reference: formatVehicleName(vehicle),
    business,
    body: [
      renderDetailsGrid([
        client && buildClientColumn("Owner", client),
        buildVehicleColumn(vehicle),
        { title: "As of", heading: formatFullDate(date) },
      ]),
      services.length > 0 && renderNextServices(history),
      renderEntries("Maintenance records", records),
      completedJobs.length > 0 && renderEntries("Completed jobs", completedJobs),
    ],
  });
}
