import type { ApiClient } from "@/api/api-client";
import { searchParts } from "@/api/parts-api";
import { type FakeEbay, startFakeEbay } from "@dev/fake-ebay/fake-ebay";
import { registerApiAccount } from "@test/sync/api-account";

import { type RealServer, startRealServer } from "./real-server";

const UNAVAILABLE = { status: 502, code: "provider_unavailable" };

let fakeEbay: FakeEbay;
let server: RealServer;
let apiClient: ApiClient;

async function startServer(variables = {}) {
  server = await startRealServer({ ...fakeEbay.serverVariables, ...variables });
  ({ apiClient } = await registerApiAccount(server.url));
}

beforeAll(async () => {
  fakeEbay = await startFakeEbay();
});
afterAll(() => fakeEbay.close());

// These tests share a result cache, so each searches for keywords of its own.
describe("eBay client", () => {
  beforeAll(() => startServer());
  afterAll(() => server.close());
  beforeEach(() => {
    fakeEbay.state.validTokens.clear();
    Object.assign(fakeEbay.state, {
      tokenLifetimeSeconds: 7200,
      tokenRequestCount: 0,
      failure: undefined,
    });
  });

  it("requests one token for concurrent searches", async () => {
    await Promise.all(["ridgeway", "northbolt"].map((q) => searchParts(apiClient, { q })));

    expect(fakeEbay.state.tokenRequestCount).toBe(1);
  });

  it("replaces a token that is about to expire", async () => {
    fakeEbay.state.tokenLifetimeSeconds = 30;
    await searchParts(apiClient, { q: "kestrel" });

    await searchParts(apiClient, { q: "ironvale" });

    expect(fakeEbay.state.tokenRequestCount).toBe(2);
  });

  it("replaces a token that eBay revoked", async () => {
    await searchParts(apiClient, { q: "camry" });
    fakeEbay.state.validTokens.clear();

    const { items } = await searchParts(apiClient, { q: "camry belt" });

    expect(items).toHaveLength(4);
  });

  it("serves a repeated search from its cache, whatever its case and spacing", async () => {
    await searchParts(apiClient, { q: "oil filter" });
    const { searchRequestCount } = fakeEbay.state;

    await searchParts(apiClient, { q: " Oil  FILTER" });

    expect(fakeEbay.state.searchRequestCount).toBe(searchRequestCount);
  });

  it("moves the vehicle into the keywords when eBay rejects the fitment filter", async () => {
    const { items } = await searchParts(apiClient, {
      q: "alternator",
      year: 2019,
      make: "Honda",
      model: "CR",
    });

    expect(items.map(({ title }) => title)).toEqual(Array(4).fill(expect.stringContaining("CR-V")));
  });

  it("reports an exhausted quota as unavailable", async () => {
    fakeEbay.state.failure = "quota";

    await expect(searchParts(apiClient, { q: "transit" })).rejects.toMatchObject(UNAVAILABLE);
  });

  it("does not cache a failure", async () => {
    fakeEbay.state.failure = "quota";
    await expect(searchParts(apiClient, { q: "plugs" })).rejects.toThrow();
    fakeEbay.state.failure = undefined;

    const { items } = await searchParts(apiClient, { q: "plugs" });

    expect(items).toHaveLength(20);
  });

  it("times out before the app does", async () => {
    fakeEbay.state.failure = "timeout";

    await expect(searchParts(apiClient, { q: "wrangler" })).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe("eBay keys", () => {
  afterEach(() => server.close());

  it("reports a server without keys as not configured", async () => {
    await startServer({ EBAY_CLIENT_ID: "" });

    await expect(searchParts(apiClient, { q: "brake" })).rejects.toMatchObject({
      status: 501,
      code: "provider_not_configured",
    });
  });

  it("reports rejected keys as unavailable, not as an expired session", async () => {
    await startServer({ EBAY_CLIENT_SECRET: "incorrect" });

    await expect(searchParts(apiClient, { q: "brake" })).rejects.toMatchObject(UNAVAILABLE);
  });
});
