import { pullRecords } from "@/api/sync-api";
import {
  deleteRecord,
  findRecord,
  getRecord,
  getRecordColumns,
  saveRecord,
} from "@/database/records";
import { countUnsyncedRecords } from "@/database/repositories/sync/sync-queue";
import { type SyncedTable, syncedTables } from "@/database/schema/synced-tables";
import { deriveRecordId } from "@/domain/record-ids";
import type { SyncRecord } from "@/domain/records";
import { toSyncRecord } from "@/domain/sync/record-versions";
import { indexById } from "@/utils/collections";
import { buildClient } from "@test/builders/clients";
import { DEFAULT_TIMESTAMP } from "@test/builders/defaults";
import { buildExpense } from "@test/builders/expenses";

import { type Command, DEVICE_COUNT, type DeviceCommand } from "./commands";
import type { RestorableServer } from "./restorable-servers";
import { SimulatedDevice } from "./simulated-device";
import { SimulatedNetwork } from "./simulated-network";
import { WriteHistory } from "./write-history";

type WriteCommand = Extract<DeviceCommand, { recordIndex: number }>;

const SIMULATED_ENTITIES = ["client", "expense", "syncConflict", "conflictResolution"] as const;

async function listDeviceRecords({ database }: SimulatedDevice): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const entity of SIMULATED_ENTITIES) {
    const table: SyncedTable = syncedTables[entity];
    const rows = await database.reader.select(getRecordColumns(table)).from(table);
    records.push(...rows.map((row) => toSyncRecord(entity, row)));
  }
  return records;
}

/** Ids and time are counters, so a command sequence always has the same result. */
class Simulation {
  private readonly server: RestorableServer;
  private readonly network: SimulatedNetwork;
  private readonly devices: SimulatedDevice[] = [];
  private readonly history = new WriteHistory();
  private timeMs = Date.parse(DEFAULT_TIMESTAMP);
  private idCount = 0;

  constructor(server: RestorableServer) {
    this.server = server;
    this.network = new SimulatedNetwork(server.apiClient);
  }

  async openDevices(): Promise<void> {
    while (this.devices.length < DEVICE_COUNT) {
      const device = await SimulatedDevice.create({
        createId: () => deriveRecordId("client", "revision", String(this.idCount++)),
        getTimeMs: () => this.timeMs,
        sendRequest: (request, fault) => this.network.sendRequest(request, fault),
      });
      this.devices.push(device);
    }
  }

  async closeDevices(): Promise<void> {
    await Promise.all(this.devices.map(({ database }) => database.close()));
  }

  runCommand(command: Command): Promise<void> {
    switch (command.type) {
      case "deliverDelayedRequest":
        return this.network.deliverDelayedRequests(1);
      case "backUpServer":
        return this.server.createBackup();
      case "restoreServer":
        return this.restoreStorage(this.server);
      default:
        return this.runDeviceCommand(command);
    }
  }

  /** Ends all faults. In the first round every device pushes; in the second each pulls the rest. */
  async syncAllDevices(): Promise<void> {
    await this.network.deliverDelayedRequests(Infinity);
    this.devices.forEach((device) => device.killApp());
    for (const device of [...this.devices, ...this.devices]) {
      await device.completeSync();
    }
  }

  async verifyInvariants(): Promise<void> {
    const { records } = await pullRecords(this.server.apiClient);
    for (const device of this.devices) {
      expect(indexById(await listDeviceRecords(device))).toEqual(indexById(records));
      expect(await countUnsyncedRecords(device.database.reader)).toEqual({
        pending: 0,
        rejected: 0,
      });
    }
    expect(this.history.listLostWrites(records)).toEqual([]);
    expect(this.history.listRevertedWrites(records)).toEqual([]);
  }

  private async runDeviceCommand(command: DeviceCommand): Promise<void> {
    const device = this.devices[command.deviceIndex];
    switch (command.type) {
      case "edit":
      case "delete":
        return this.writeRecord(command);
      case "advanceSync":
        for (const fault of command.faults) {
          await device.advanceSync(fault, command.isNewestFirst);
        }
        return;
      case "completeSync":
        return device.completeSync();
      case "setClock":
        device.clock.offsetDays = command.offsetDays;
        return;
      case "kill":
        return device.killApp();
      case "backUpPhone":
        return device.createBackup();
      case "restorePhone":
        this.history.markPhoneRestored(command.deviceIndex);
        return this.restoreStorage(device);
    }
  }

  private writeRecord({ type, deviceIndex, recordIndex, elapsedMs }: WriteCommand): Promise<void> {
    this.timeMs += elapsedMs;
    const entity = recordIndex === 0 ? "client" : "expense";
    const id = deriveRecordId(entity, String(recordIndex));
    const text = `Write ${this.idCount}`;
    const data =
      entity === "client" ? buildClient({ notes: text }) : buildExpense({ description: text });

    return this.devices[deviceIndex].database.write(async (tx) => {
      const previous = await findRecord(tx, entity, id);
      if (type === "delete" && previous) {
        await deleteRecord(tx, entity, id);
      } else {
        await saveRecord(tx, entity, id, data);
      }
      const version = toSyncRecord(entity, await getRecord(tx, entity, id));
      this.history.addWrite({ deviceIndex, version, replacedRevision: previous?.revision });
    });
  }

  private async restoreStorage(storage: RestorableServer | SimulatedDevice): Promise<void> {
    // Checked first, so that the restore is not blamed for an earlier loss.
    expect(this.history.listLostWrites(await this.listAllCopies())).toEqual([]);
    await storage.restoreBackup();
    this.history.exemptDestroyedWrites(await this.listAllCopies());
  }

  private async listAllCopies(): Promise<SyncRecord[]> {
    const { records } = await pullRecords(this.server.apiClient);
    return records.concat(...(await Promise.all(this.devices.map(listDeviceRecords))));
  }
}

/** Runs `commands` on an empty account. Throws unless the devices converge and no write is lost. */
export async function runSimulation(server: RestorableServer, commands: Command[]): Promise<void> {
  await server.clearRecords();
  await server.createBackup();
  const simulation = new Simulation(server);
  await simulation.openDevices();
  try {
    for (const command of commands) {
      await simulation.runCommand(command);
    }
    await simulation.syncAllDevices();
    await simulation.verifyInvariants();
  } finally {
    await simulation.closeDevices();
  }
}
