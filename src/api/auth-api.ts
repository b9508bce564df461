import type { ApiClient } from "./api-client";
import type { Credentials, ResetPasswordRequest, SessionTokens } from "./api-types";

export function registerAccount(
  client: ApiClient,
  credentials: Credentials,
): Promise<SessionTokens> {
  return client.sendRequest({ method: "POST", url: "/auth/register", data: credentials });
}

export function createSession(client: ApiClient, credentials: Credentials): Promise<SessionTokens> {
  return client.sendRequest({ method: "POST", url: "/auth/login", data: credentials });
}

export function refreshSession(client: ApiClient, refreshToken: string): Promise<SessionTokens> {
  return client.sendRequest({ method: "POST", url: "/auth/refresh", data: { refreshToken } });
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.sendRequest({ method: "POST", url: "/auth/logout" });
}

/** Succeeds whether or not `email` has an account. */
export async function requestResetCode(client: ApiClient, email: string): Promise<void> {
  await client.sendRequest({
    method: "POST",
    url: "/auth/password-reset/request",
    data: { email },
  });
}

export function resetPassword(
  client: ApiClient,
  request: ResetPasswordRequest,
): Promise<SessionTokens> {
  return client.sendRequest({ method: "POST", url: "/auth/password-reset/confirm", data: request });
}
