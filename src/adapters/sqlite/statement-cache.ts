import { sumBy } from "@/utils/collections";

import type { SqliteConnection, SqliteValue } from "./sqlite-adapter";

/** More than a launch, a save and a sync use together. */
export const MAX_CACHED_STATEMENT_COUNT = 200;

/** On a phone, a statement keeps a copy of its last parameters for as long as it is cached. */
export const MAX_CACHED_PARAMETER_LENGTH = 256 * 1024;

export interface PreparedStatement {
  /** Binds `parameters` and reads every row, so that the statement holds no lock afterwards. */
  execute(parameters: SqliteValue[]): Promise<unknown[][]>;
  finalize?(): Promise<void>;
}

function sumTextLengths(parameters: SqliteValue[]): number {
  return sumBy(parameters, (value) => (typeof value === "string" ? value.length : 0));
}

/** Returns an `executeStatement` that keeps the most recently used statements prepared. */
export function cacheStatements(
  prepareStatement: (statement: string) => Promise<PreparedStatement>,
): SqliteConnection["executeStatement"] {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const cache = new Map<string, PreparedStatement>();

  async function addToCache(statement: string, prepared: PreparedStatement): Promise<void> {
    cache.set(statement, prepared);
    if (cache.size > MAX_CACHED_STATEMENT_COUNT) {
      const [[evictedStatement, evicted]] = cache;
      cache.delete(evictedStatement);
      await evicted.finalize?.();
    }
  }

  return async (statement, parameters) => {
    const prepared = cache.get(statement) ?? (await prepareStatement(statement));
    cache.delete(statement);
    // A statement that fails between two rows holds its lock until it is finalized.
    let isReusable = false;
    try {
      const rows = await prepared.execute(parameters);
      isReusable = sumTextLengths(parameters) <= MAX_CACHED_PARAMETER_LENGTH;
      return rows;
    } finally {
      await (isReusable ? addToCache(statement, prepared) : prepared.finalize?.());
    }
  };
}
