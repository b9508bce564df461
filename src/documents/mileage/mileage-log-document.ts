import dayjs from "dayjs";

import type {
  LogEntry,
  MileageLog,
  VehicleYear,
} from "@/database/repositories/expenses/mileage-log";
import {
  renderCaptionedText,
  renderMutedText,
  renderNotes,
  renderTotals,
} from "@/documents/kit/blocks";
import type { Html } from "@/documents/kit/html";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import { renderTable, type TableRow } from "@/documents/kit/table";
import { formatFullDate, formatShortDate, formatTime } from "@/domain/date-format";
import { formatPercent } from "@/domain/decimal";
import {
  formatOdometerReadings,
  getTripDeductionCents,
  summarizeTrips,
} from "@/domain/expenses/mileage-log";
import { formatRate } from "@/domain/expenses/mileage-rates";
import {
  formatMileCount,
  formatTripMiles,
  listMissingFields,
  TRIP_CATEGORY_LABELS,
} from "@/domain/expenses/trips";
import { formatMoney } from "@/domain/money";
import { groupBy } from "@/utils/collections";
import { formatCount, joinDetails } from "@/utils/text";

import { DISTANCE_SOURCE_LABELS } from "./trip-columns";
import { NO_VEHICLE_LABEL } from "./vehicle-columns";

function buildVehicleRow({ vehicle, readings, summary, usage }: VehicleYear): TableRow {
  const { name = NO_VEHICLE_LABEL, plate, inServiceDate } = vehicle?.data ?? {};
  return [
    renderCaptionedText(joinDetails([name, plate]), formatOdometerReadings(readings)),
    inServiceDate ? formatFullDate(inServiceDate) : renderMutedText("Not entered"),
    renderCaptionedText(
      formatMileCount(summary.businessMiles),
      usage.businessPercent !== undefined && formatPercent(usage.businessPercent),
    ),
    formatMileCount(summary.commutingMiles),
    formatMileCount(usage.otherMiles),
    formatMileCount(usage.totalMiles),
  ];
}

function renderVehicles({ vehicleYears }: MileageLog): Html {
  return renderTable({
    title: "Miles by vehicle",
    columns: [
      { heading: "Vehicle" },
      { heading: "In service", format: "compact" },
      { heading: "Business", format: "numeric" },
      { heading: "Commuting", format: "numeric" },
      { heading: "Other", format: "numeric" },
      { heading: "Total", format: "numeric" },
    ],
    groups: [{ rows: vehicleYears.map(buildVehicleRow) }],
    emptyText: "No vehicle was driven.",
  });
}

function renderDeduction({ summary, vehicleYears }: MileageLog): Html {
  const { rateTotals, deductionCents, parkingAndTollsCents, unratedTripCount } = summary;
  const incompleteCount = summary.incompleteTripIds.length;
  const notes = [
    unratedTripCount > 0 && `Not included: ${formatCount(unratedTripCount, "trip")} with no rate.`,
    incompleteCount > 0 && `Details are missing from ${formatCount(incompleteCount, "trip")}.`,
    vehicleYears.some(({ usage }) => usage.exceedsOdometer) &&
      "The trips add up to more than the odometer readings.",
    vehicleYears.some(({ readings }) => !readings.startOdometer || !readings.endOdometer) &&
      "Without both odometer readings, a total counts logged trips only.",
    "The deduction is rounded once per rate, not per trip.",
  ];

  return renderTotals(
    [
      ...rateTotals.map((total) => ({
        label: `${formatTripMiles(total.miles)} at ${formatRate(total.ratePerMile)}`,
        value: formatMoney(total.deductionCents),
      })),
      { label: "Parking and tolls", value: formatMoney(parkingAndTollsCents) },
      {
        label: "Total deduction",
        value: formatMoney(deductionCents + parkingAndTollsCents),
        emphasis: "highlight",
      },
    ],
    renderNotes([{ title: "Notes", text: notes.filter(Boolean).join("\n") }]),
  );
}

function renderTripDeduction(entry: LogEntry): Html {
  const { category, parkingCents, tollsCents } = entry.data;
  if (category !== "business") return renderMutedText(TRIP_CATEGORY_LABELS[category]);

  const extraCosts = [
    parkingCents > 0 && `+ ${formatMoney(parkingCents)} parking`,
    tollsCents > 0 && `+ ${formatMoney(tollsCents)} tolls`,
  ];
  const deductionCents = getTripDeductionCents(entry);
  const deduction = deductionCents === undefined ? "No rate" : formatMoney(deductionCents);
  return renderCaptionedText(deduction, extraCosts.filter(Boolean).join("\n"));
}

function buildTripRow(entry: LogEntry, showsVehicle: boolean): TableRow {
  const { date, data, clientName, vehicleName } = entry;
  const missingFields = listMissingFields(data);
  return [
    renderCaptionedText(formatShortDate(date, date), formatTime(data.start)),
    renderCaptionedText(
      missingFields.includes("purpose") ? "(Purpose missing)" : data.purpose,
      joinDetails([clientName, showsVehicle && vehicleName]),
    ),
    renderCaptionedText(
      missingFields.includes("destination") ? "(Destination missing)" : data.endAddr,
      data.startAddr && `From ${data.startAddr}`,
    ),
    renderCaptionedText(
      formatMileCount(data.miles),
      data.distanceSource && DISTANCE_SOURCE_LABELS[data.distanceSource],
    ),
    renderTripDeduction(entry),
  ];
}

function renderTrips({ year, entries, vehicleYears }: MileageLog): Html {
  const entriesByMonth = groupBy(entries, ({ date }) => dayjs(date).format("MMMM"));
  return renderTable({
    title: "Trips",
    columns: [
      { heading: "Date", format: "compact" },
      { heading: "Purpose" },
      { heading: "Destination" },
      { heading: "Miles", format: "numeric" },
      { heading: "Deduction", format: "numeric" },
    ],
    groups: [...entriesByMonth].map(([month, monthEntries]) => ({
      heading: month,
      caption: joinDetails([
        formatCount(monthEntries.length, "trip"),
        `${formatMileCount(summarizeTrips(monthEntries).businessMiles)} business miles`,
      ]),
      rows: monthEntries.map((entry) => buildTripRow(entry, vehicleYears.length > 1)),
    })),
    emptyText: `No trips in ${year}.`,
  });
}

export function renderMileageLog(log: MileageLog): PrintableDocument {
  return renderDocument({
    title: "Mileage log",
    reference: String(log.year),
    business: log.business,
    body: [renderVehicles(log), renderDeduction(log), renderTrips(log)],
  });
}
