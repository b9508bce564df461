import {
  renderCaptionedText,
  renderDetailsGrid,
  renderNotes,
  renderSignature,
} from "@/documents/kit/blocks";
import type { Html, HtmlValue } from "@/documents/kit/html";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import {
  buildClientColumn,
  buildVehicleColumn,
  formatVehicleHeading,
  formatVehicleIdentifiers,
} from "@/documents/kit/record-details";
import { renderTable, type TableGroup, type TableRow } from "@/documents/kit/table";
import { PART_CONDITION_LABELS } from "@/domain/billing/line-items";
import { formatFullDate } from "@/domain/date-format";
import type { TaskData } from "@/domain/entities";
import { formatQuantity } from "@/domain/inventory/inventory";
import { formatFleetVehicleName } from "@/domain/jobs/fleet";
import type { JobReport } from "@/domain/jobs/job-report";
import { isJobDone } from "@/domain/jobs/jobs";
import { groupBy, indexById } from "@/utils/collections";
import { joinDetails } from "@/utils/text";

import { buildJobColumn, renderRepairNotes, toServicedVehicle } from "./job-details";

const AUTHORIZATION = {
  title: "Authorization",
  statement: "I authorize the work above, and a road test to check it.",
};
const ACKNOWLEDGMENT = {
  title: "Work received",
  statement: "The work checked above was completed.",
};

function buildTaskRow({ done, title }: TaskData): TableRow {
  return [done ? "✓" : "☐", title];
}

/** With several vehicles, each has its own group after the tasks that are for the whole job. */
function buildTaskGroups({ fleet, tasks }: JobReport): TableGroup[] {
  const tasksByVehicleId = groupBy(tasks, ({ vehicleId }) => vehicleId);
  const buildRows = (vehicleId?: string) =>
    tasksByVehicleId.get(vehicleId)?.map(buildTaskRow) ?? [];
  const vehicleGroups = fleet.map((fleetVehicle): TableGroup => {
    const { vehicle, status, notes } = fleetVehicle;
    if (fleet.length === 1) return { rows: buildRows(vehicle.id) };
    const snapshot = toServicedVehicle(fleetVehicle);
    const isSkipped = status === "skipped";
    return {
      heading: joinDetails([formatVehicleHeading(snapshot), isSkipped && "Skipped"]),
      caption: joinDetails([formatVehicleIdentifiers(snapshot), notes]),
      rows: isSkipped ? [] : buildRows(vehicle.id),
    };
  });
  return [{ rows: buildRows() }, ...vehicleGroups];
}

function renderTasks(report: JobReport): Html {
  return renderTable({
    columns: [{ heading: "Done", format: "compact" }, { heading: "Work" }],
    groups: buildTaskGroups(report),
    emptyText: report.job.title,
  });
}

function renderParts({ parts, fleet }: JobReport): HtmlValue {
  if (parts.length === 0) return undefined;
  const vehiclesById = indexById(fleet.length > 1 ? fleet.map(({ vehicle }) => vehicle) : []);
  const rows = parts.map((part) => {
    const { vehicleId = "", partCondition } = part.data;
    const vehicle = vehiclesById.get(vehicleId);
    const caption = joinDetails([
      vehicle && formatFleetVehicleName(vehicle.data),
      partCondition && PART_CONDITION_LABELS[partCondition],
    ]);
    return [
      renderCaptionedText(part.name, caption),
      part.partNumber,
      formatQuantity(part.data.qty, part.unit),
    ];
  });
  return renderTable({
    columns: [
      { heading: "Parts used" },
      { heading: "Part number", format: "compact" },
      { heading: "Qty", format: "numeric" },
    ],
    groups: [{ rows }],
  });
}

/** Prints no cost, budget or private note, since the client reads and signs it. */
export function renderWorkOrder(report: JobReport): PrintableDocument {
  const { job, date, business, client, fleet } = report;
  const soleVehicle = fleet.length === 1 ? fleet[0] : undefined;
  const signature = isJobDone(job.status) ? ACKNOWLEDGMENT : AUTHORIZATION;
  return renderDocument({
    title: "Work order",
    reference: formatFullDate(date),
    badge: job.status === "cancelled" ? { label: "Cancelled", tone: "neutral" } : undefined,
    business,
    body: [
      renderDetailsGrid([
        client && buildClientColumn("Client", client),
        soleVehicle && buildVehicleColumn(toServicedVehicle(soleVehicle)),
        buildJobColumn(report),
      ]),
      renderRepairNotes(job),
      renderTasks(report),
      renderParts(report),
      renderNotes([{ title: "Vehicle notes", text: soleVehicle?.notes }]),
      renderSignature({ ...signature, caption: "Client's signature and date" }),
    ],
  });
}
