import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

import { DATABASE_URL, dropDatabase, replaceDatabaseName } from "@dev/stack/postgres";

const TARGET_DIRECTORY =
  process.env.CARGO_TARGET_DIR ?? path.join(__dirname, "../../server/target");
const BINARY_PATH = path.join(TARGET_DIRECTORY, "debug/jackstand-server");

export interface RunningBackend {
  url: string;
  close(): Promise<void>;
}

function readListeningUrl(stdout: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface({ input: stdout })
      .on("line", (line) => {
        const url = /listening on (http:\S+)/.exec(line)?.[1];
        if (url) {
          resolve(url);
        }
      })
      .on("close", () => reject(new Error("jackstand-server exited before it listened")));
  });
}

/** Starts the built server on a free port and a new database, which `close` drops. */
export async function startRealServer(): Promise<RunningBackend> {
  if (!existsSync(BINARY_PATH)) {
    throw new Error(
      `${BINARY_PATH} is missing. Run: cargo build --manifest-path server/Cargo.toml`,
    );
  }
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `jackstand_test_${randomBytes(8).toString("hex")}`,
  );
  const serverProcess = spawn(BINARY_PATH, {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      BIND_ADDRESS: "127.0.0.1:0",
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomBytes(32).toString("hex"),
      RUST_LOG: "jackstand_server=info",
    },
  });
  const exit = once(serverProcess, "exit");

  return {
    url: await readListeningUrl(serverProcess.stdout),
    async close() {
      serverProcess.kill();
      await exit;
      await dropDatabase(databaseUrl);
    },
  };
}
