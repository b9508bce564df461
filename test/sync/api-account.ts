import { randomUUID } from "node:crypto";

import { type ApiClient, createApiClient } from "@/api/api-client";
import type { Credentials, SessionTokens } from "@/api/api-types";
import { createSession, registerAccount } from "@/api/auth-api";
import { createTokenClient } from "@/api/authenticated-client";

/** An account that a test reaches through the API alone, without the app. */
export interface ApiAccount {
  credentials: Credentials;
  tokens: SessionTokens;
  apiClient: ApiClient;
}

export function buildCredentials(overrides: Partial<Credentials> = {}): Credentials {
  return { email: `${randomUUID()}@example.com`, password: "torque-wrench-90", ...overrides };
}

async function connectAccount(
  baseUrl: string,
  credentials: Credentials,
  requestTokens: typeof createSession,
): Promise<ApiAccount> {
  const client = createApiClient({ baseUrl });
  const tokens = await requestTokens(client, credentials);
  const apiClient = createTokenClient(client, tokens);
  return { credentials, tokens, apiClient };
}

export function registerApiAccount(
  baseUrl: string,
  credentials: Credentials = buildCredentials(),
): Promise<ApiAccount> {
  return connectAccount(baseUrl, credentials, registerAccount);
}

/** Starts another session of an existing account. */
export function signInApiAccount(baseUrl: string, credentials: Credentials): Promise<ApiAccount> {
  return connectAccount(baseUrl, credentials, createSession);
}
