import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { type ReceivedMail, startMailCatcher } from "@dev/stack/mail-catcher";
import { DATABASE_URL, dropDatabase, replaceDatabaseName } from "@dev/stack/postgres";
import { type BuildProfile, startServerProcess } from "@test/sync/server-process";

export interface RunningBackend {
  url: string;
  /** Oldest first. */
  sentMail: ReceivedMail[];
  close(): Promise<void>;
}

export interface RealServer extends RunningBackend {
  databaseUrl: string;
  mediaDirectory: string;
  getProcessId(): number;
  /** Ends the process with SIGKILL. */
  kill(): Promise<void>;
  /** Starts a killed server again, at the same `url`. */
  restart(): Promise<void>;
}

/**
 * Starts the built server on a free port, with a new database and media directory that `close`
 * removes. A database that `variables` names in `DATABASE_URL` is kept.
 */
export async function startRealServer(
  variables: Record<string, string> = {},
  profile: BuildProfile = "debug",
): Promise<RealServer> {
  const databaseName = `jackstand_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = variables.DATABASE_URL ?? replaceDatabaseName(DATABASE_URL, databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "jackstand-media-"));
  const sentMail: ReceivedMail[] = [];
  const mailCatcher = await startMailCatcher((mail) => sentMail.push(mail));
  const allVariables = {
    ...mailCatcher.serverVariables,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    ...variables,
  };
  let serverProcess = await startServerProcess(profile, allVariables);
  const { url } = serverProcess;

  return {
    url,
    databaseUrl,
    mediaDirectory,
    sentMail,
    getProcessId: () => serverProcess.processId,
    kill: () => serverProcess.stop("SIGKILL"),
    async restart() {
      const BIND_ADDRESS = new URL(url).host;
      serverProcess = await startServerProcess(profile, { ...allVariables, BIND_ADDRESS });
    },
    async close() {
      await serverProcess.stop();
      await mailCatcher.close();
      if (!variables.DATABASE_URL) {
        await dropDatabase(databaseUrl);
      }
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
