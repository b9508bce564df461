import { setImmediate as flushMicrotasks } from "node:timers/promises";

import BetterSqlite from "better-sqlite3";

import type { ApiClient, ApiRequest } from "@/api/api-client";
import { hasErrorCode, isConnectionError } from "@/api/api-error";
import { type Database, initializeDatabase } from "@/database/database";
import { syncRecords, UnconfirmedPushError } from "@/sync/sync-engine";
import { createSqliteConnection } from "@test/storage/node-sqlite";

import type { NetworkFault } from "./commands";

const MS_PER_DAY = 86_400_000;

interface DeviceEnvironment {
  createId(): string;
  getTimeMs(): number;
  sendRequest<Body>(request: ApiRequest, fault: NetworkFault): Promise<Body>;
}

interface DeviceClock {
  offsetDays: number;
}

interface DeviceStorage {
  sqlite: BetterSqlite.Database;
  database: Database;
}

type SyncStep = (fault: NetworkFault) => Promise<unknown>;

/** Migrating once, instead of for each device of each run, saves most of a run's time. */
let migratedFile: Buffer | undefined;

async function openStorage(
  { createId, getTimeMs }: DeviceEnvironment,
  clock: DeviceClock,
  file: Buffer | undefined,
): Promise<DeviceStorage> {
  const sqlite = new BetterSqlite(file ?? ":memory:");
  const database = await initializeDatabase(createSqliteConnection(sqlite), {
    createId,
    getNow: () => new Date(getTimeMs() + clock.offsetDays * MS_PER_DAY),
  });
  return { sqlite, database };
}

/** The errors that a network fault, or a server restore in the middle of a run, can cause. */
function isExpectedError(error: unknown): boolean {
  return (
    isConnectionError(error) ||
    hasErrorCode(error, "cursor_invalid") ||
    error instanceof UnconfirmedPushError
  );
}

/**
 * Runs the app's sync engine on real SQLite, suspended before each request and each transaction,
 * so that anything else can happen between any two of them.
 */
export class SimulatedDevice {
  readonly clock: DeviceClock;

  private readonly environment: DeviceEnvironment;
  private storage: DeviceStorage;
  private backupFile: Buffer | undefined;
  private suspendedSteps: SyncStep[] = [];
  private syncError: unknown;

  private constructor(environment: DeviceEnvironment, clock: DeviceClock, storage: DeviceStorage) {
    this.environment = environment;
    this.clock = clock;
    this.storage = storage;
  }

  static async create(environment: DeviceEnvironment): Promise<SimulatedDevice> {
    const clock = { offsetDays: 0 };
    const storage = await openStorage(environment, clock, migratedFile);
    migratedFile ??= storage.sqlite.serialize();
    return new SimulatedDevice(environment, clock, storage);
  }

  get database(): Database {
    return this.storage.database;
  }

  /** Runs one request or transaction, and starts a sync first if none is in progress. */
  async advanceSync(fault: NetworkFault, isNewestFirst = false): Promise<void> {
    if (this.suspendedSteps.length === 0) {
      this.startSync();
      await flushMicrotasks();
    }
    const runStep = isNewestFirst ? this.suspendedSteps.pop() : this.suspendedSteps.shift();
    await runStep?.(fault);
    // SQLite is synchronous here, so this takes the engine to its next step or its end.
    await flushMicrotasks();
    if (this.syncError && !isExpectedError(this.syncError)) {
      throw this.syncError;
    }
  }

  /** Runs the sync in progress, or a new one, to its end without network faults. */
  async completeSync(): Promise<void> {
    do {
      await this.advanceSync("none");
    } while (this.suspendedSteps.length > 0);
  }

  /** The engine never resumes, so not even its error handlers run. */
  killApp(): void {
    this.suspendedSteps = [];
  }

  createBackup(): void {
    this.backupFile = this.storage.sqlite.serialize();
  }

  /** Without a backup, the device starts again as a new phone. */
  async restoreBackup(): Promise<void> {
    this.killApp();
    await this.database.close();
    this.storage = await openStorage(this.environment, this.clock, this.backupFile ?? migratedFile);
  }

  private startSync(): void {
    const database: Database = {
      ...this.database,
      write: (action) => this.suspendStep(() => this.database.write(action)),
      writeBulk: (action) => this.suspendStep(() => this.database.writeBulk(action)),
    };
    const apiClient: ApiClient = {
      sendRequest: (request) =>
        this.suspendStep((fault) => this.environment.sendRequest(request, fault)),
    };
    syncRecords({ database, apiClient }).catch((error: unknown) => {
      this.syncError = error;
    });
  }

  private suspendStep<T>(runStep: (fault: NetworkFault) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.suspendedSteps.push((fault) => runStep(fault).then(resolve, reject));
    });
  }
}
