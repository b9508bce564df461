import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

import { type ReceivedMail, startMailCatcher } from "@dev/stack/mail-catcher";
import { DATABASE_URL, dropDatabase, replaceDatabaseName } from "@dev/stack/postgres";

const TARGET_DIRECTORY =
  process.env.CARGO_TARGET_DIR ?? path.join(__dirname, "../../server/target");
const BINARY_PATH = path.join(TARGET_DIRECTORY, "debug/jackstand-server");

export interface RunningBackend {
  url: string;
  /** Oldest first. */
  sentMail: ReceivedMail[];
  close(): Promise<void>;
}

export interface RealServer extends RunningBackend {
  databaseUrl: string;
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

/** Starts the built server on a free port, with a new database and media directory that `close` removes. */
export async function startRealServer(variables: Record<string, string> = {}): Promise<RealServer> {
  if (!existsSync(BINARY_PATH)) {
    throw new Error(
      `${BINARY_PATH} is missing. Run: cargo build --manifest-path server/Cargo.toml`,
    );
  }
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `jackstand_test_${randomBytes(8).toString("hex")}`,
  );
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "jackstand-media-"));
  const sentMail: ReceivedMail[] = [];
  const mailCatcher = await startMailCatcher((mail) => sentMail.push(mail));
  const serverProcess = spawn(BINARY_PATH, {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      ...mailCatcher.serverVariables,
      // A long property test registers an account per seed, all from loopback.
      AUTH_REQUESTS_PER_ADDRESS: "1000000",
      BIND_ADDRESS: "127.0.0.1:0",
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomBytes(32).toString("hex"),
      LOG_FORMAT: "text",
      MEDIA_DIRECTORY: mediaDirectory,
      RUST_LOG: "jackstand_server=info",
      ...variables,
    },
  });
  const exit = once(serverProcess, "exit");

  return {
    url: await readListeningUrl(serverProcess.stdout),
    databaseUrl,
    sentMail,
    async close() {
      serverProcess.kill();
      await exit;
      await mailCatcher.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
