import { renderMutedText } from "@/documents/kit/blocks";
import type { Html } from "@/documents/kit/html";
import { formatVehicleHeading, formatVehicleIdentifiers } from "@/documents/kit/record-details";
import {
  renderTable,
  type TableColumn,
  type TableGroup,
  type TableRow,
} from "@/documents/kit/table";
import { formatLineKind, groupLinesByVehicle, type LineGroup } from "@/domain/billing/line-items";
import { formatDuration } from "@/domain/date-format";
import { formatDecimal } from "@/domain/decimal";
import { calculateLineTotalCents } from "@/domain/document-totals";
import type { DocumentContent, LineItem, VehicleSnapshot } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatOdometer } from "@/domain/vehicles/vehicles";

const LINE_COLUMNS: TableColumn[] = [
  { heading: "Description" },
  { heading: "Type", format: "compact" },
  { heading: "Qty", format: "numeric" },
  { heading: "Price", format: "numeric" },
  { heading: "Amount", format: "numeric" },
];

const VEHICLE_COLUMNS: TableColumn[] = [
  { heading: "Vehicle" },
  { heading: "VIN", format: "compact" },
  { heading: "Plate", format: "compact" },
  { heading: "Odometer", format: "numeric" },
];

function formatLineQuantity({ kind, qty = "1", minutes }: LineItem): string {
  if (minutes !== undefined) return formatDuration(minutes);
  return kind === "labor" ? `${formatDecimal(qty)} h` : formatDecimal(qty);
}

function buildLineRow(line: LineItem): TableRow {
  const { kind, description, partNumber, unitPriceCents } = line;
  return [
    [description, partNumber && renderMutedText(` · ${partNumber}`)],
    renderMutedText(formatLineKind(line)),
    formatLineQuantity(line),
    `${formatMoney(unitPriceCents)}${kind === "labor" ? "/h" : ""}`,
    formatMoney(calculateLineTotalCents(line)),
  ];
}

function buildVehicleGroup({ vehicle, entries, subtotalCents }: LineGroup): TableGroup {
  const heading = vehicle ? formatVehicleHeading(vehicle) : "General";
  return {
    heading,
    caption: vehicle && formatVehicleIdentifiers(vehicle),
    rows: entries.map(({ line }) => buildLineRow(line)),
    footer: [`Subtotal · ${heading}`, "", "", "", formatMoney(subtotalCents)],
  };
}

function buildVehicleRow(vehicle: VehicleSnapshot): TableRow {
  return [
    formatVehicleHeading(vehicle),
    vehicle.vin,
    vehicle.plate,
    formatOdometer(vehicle.odometer ?? 0),
  ];
}

/**
 * The client-facing lines, without cost or margin. On a fleet document they are grouped by vehicle,
 * after a table of the vehicles that have no line of their own.
 */
export function renderLineItems(
  { lineItems, vehicles }: Pick<DocumentContent, "lineItems" | "vehicles">,
  title?: string,
): Html[] {
  const lineGroups = groupLinesByVehicle(lineItems, vehicles);
  const groupedVehicles = lineGroups.flatMap(({ vehicle }) => vehicle ?? []);
  const groups =
    groupedVehicles.length > 0
      ? lineGroups.map(buildVehicleGroup)
      : [{ rows: lineItems.map(buildLineRow) }];
  const lineTable = renderTable({
    title,
    columns: LINE_COLUMNS,
    groups,
    emptyText: "No line items",
  });

  const ungroupedVehicles = vehicles.filter((vehicle) => !groupedVehicles.includes(vehicle));
  if (vehicles.length < 2 || ungroupedVehicles.length === 0) return [lineTable];
  const rows = ungroupedVehicles.map(buildVehicleRow);
  return [renderTable({ columns: VEHICLE_COLUMNS, groups: [{ rows }] }), lineTable];
}
