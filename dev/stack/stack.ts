import { cp, rm } from "node:fs/promises";
import { setTimeout as waitForTimeout } from "node:timers/promises";

import { concurrently } from "concurrently";

import { startFakeEbay } from "@dev/fake-ebay/fake-ebay";
import { startFakeStripe } from "@dev/fake-stripe/fake-stripe";

import { probePort } from "./loopback-server";
import { type ReceivedMail, startMailCatcher } from "./mail-catcher";
import {
  createDatabaseIfMissing,
  DATABASE_URL,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from "./postgres";

const DEVELOPMENT_JWT_SECRET = "development-secret-for-a-loopback-server";
const POLL_INTERVAL_MS = 500;

interface StackPorts {
  serverPort: number;
  previewPort: number;
}

export interface StackUrls {
  serverUrl: string;
  previewUrl: string;
}

/** The Rust server, and Metro serving the dev entry. */
export interface Stack extends StackUrls {
  fakeStripeUrl: string;
  stop(): Promise<void>;
}

export const DEV_PORTS: StackPorts = {
  serverPort: Number(process.env.SERVER_PORT ?? 3000),
  // Metro's default port, 8081, stays free for `npm run android` and `npm run ios`.
  previewPort: Number(process.env.PREVIEW_PORT ?? 8082),
};

export function getStackUrls({ serverPort, previewPort }: StackPorts): StackUrls {
  return {
    serverUrl: `http://127.0.0.1:${serverPort}`,
    previewUrl: `http://localhost:${previewPort}`,
  };
}

export async function isStackRunning({ serverUrl, previewUrl }: StackUrls): Promise<boolean> {
  try {
    const responses = await Promise.all([
      fetch(`${serverUrl}/health`),
      fetch(`${previewUrl}/status`),
    ]);
    return responses.every((response) => response.ok);
  } catch {
    return false;
  }
}

async function checkPortIsFree(port: number, variableName: string): Promise<void> {
  await probePort(port).catch(() => {
    throw new Error(`Port ${port} is not available. Stop its process, or set ${variableName}.`);
  });
}

function getMediaDirectory(databaseUrl: string): string {
  return `dev/media/${getDatabaseName(databaseUrl)}`;
}

function printMail({ recipient, subject, text }: ReceivedMail): void {
  console.log(`[mail] To: ${recipient}\n[mail] Subject: ${subject}\n\n${text}`);
}

/** Resolves once both processes answer. When either exits, the other is stopped. */
export async function startStack(databaseUrl: string, ports: StackPorts): Promise<Stack> {
  await createDatabaseIfMissing(databaseUrl);
  const urls = getStackUrls(ports);
  await checkPortIsFree(ports.serverPort, "SERVER_PORT");
  await checkPortIsFree(ports.previewPort, "PREVIEW_PORT");
  // The preview loads Skia's WebAssembly build from Metro's public directory.
  await cp("node_modules/canvaskit-wasm/bin/full", "dev/public/canvaskit", { recursive: true });
  const mailCatcher = await startMailCatcher(printMail);
  const fakeEbay = await startFakeEbay();
  const fakeStripe = await startFakeStripe();
  fakeStripe.state.webhookUrl = `${urls.serverUrl}/webhooks/stripe`;

  console.log("Compiling the server. The first build takes a few minutes.");
  const { commands, result } = concurrently(
    [
      {
        name: "server",
        command: "cargo run --manifest-path server/Cargo.toml --bin jackstand-server",
        env: {
          ...mailCatcher.serverVariables,
          ...fakeEbay.serverVariables,
          ...fakeStripe.serverVariables,
          ALLOWED_ORIGINS: `${urls.previewUrl},http://127.0.0.1:${ports.previewPort}`,
          BIND_ADDRESS: new URL(urls.serverUrl).host,
          DATABASE_URL: databaseUrl,
          JWT_SECRET: DEVELOPMENT_JWT_SECRET,
          LOG_FORMAT: "text",
          MEDIA_DIRECTORY: getMediaDirectory(databaseUrl),
          PUBLIC_URL: urls.serverUrl,
          RUST_LOG: process.env.RUST_LOG ?? "warn,jackstand_server=info",
        },
      },
      {
        name: "app",
        command: `npx expo start dev --dev-client --port ${ports.previewPort}`,
        env: { EXPO_PUBLIC_API_URL: urls.serverUrl },
      },
    ],
    { killOthersOn: ["failure", "success"], prefixColors: ["blue", "green"] },
  );

  let hasExited = false;
  const exit = Promise.allSettled([result]).then(async () => {
    hasExited = true;
    await mailCatcher.close();
    await fakeEbay.close();
    await fakeStripe.close();
  });

  while (!(await isStackRunning(urls))) {
    if (hasExited) {
      throw new Error("The server or Metro exited during start-up. Its output is above.");
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }

  return {
    ...urls,
    fakeStripeUrl: fakeStripe.url,
    stop() {
      commands.forEach((command) => command.kill());
      return exit;
    },
  };
}

/** Starts a stack on free ports and a new database, which `stop` drops. */
export async function startTemporaryStack(): Promise<Stack> {
  const databaseUrl = replaceDatabaseName(DATABASE_URL, `jackstand_temporary_${process.pid}`);
  const ports = { serverPort: await probePort(0), previewPort: await probePort(0) };
  const stack = await startStack(databaseUrl, ports).catch(async (error: unknown) => {
    await dropDatabase(databaseUrl);
    throw error;
  });
  return {
    ...stack,
    async stop() {
      await stack.stop();
      await dropDatabase(databaseUrl);
      await rm(getMediaDirectory(databaseUrl), { recursive: true });
    },
  };
}
