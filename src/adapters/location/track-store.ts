import { Mutex } from "async-mutex";

import type { SqliteConnection, SqliteValue } from "@/adapters/sqlite/sqlite-adapter";
import type { LocationFix } from "@/domain/trip-distance";

const SCHEMA = `
  pragma journal_mode = wal;
  create table if not exists active_track (id integer primary key, track_id text not null);
  create table if not exists fixes (track_id text not null, fix text not null);
`;

/**
 * GPS tracks, in a database of their own: the background task can run while no account's database
 * is open. It holds only the tracks of unfinished trips.
 */
export class TrackStore {
  private readonly openConnection: () => Promise<SqliteConnection>;
  private readonly mutex = new Mutex();
  private connection?: SqliteConnection;

  constructor(openConnection: () => Promise<SqliteConnection>) {
    this.openConnection = openConnection;
  }

  async setActiveTrack(trackId: string): Promise<void> {
    await this.executeStatement("replace into active_track values (1, ?)", [trackId]);
  }

  async clearActiveTrack(): Promise<void> {
    await this.executeStatement("delete from active_track", []);
  }

  /** Discards `fixes` if no track is active. */
  async appendFixes(fixes: readonly LocationFix[]): Promise<void> {
    await this.executeStatement(
      "insert into fixes select track_id, value from active_track, json_each(?)",
      [JSON.stringify(fixes)],
    );
  }

  async readTrack(trackId: string): Promise<LocationFix[]> {
    const rows = await this.executeStatement("select fix from fixes where track_id = ?", [trackId]);
    return rows.map(([fix]) => JSON.parse(String(fix)));
  }

  async deleteTrack(trackId: string): Promise<void> {
    await this.executeStatement("delete from fixes where track_id = ?", [trackId]);
  }

  private executeStatement(statement: string, parameters: SqliteValue[]): Promise<unknown[][]> {
    return this.mutex.runExclusive(async () => {
      if (!this.connection) {
        const connection = await this.openConnection();
        await connection.executeScript(SCHEMA);
        this.connection = connection;
      }
      return this.connection.executeStatement(statement, parameters);
    });
  }
}
