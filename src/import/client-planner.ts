import {
  listExistingRecords,
  listExistingVehicles,
} from "@/database/repositories/transfer/imports";
import type { ClientData, VehicleData } from "@/domain/entities";
import type { RowOutcome } from "@/domain/transfer/imports";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

import { getClientName, isVehicleCell, parseClient, parseVehicle } from "./client-rows";
import {
  createDuplicateIndex,
  describeDuplicate,
  getClientIdentity,
  getVehicleIdentity,
  type IndexedRecord,
} from "./duplicate-index";
import { getNotes, type MappedRow } from "./mapped-rows";
import { createImportedOutcome, type PlanContext, type RowPlanner } from "./row-planner";

type IndexedClient = IndexedRecord<ClientData>;

/** A client may span several rows, one per vehicle. A client in the database is never changed. */
export async function createClientPlanner({ reader, createId }: PlanContext): Promise<RowPlanner> {
  const clientIndex = createDuplicateIndex(
    getClientIdentity,
    await listExistingRecords(reader, "client"),
  );
  const vehicleIndex = createDuplicateIndex(getVehicleIdentity, await listExistingVehicles(reader));
  const clients: IndexedClient[] = [];
  const vehicles: IndexedRecord<VehicleData>[] = [];
  let previousRow: { rowNumber: number; client: IndexedClient } | undefined;

  /** The outcome of the row if `client` is not new. */
  function planVehicle(row: MappedRow, client: IndexedClient, warnings: string[] = []): RowOutcome {
    previousRow = { rowNumber: row.rowNumber, client };
    if (!row.cells.some(isVehicleCell)) {
      return { status: "duplicate", messages: [describeDuplicate(client, "client")] };
    }
    const { data: input, problems } = parseVehicle(row);
    if (!input) return { status: "invalid", messages: problems };

    const data = { ...input, clientId: client.id };
    const summary = formatVehicleName(data);
    const duplicate = vehicleIndex.findDuplicate(data);
    if (duplicate)
      return { status: "duplicate", summary, messages: [describeDuplicate(duplicate, "vehicle")] };

    // The client holds the notes of its first row only.
    const rowNotes = getNotes(row, "notes");
    if (!client.data.notes.includes(rowNotes))
      data.notes = `${rowNotes}\n${data.notes ?? ""}`.trim();
    const vehicle = { id: createId(), data, rowNumber: row.rowNumber };
    vehicles.push(vehicle);
    vehicleIndex.addRecord(vehicle);
    return createImportedOutcome(summary, [...warnings, ...problems]);
  }

  function planNewClient(row: MappedRow, data: ClientData, problems: string[]): RowOutcome {
    const messages = [...problems];
    if (clientIndex.countNameMatches(data) > 0) {
      messages.push("Another client has this name, with other contact details. Added separately.");
    }
    const client = { id: createId(), data, rowNumber: row.rowNumber };
    clients.push(client);
    clientIndex.addRecord(client);

    const vehicleOutcome = planVehicle(row, client);
    if (row.cells.some(isVehicleCell)) messages.push(...vehicleOutcome.messages);
    return createImportedOutcome(
      joinDetails([data.phone ?? data.email, vehicleOutcome.summary]),
      messages,
    );
  }

  function planKnownClient(row: MappedRow, client: IndexedClient, data: ClientData): RowOutcome {
    const { phone, email, address } = data;
    if (!phone && !email && !address && clientIndex.countNameMatches(data) > 1) {
      return {
        status: "invalid",
        messages: ["Several clients have this name. Add a phone or e-mail to say which one."],
      };
    }
    if (client.rowNumber) {
      client.data.phone ??= phone;
      client.data.email ??= email;
      client.data.address ??= address;
      clientIndex.addRecord(client);
    }
    return planVehicle(row, client);
  }

  function planRow(row: MappedRow): RowOutcome {
    // Grouped reports name a client once, above the rest of their vehicles.
    const hasOnlyVehicle = row.cells.length > 0 && row.cells.every(isVehicleCell);
    if (hasOnlyVehicle && previousRow?.rowNumber === row.rowNumber - 1) {
      const { client } = previousRow;
      return planVehicle(row, client, [`Added to ${client.data.name}, from the row above.`]);
    }
    const { data, problems } = parseClient(row);
    if (!data) return { status: "invalid", messages: problems };
    const knownClient = clientIndex.findDuplicate(data);
    return knownClient
      ? planKnownClient(row, knownClient, data)
      : planNewClient(row, data, problems);
  }

  return { getTitle: getClientName, planRow, records: { client: clients, vehicle: vehicles } };
}
