import { type FakeBackend, startFakeBackend } from "@dev/fake-backend/fake-backend";

import { createApiClient } from "../api-client";
import { ConnectionError } from "../api-error";

let backend: FakeBackend;
beforeEach(async () => {
  backend = await startFakeBackend();
});
afterEach(() => backend.close());

it("reports an error response with its status and code", async () => {
  backend.switches.isUnavailable = true;
  const client = createApiClient({ baseUrl: backend.url });

  await expect(client.sendRequest({ url: "/health" })).rejects.toMatchObject({
    name: "ApiError",
    status: 503,
    code: "service_unavailable",
  });
});

it("reads the error code of a request for text", async () => {
  backend.switches.isUnavailable = true;
  const client = createApiClient({ baseUrl: backend.url });

  const response = client.sendRequest({ url: "/health", responseType: "text" });

  await expect(response).rejects.toMatchObject({ code: "service_unavailable" });
});

it("reports a timeout as a connection error", async () => {
  backend.switches.delayMs = 60_000;
  const client = createApiClient({ baseUrl: backend.url });

  await expect(client.sendRequest({ url: "/health", timeout: 20 })).rejects.toBeInstanceOf(
    ConnectionError,
  );
});

it("ends a running request when its signal aborts", async () => {
  backend.switches.delayMs = 60_000;
  const abortController = new AbortController();
  const client = createApiClient({ baseUrl: backend.url, signal: abortController.signal });
  const response = client.sendRequest({ url: "/health" });

  abortController.abort();

  await expect(response).rejects.toEqual(new ConnectionError("canceled"));
});
