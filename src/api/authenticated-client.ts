import type { ApiClient, ApiRequest } from "./api-client";
import { hasErrorCode, SessionExpiredError } from "./api-error";
import type { SessionTokens } from "./api-types";
import { refreshSession } from "./auth-api";

interface TokenStorage {
  getTokens(): SessionTokens;
  saveTokens(tokens: SessionTokens): Promise<void>;
}

/** Adds the session token to each request. After a 401 it refreshes the tokens and retries once. */
export function createAuthenticatedClient(client: ApiClient, storage: TokenStorage): ApiClient {
  let runningRefresh: Promise<void> | undefined;

  async function refreshTokens(): Promise<void> {
    try {
      await storage.saveTokens(await refreshSession(client, storage.getTokens().refreshToken));
    } catch (error) {
      throw hasErrorCode(error, "unauthorized") ? new SessionExpiredError() : error;
    } finally {
      runningRefresh = undefined;
    }
  }

  /** Requests that were refused with the same token share one refresh. */
  async function replaceSessionToken(refusedToken: string): Promise<string> {
    if (storage.getTokens().sessionToken === refusedToken) {
      runningRefresh ??= refreshTokens();
      await runningRefresh;
    }
    return storage.getTokens().sessionToken;
  }

  return {
    async sendRequest<Body>(request: ApiRequest) {
      const { sessionToken } = storage.getTokens();
      try {
        return await client.sendRequest<Body>({ ...request, sessionToken });
      } catch (error) {
        if (!hasErrorCode(error, "unauthorized")) {
          throw error;
        }
        const refreshedToken = await replaceSessionToken(sessionToken);
        return client.sendRequest<Body>({ ...request, sessionToken: refreshedToken });
      }
    },
  };
}

export function createMemoryTokenStorage(initialTokens: SessionTokens): TokenStorage {
  let tokens = initialTokens;
  return {
    getTokens: () => tokens,
    async saveTokens(refreshedTokens) {
      tokens = refreshedTokens;
    },
  };
}

/** An authenticated client whose refreshed tokens are kept in memory only. */
export function createTokenClient(client: ApiClient, tokens: SessionTokens): ApiClient {
  return createAuthenticatedClient(client, createMemoryTokenStorage(tokens));
}
