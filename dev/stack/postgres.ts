import { userInfo } from "node:os";

import { Client, escapeIdentifier, type QueryResultRow } from "pg";

export const DATABASE_URL = process.env.DATABASE_URL ?? "postgres://localhost/jackstand";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const url = new URL(databaseUrl);
  // Matches SQLx's default user. pg's own default, $USER, is not set in every shell.
  url.username ||= process.env.PGUSER ?? userInfo().username;

  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${reason}). Start it, or set DATABASE_URL.`,
    );
  });
  return client;
}

/** Runs `statement` in the maintenance database of the server that `databaseUrl` points to. */
export async function runMaintenanceQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: string[] = [],
): Promise<Row[]> {
  const client = await connectToDatabase(replaceDatabaseName(databaseUrl, "postgres"));
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceQuery(
    databaseUrl,
    "SELECT FROM pg_database WHERE datname = $1",
    [databaseName],
  );
  if (rows.length === 0) {
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
