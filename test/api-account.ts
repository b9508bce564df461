import { randomUUID } from "node:crypto";

import { type ApiClient, createApiClient } from "@/api/api-client";
import type { Credentials, SessionTokens } from "@/api/api-types";
import { registerAccount } from "@/api/auth-api";
import { createAuthenticatedClient, createMemoryTokenStorage } from "@/api/authenticated-client";

/** An account that a test reaches through the API alone, without the app. */
export interface ApiAccount {
  credentials: Credentials;
  tokens: SessionTokens;
  apiClient: ApiClient;
}

export function buildCredentials(overrides: Partial<Credentials> = {}): Credentials {
  return { email: `${randomUUID()}@example.com`, password: "torque-wrench-90", ...overrides };
}

export async function registerApiAccount(baseUrl: string): Promise<ApiAccount> {
  const client = createApiClient({ baseUrl });
  const credentials = buildCredentials();
  const tokens = await registerAccount(client, credentials);
  const apiClient = createAuthenticatedClient(client, createMemoryTokenStorage(tokens));
  return { credentials, tokens, apiClient };
}
