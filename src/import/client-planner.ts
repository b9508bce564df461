import type { Transaction } from "@/database/database";
import type { ClientData } from "@/domain/entities";
import type { KnownRecord, RowOutcome } from "@/domain/transfer/imports";
import { joinDetails } from "@/utils/text";

import { getRowTitle, hasOnlyVehicle, hasVehicle, parseClient } from "./client-rows";
import {
  describeDuplicate,
  type DuplicateIndex,
  indexExistingRecords,
  loadDuplicateIndex,
} from "./duplicate-index";
import type { MappedRow, ParsedRow } from "./mapped-rows";
import { createImportedOutcome, type RowPlanner } from "./row-planner";
import { planVehicles } from "./vehicle-planner";

type ClientIndex = DuplicateIndex<"client">;

interface ClientMatch {
  row: MappedRow;
  /** Absent if the row is invalid. */
  client?: KnownRecord<"client">;
  /** The outcome of the row without its vehicle. */
  outcome: RowOutcome;
}

function createInvalidMatch(row: MappedRow, messages: string[]): ClientMatch {
  return { row, outcome: { status: "invalid", messages } };
}

function createDuplicateMatch(row: MappedRow, client: KnownRecord<"client">): ClientMatch {
  const messages = [describeDuplicate("client", client)];
  return { row, client, outcome: { status: "duplicate", messages } };
}

function planKnownClient(
  index: ClientIndex,
  row: MappedRow,
  data: ClientData,
  client: KnownRecord<"client">,
): ClientMatch {
  if (!data.phone && !data.email && !data.address && index.countNameMatches(data) > 1) {
    return createInvalidMatch(row, [
      "Several clients have this name. Add a phone or e-mail to say which one.",
    ]);
  }
  if (client.rowNumber) {
    index.updateRecord(client, {
      ...client.data,
      phone: client.data.phone ?? data.phone,
      email: client.data.email ?? data.email,
      address: client.data.address ?? data.address,
    });
  }
  return createDuplicateMatch(row, client);
}

function planClient(
  tx: Transaction,
  index: ClientIndex,
  { row, data, problems }: ParsedRow<ClientData>,
): ClientMatch {
  if (!data) return createInvalidMatch(row, problems);
  const knownClient = index.findDuplicate(data);
  if (knownClient) return planKnownClient(index, row, data, knownClient);

  const messages = [...problems];
  if (index.countNameMatches(data) > 0) {
    messages.push("Another client has this name, with other contact details. Added separately.");
  }
  const client = { id: tx.createId(), data, rowNumber: row.rowNumber };
  index.addRecord(client);
  return { row, client, outcome: createImportedOutcome(data.phone ?? data.email, messages) };
}

function combineOutcomes(clientOutcome: RowOutcome, vehicleOutcome?: RowOutcome): RowOutcome {
  if (!vehicleOutcome) return clientOutcome;
  if (clientOutcome.status === "duplicate") return vehicleOutcome;
  const summary = joinDetails([clientOutcome.summary, vehicleOutcome.summary]);
  return createImportedOutcome(summary, [...clientOutcome.messages, ...vehicleOutcome.messages]);
}

/** A client may span several rows, one per vehicle. A client that is already saved is never changed. */
export async function createClientPlanner(tx: Transaction): Promise<RowPlanner> {
  await indexExistingRecords(tx, "client");
  await indexExistingRecords(tx, "vehicle");
  let previousMatch: ClientMatch | undefined;

  function matchClient(index: ClientIndex, parsedRow: ParsedRow<ClientData>): ClientMatch {
    const { row } = parsedRow;
    const clientAbove = previousMatch?.row.rowNumber === row.rowNumber - 1 && previousMatch.client;
    // Grouped reports name a client once, above the rest of their vehicles.
    previousMatch =
      clientAbove && hasOnlyVehicle(row)
        ? createDuplicateMatch(row, clientAbove)
        : planClient(tx, index, parsedRow);
    return previousMatch;
  }

  async function planRows(rows: MappedRow[]): Promise<RowOutcome[]> {
    const parsedRows = rows.map(parseClient);
    const candidates = parsedRows.flatMap(({ data }) => data ?? []);
    const index = await loadDuplicateIndex(tx, "client", candidates);
    const matches = parsedRows.map((parsedRow) => matchClient(index, parsedRow));
    await index.storeChanges();

    const vehicleOutcomes = await planVehicles(
      tx,
      matches.flatMap(({ row, client }) => (client && hasVehicle(row) ? { row, client } : [])),
    );
    return matches.map(({ row, outcome }) => combineOutcomes(outcome, vehicleOutcomes.get(row)));
  }

  return { getTitle: getRowTitle, planRows };
}
