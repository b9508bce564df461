import {
  type BadgeContent,
  renderBadge,
  renderCaptionedText,
  renderDetailsGrid,
  renderLines,
  renderNotes,
} from "@/documents/kit/blocks";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import {
  buildClientColumn,
  formatVehicleHeading,
  formatVehicleIdentifiers,
} from "@/documents/kit/record-details";
import { renderTable, type TableGroup } from "@/documents/kit/table";
import { formatFullDate } from "@/domain/date-format";
import { formatDecimal } from "@/domain/decimal";
import type { TaskData, VehicleProgressStatus } from "@/domain/entities";
import { formatQuantity } from "@/domain/inventory/inventory";
import { countVehicles } from "@/domain/jobs/fleet";
import type { JobPartDetail } from "@/domain/jobs/job-parts";
import type { JobReport } from "@/domain/jobs/job-report";
import { groupBy } from "@/utils/collections";
import { formatCount } from "@/utils/text";

import { buildJobColumn, renderRepairNotes, toServicedVehicle } from "./job-details";

const STATUSES = ["done", "skipped", "pending"] as const satisfies VehicleProgressStatus[];

const STATUS_BADGES: Record<VehicleProgressStatus, BadgeContent> = {
  done: { label: "Serviced", tone: "success" },
  skipped: { label: "Skipped", tone: "neutral" },
  pending: { label: "Still to do", tone: "warning" },
};

function formatDoneTasks(tasks: readonly TaskData[] = []): string {
  return tasks
    .filter(({ done }) => done)
    .map(({ title }) => `✓ ${title}`)
    .join("\n");
}

function formatParts(parts: readonly JobPartDetail[] = []): string {
  return parts
    .map((part) => `${part.name} × ${formatQuantity(part.data.qty, part.unit)}`)
    .join("\n");
}

/** Tells a fleet manager what was done to each vehicle. Prices are on the invoice. */
export function renderFleetSummary(report: JobReport): PrintableDocument {
  const { job, date, business, client, fleet } = report;
  const tasksByVehicleId = groupBy(report.tasks, ({ vehicleId }) => vehicleId);
  const partsByVehicleId = groupBy(report.parts, ({ data }) => data.vehicleId);

  const vehicleGroups = fleet.map((fleetVehicle): TableGroup => {
    const { vehicle, status, notes } = fleetVehicle;
    const snapshot = toServicedVehicle(fleetVehicle);
    const row = [
      renderCaptionedText(
        formatDoneTasks(tasksByVehicleId.get(vehicle.id)),
        notes && `Note: ${notes}`,
      ),
      renderLines([formatParts(partsByVehicleId.get(vehicle.id))]),
      renderBadge(STATUS_BADGES[status]),
    ];
    return {
      heading: formatVehicleHeading(snapshot),
      caption: formatVehicleIdentifiers(snapshot),
      rows: [row],
    };
  });
  const statusCounts = STATUSES.map((status) => {
    const vehicleCount = countVehicles(fleet, status);
    return {
      label: STATUS_BADGES[status].label,
      value: vehicleCount > 0 && formatDecimal(vehicleCount),
    };
  });
  const hasVehicles = fleet.length > 0;

  return renderDocument({
    title: "Fleet summary",
    reference: formatFullDate(date),
    business,
    body: [
      renderDetailsGrid([
        client && buildClientColumn("Client", client),
        buildJobColumn(report),
        hasVehicles
          ? { title: "Fleet", heading: formatCount(fleet.length, "vehicle"), values: statusCounts }
          : undefined,
      ]),
      renderRepairNotes(job),
      hasVehicles &&
        renderTable({
          columns: [
            { heading: "Work done" },
            { heading: "Parts used" },
            { heading: "Status", format: "numeric" },
          ],
          groups: vehicleGroups,
        }),
      renderNotes([
        {
          title: "Work for the whole fleet",
          text: formatDoneTasks(tasksByVehicleId.get(undefined)),
        },
        { title: "Parts for the whole fleet", text: formatParts(partsByVehicleId.get(undefined)) },
      ]),
    ],
  });
}
