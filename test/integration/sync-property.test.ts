import { eq } from "drizzle-orm";
import fc from "fast-check";

import * as recordStorage from "@/database/record-storage";
import * as syncQueue from "@/database/repositories/sync/sync-queue";
import { syncedTables } from "@/database/schema/synced-tables";
import * as recordVersions from "@/domain/sync/record-versions";
import { PageStream } from "@/sync/page-stream";
import * as push from "@/sync/push";

import { commandSequence } from "./simulation/commands";
import {
  type RestorableServer,
  startRestorableFakeBackend,
  startRestorableRealServer,
} from "./simulation/restorable-servers";
import { runSimulation } from "./simulation/simulation";

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 25);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

function createSyncProperty(server: RestorableServer) {
  return fc.asyncProperty(commandSequence, (commands) => runSimulation(server, commands));
}

beforeEach(() => {
  // A transaction must not wait for a suspended request. One page per transaction covers every
  // outcome of several, and lets other steps run in between.
  jest.spyOn(PageStream.prototype, "readPageWithin").mockResolvedValue(undefined);
});
afterEach(() => jest.restoreAllMocks());

describe.each([
  ["fake backend", startRestorableFakeBackend],
  ["real server", startRestorableRealServer],
])("%s", (_name, startServer) => {
  let server: RestorableServer;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.close());

  it.each(SEEDS)("converges and loses no write with seed %i", (seed) =>
    // fast-check would otherwise bias a first run towards a short sequence.
    fc.assert(createSyncProperty(server), { seed, numRuns: 1, unbiased: true }),
  );
});

describe("the property fails", () => {
  const { storeVersions } = recordStorage;
  const { pushBatch } = push;

  let server: RestorableServer;
  beforeAll(async () => {
    server = await startRestorableFakeBackend();
  });
  afterAll(() => server.close());

  async function expectViolatedInvariant() {
    const { errorInstance } = await fc.check(createSyncProperty(server), {
      seed: 1,
      numRuns: 300,
      unbiased: true,
      endOnFailure: true,
    });
    // Only a failed expect() has a matcherResult; a crash does not count.
    expect(errorInstance).toHaveProperty("matcherResult");
  }

  it("if an edit takes its time from the clock alone", async () => {
    jest.spyOn(recordStorage, "storeVersions").mockImplementation((tx, entity, versions, state) => {
      const isEdit = state === "pending" && entity !== "syncConflict";
      const changes = isEdit ? { updatedAt: tx.getNow().toISOString() } : {};
      const changedVersions = versions.map((version) => ({ ...version, ...changes }));
      return storeVersions(tx, entity, changedVersions, state);
    });

    await expectViolatedInvariant();
  });

  it("if the newer version wins without a conflict record", async () => {
    jest.spyOn(recordVersions, "isConflicting").mockReturnValue(false);

    await expectViolatedInvariant();
  });

  it("if only the server creates conflict records", async () => {
    jest.spyOn(recordStorage, "storeVersions").mockImplementation((tx, entity, versions, state) => {
      const isLocalConflict = state === "pending" && entity === "syncConflict";
      return storeVersions(tx, entity, isLocalConflict ? [] : versions, state);
    });

    await expectViolatedInvariant();
  });

  it("if a push response marks its rows synced", async () => {
    jest.spyOn(push, "pushBatch").mockImplementation(async (context, batch) => {
      await pushBatch(context, batch);
      await context.database.write(async (tx) => {
        for (const { entity, id } of batch) {
          const table = syncedTables[entity];
          await tx.update(table).set({ syncState: "synced" }).where(eq(table.id, id));
        }
      });
    });

    await expectViolatedInvariant();
  });

  it("if a pull overwrites unsynced rows", async () => {
    jest.spyOn(syncQueue, "findUnsyncedRecords").mockResolvedValue([]);

    await expectViolatedInvariant();
  });

  it("if devices do not refill a restored server", async () => {
    jest.spyOn(syncQueue, "requeueAllRecords").mockResolvedValue();

    await expectViolatedInvariant();
  });
});
