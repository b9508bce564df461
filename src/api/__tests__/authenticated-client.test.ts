import type { ApiRequest } from "../api-client";
import { ApiError, ConnectionError, SessionExpiredError } from "../api-error";
import { createAuthenticatedClient, createMemoryTokenStorage } from "../authenticated-client";

const EXPIRED_TOKENS = { accountId: "account", sessionToken: "expired", refreshToken: "first" };
const VALID_TOKENS = { accountId: "account", sessionToken: "valid", refreshToken: "second" };
const UNAUTHORIZED_ERROR = new ApiError(401, "unauthorized", "The token is invalid");

/** A client whose session token has expired; `handleRefresh` answers `/auth/refresh`. */
function createExpiredClient(handleRefresh: () => Promise<unknown>) {
  const sendRequest = jest.fn().mockImplementation(async ({ url, sessionToken }: ApiRequest) => {
    if (url === "/auth/refresh") {
      return handleRefresh();
    }
    if (sessionToken !== VALID_TOKENS.sessionToken) {
      throw UNAUTHORIZED_ERROR;
    }
    return url;
  });
  const storage = createMemoryTokenStorage(EXPIRED_TOKENS);
  return { client: createAuthenticatedClient({ sendRequest }, storage), storage };
}

it("retries concurrent requests after one shared refresh", async () => {
  const handleRefresh = jest.fn().mockResolvedValue(VALID_TOKENS);
  const { client } = createExpiredClient(handleRefresh);

  const bodies = await Promise.all([
    client.sendRequest({ url: "/numbers" }),
    client.sendRequest({ url: "/sync/pull" }),
  ]);

  expect(bodies).toEqual(["/numbers", "/sync/pull"]);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it("stores the refreshed tokens", async () => {
  const { client, storage } = createExpiredClient(async () => VALID_TOKENS);

  await client.sendRequest({ url: "/numbers" });

  expect(storage.getTokens()).toEqual(VALID_TOKENS);
});

it("reports an expired session when the refresh gets a 401", async () => {
  const { client } = createExpiredClient(() => Promise.reject(UNAUTHORIZED_ERROR));

  await expect(client.sendRequest({ url: "/numbers" })).rejects.toBeInstanceOf(SessionExpiredError);
});

describe.each([
  ["a timeout", new ConnectionError("Timeout")],
  ["a 503", new ApiError(503, "service_unavailable", "The database is unavailable")],
])("when the refresh fails with %s", (_description, error) => {
  it("reports that error", async () => {
    const { client } = createExpiredClient(() => Promise.reject(error));

    await expect(client.sendRequest({ url: "/numbers" })).rejects.toBe(error);
  });

  it("keeps the session for the next request", async () => {
    const handleRefresh = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(VALID_TOKENS);
    const { client } = createExpiredClient(handleRefresh);
    await client.sendRequest({ url: "/numbers" }).catch(() => undefined);

    await expect(client.sendRequest({ url: "/numbers" })).resolves.toBe("/numbers");
  });
});
