import type { Transaction } from "@/database/database";
import type { VehicleData } from "@/domain/entities";
import type { KnownRecord, RowOutcome } from "@/domain/transfer/imports";
import { formatVehicleName } from "@/domain/vehicles/vehicles";

import { hasOnlyVehicle, parseVehicle } from "./client-rows";
import { describeDuplicate, loadDuplicateIndex } from "./duplicate-index";
import { getNotes, type MappedRow, type ParsedRow } from "./mapped-rows";
import { createImportedOutcome } from "./row-planner";

interface VehicleRow {
  row: MappedRow;
  client: KnownRecord<"client">;
}

type ParsedVehicleRow = VehicleRow & ParsedRow<VehicleData>;

function parseVehicleRow({ row, client }: VehicleRow): ParsedVehicleRow {
  const { data, problems } = parseVehicle(row);
  return { row, client, data: data && { ...data, clientId: client.id }, problems };
}

/** Stores the new vehicles of `vehicleRows`, and returns the outcome of each row's vehicle. */
export async function planVehicles(
  tx: Transaction,
  vehicleRows: VehicleRow[],
): Promise<Map<MappedRow, RowOutcome>> {
  const parsedRows = vehicleRows.map(parseVehicleRow);
  const candidates = parsedRows.flatMap(({ data }) => data ?? []);
  const index = await loadDuplicateIndex(tx, "vehicle", candidates);

  function planVehicle({ row, client, data, problems }: ParsedVehicleRow): RowOutcome {
    if (!data) return { status: "invalid", messages: problems };
    const summary = formatVehicleName(data);
    const duplicate = index.findDuplicate(data);
    if (duplicate) {
      return { status: "duplicate", summary, messages: [describeDuplicate("vehicle", duplicate)] };
    }

    // The client holds the notes of its first row only.
    const rowNotes = getNotes(row, "notes");
    if (!client.data.notes.includes(rowNotes)) {
      data.notes = `${rowNotes}\n${data.notes ?? ""}`.trim();
    }
    index.addRecord({ id: tx.createId(), data, rowNumber: row.rowNumber });
    const warnings = hasOnlyVehicle(row)
      ? [`Added to ${client.data.name}, from the row above.`]
      : [];
    return createImportedOutcome(summary, [...warnings, ...problems]);
  }

  const outcomes = new Map(parsedRows.map((parsedRow) => [parsedRow.row, planVehicle(parsedRow)]));
  await index.storeChanges();
  return outcomes;
}
