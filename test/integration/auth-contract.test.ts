import { type ApiClient, createApiClient } from "@/api/api-client";
import { createSession, refreshSession, registerAccount, revokeSession } from "@/api/auth-api";
import { pullRecords } from "@/api/sync-api";
import { buildCredentials, registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";

const UNAUTHORIZED = { status: 401, code: "unauthorized" };

describeBackends((getUrl) => {
  let client: ApiClient;
  beforeEach(() => {
    client = createApiClient({ baseUrl: getUrl() });
  });

  it("signs in to a registered account, whatever the e-mail's case", async () => {
    const { credentials, tokens } = await registerApiAccount(getUrl());

    const session = await createSession(client, {
      ...credentials,
      email: credentials.email.toUpperCase(),
    });

    expect(session.accountId).toBe(tokens.accountId);
  });

  it.each([
    ["invalid_email", { email: "not an address" }],
    ["invalid_password", { password: "short" }],
  ])("refuses a registration with %s", async (code, overrides) => {
    await expect(registerAccount(client, buildCredentials(overrides))).rejects.toMatchObject({
      status: 400,
      code,
    });
  });

  it("refuses a second account for one e-mail", async () => {
    const { credentials } = await registerApiAccount(getUrl());

    await expect(registerAccount(client, credentials)).rejects.toMatchObject({
      status: 409,
      code: "email_taken",
    });
  });

  it.each([
    ["a wrong password", { password: "wrong-password" }],
    ["an unknown e-mail", { email: "unknown@example.com" }],
  ])("refuses a sign-in with %s", async (_name, overrides) => {
    const { credentials } = await registerApiAccount(getUrl());

    await expect(createSession(client, { ...credentials, ...overrides })).rejects.toMatchObject({
      status: 401,
      code: "invalid_credentials",
    });
  });

  it("refuses a request without a session token", async () => {
    await expect(pullRecords(client)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it("accepts a refresh token again while its successor is unused", async () => {
    const { tokens } = await registerApiAccount(getUrl());
    await refreshSession(client, tokens.refreshToken);

    const retried = await refreshSession(client, tokens.refreshToken);

    await expect(refreshSession(client, retried.refreshToken)).resolves.toMatchObject({
      accountId: tokens.accountId,
    });
  });

  it("revokes the session when a refresh token is reused after its successor", async () => {
    const { tokens: first } = await registerApiAccount(getUrl());
    const second = await refreshSession(client, first.refreshToken);
    const third = await refreshSession(client, second.refreshToken);

    await expect(refreshSession(client, first.refreshToken)).rejects.toMatchObject(UNAUTHORIZED);

    await expect(refreshSession(client, third.refreshToken)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it("refuses the refresh token after sign-out", async () => {
    const { tokens, apiClient } = await registerApiAccount(getUrl());

    await revokeSession(apiClient);

    await expect(refreshSession(client, tokens.refreshToken)).rejects.toMatchObject(UNAUTHORIZED);
  });
});
