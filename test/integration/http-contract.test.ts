import { SCHEMA_VERSION } from "@/api/api-client";

import { describeBackends } from "./describe-backends";

describeBackends((getUrl) => {
  async function fetchJson(path: string, init?: RequestInit) {
    const response = await fetch(getUrl() + path, init);
    return { status: response.status, body: await response.json() };
  }

  it("reports its health", async () => {
    expect(await fetchJson("/health")).toEqual({ status: 200, body: { status: "ok" } });
  });

  it("answers an unknown route with an error body", async () => {
    expect(await fetchJson("/unknown")).toEqual({
      status: 404,
      body: { code: "not_found", message: expect.any(String) },
    });
  });

  it("answers malformed JSON with an error body", async () => {
    const response = await fetchJson("/auth/login", {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: "{",
    });

    expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
  });

  it("refuses an older schema version", async () => {
    const response = await fetchJson("/sync/pull", {
      headers: { "X-Schema-Version": String(SCHEMA_VERSION - 1) },
    });

    expect(response).toMatchObject({ status: 426, body: { code: "upgrade_required" } });
  });
});
