import { once } from "node:events";

import { WebSocket } from "ws";

import { revokeSession } from "@/api/auth-api";
import { pushRecords } from "@/api/sync-api";
import { buildSyncRecord } from "@test/builders/sync-records";
import { type ApiAccount, registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";

describeBackends((getUrl) => {
  let account: ApiAccount;
  let socket: WebSocket;
  let messages: string[];
  let closeCode: Promise<number>;

  beforeEach(async () => {
    account = await registerApiAccount(getUrl());
    messages = [];
    socket = new WebSocket(`${getUrl()}/sync/events`);
    socket.on("message", (message) => messages.push(String(message)));
    closeCode = once(socket, "close").then(([code]) => code);
    await once(socket, "open");
  });
  afterEach(() => socket.terminate());

  async function authenticateSocket() {
    socket.send(account.tokens.sessionToken);
    await once(socket, "message");
  }

  it("sends pull at once and after a write", async () => {
    await authenticateSocket();

    await Promise.all([
      once(socket, "message"),
      pushRecords(account.apiClient, [buildSyncRecord()]),
    ]);

    expect(messages).toEqual(["pull", "pull"]);
  });

  it("closes with 4401 for an invalid token", async () => {
    socket.send("invalid-token");

    expect(await closeCode).toBe(4401);
  });

  it("closes with 4401 when the session is revoked", async () => {
    await authenticateSocket();

    await revokeSession(account.apiClient);

    expect(await closeCode).toBe(4401);
  });

  it("does not announce another account's write", async () => {
    const otherAccount = await registerApiAccount(getUrl());
    await authenticateSocket();

    await pushRecords(otherAccount.apiClient, [buildSyncRecord()]);

    // Events arrive in commit order, so a leaked one would precede the close.
    await revokeSession(account.apiClient);
    await closeCode;
    expect(messages).toEqual(["pull"]);
  });
});
