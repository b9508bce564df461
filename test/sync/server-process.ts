import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

const TARGET_DIRECTORY =
  process.env.CARGO_TARGET_DIR ?? path.join(__dirname, "../../server/target");

/** Shared by all servers of this process, so that a token outlives a restart. */
const JWT_SECRET = randomBytes(32).toString("hex");

export type BuildProfile = "debug" | "release";

interface ServerProcess {
  url: string;
  processId: number;
  /** Sends `signal`, by default SIGTERM, and resolves once the process has exited. */
  stop(signal?: NodeJS.Signals): Promise<void>;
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

/** Starts the built server on a free loopback port, unless `variables` has `BIND_ADDRESS`. */
export async function startServerProcess(
  profile: BuildProfile,
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const binaryPath = path.join(TARGET_DIRECTORY, profile, "jackstand-server");
  if (!existsSync(binaryPath)) {
    throw new Error(`${binaryPath} is missing. Run: cargo build --manifest-path server/Cargo.toml`);
  }
  const child = spawn(binaryPath, {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      // A long run registers thousands of accounts, all from loopback.
      AUTH_REQUESTS_PER_ADDRESS: "1000000",
      BIND_ADDRESS: "127.0.0.1:0",
      JWT_SECRET,
      LOG_FORMAT: "text",
      RUST_LOG: "jackstand_server=info",
      ...variables,
    },
  });
  const exit = once(child, "exit");

  return {
    url: await readListeningUrl(child.stdout),
    processId: Number(child.pid),
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
