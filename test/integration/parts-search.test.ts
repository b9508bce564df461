import { type ApiClient, createApiClient } from "@/api/api-client";
import { searchParts } from "@/api/parts-api";
import { startFakeBackend } from "@dev/fake-backend/fake-backend";
import { MAX_PART_SEARCH_COUNT } from "@dev/fake-backend/parts";
import { type FakeEbay, startFakeEbay } from "@dev/fake-ebay/fake-ebay";
import { registerApiAccount } from "@test/sync/api-account";

import { startRealServer } from "./real-server";

const CRV = { year: 2019, make: "Honda", model: "CR-V" };
const UNAVAILABLE = { status: 502, code: "provider_unavailable" };

let fakeEbay: FakeEbay;
let backend: { url: string; close(): Promise<void> };
let apiClient: ApiClient;

async function connectTo(startingBackend: Promise<typeof backend>) {
  backend = await startingBackend;
  ({ apiClient } = await registerApiAccount(backend.url));
}

function startServer(variables = {}) {
  return startRealServer({ ...fakeEbay.serverVariables, ...variables });
}

beforeAll(async () => {
  fakeEbay = await startFakeEbay();
});
afterAll(() => fakeEbay.close());

describe.each([
  ["fake backend", () => startFakeBackend()],
  ["real server", () => startServer()],
])("%s", (_name, startBackend) => {
  beforeAll(() => connectTo(startBackend()));
  afterAll(() => backend.close());

  it("finds a listing by part number", async () => {
    const { items } = await searchParts(apiClient, { q: "R4000" });

    expect(items).toEqual([
      {
        title: expect.stringContaining("Brake Pads"),
        price: { value: "32.95", currency: "USD" },
        url: "https://listings.example/itm/R4000",
        image: expect.any(String),
      },
    ]);
  });

  it("returns no items when nothing matches", async () => {
    expect(await searchParts(apiClient, { q: "flux capacitor" })).toEqual({ items: [] });
  });

  it("pages through every match once", async () => {
    const firstPage = await searchParts(apiClient, { q: "brake" });
    const lastPage = await searchParts(apiClient, { q: "brake", page: firstPage.nextPage });

    expect(firstPage.items).toHaveLength(25);
    expect(new Set([...firstPage.items, ...lastPage.items].map(({ url }) => url)).size).toBe(40);
    expect(lastPage.nextPage).toBeUndefined();
  });

  it("limits a search to the parts that fit a vehicle", async () => {
    const { items } = await searchParts(apiClient, { q: "rotors", ...CRV });

    expect(items.map(({ title }) => title)).toEqual(Array(4).fill(expect.stringContaining("CR-V")));
  });

  it.each([
    ["a blank query", { q: "  " }],
    ["a page beyond the result limit", { q: "brake", page: 400 }],
    ["a vehicle without a model", { q: "brake", year: 2019, make: "Honda" }],
  ])("rejects %s", async (_case, params) => {
    await expect(searchParts(apiClient, params)).rejects.toMatchObject({ code: "invalid_request" });
  });

  it("requires a session", async () => {
    const request = searchParts(createApiClient({ baseUrl: backend.url }), { q: "brake" });

    await expect(request).rejects.toMatchObject({ status: 401 });
  });

  describe("after an account has reached its daily limit", () => {
    let limitedClient: ApiClient;

    beforeAll(async () => {
      ({ apiClient: limitedClient } = await registerApiAccount(backend.url));
      for (let index = 0; index < MAX_PART_SEARCH_COUNT; index += 1) {
        await searchParts(limitedClient, { q: "R4000" });
      }
    });

    it("rejects that account's search", async () => {
      const request = searchParts(limitedClient, { q: "R4000" });

      await expect(request).rejects.toMatchObject({ status: 429, code: "rate_limited" });
    });

    it("serves another account", async () => {
      const { items } = await searchParts(apiClient, { q: "R4000" });

      expect(items).toHaveLength(1);
    });
  });
});

// These tests share a result cache, so each searches for keywords of its own.
describe("eBay client", () => {
  beforeAll(() => connectTo(startServer()));
  afterAll(() => backend.close());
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
    const { items } = await searchParts(apiClient, { q: "alternator", ...CRV, model: "CR" });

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
  }, 20_000);
});

describe("eBay keys", () => {
  afterEach(() => backend.close());

  it("reports a server without keys as not configured", async () => {
    await connectTo(startServer({ EBAY_CLIENT_ID: "" }));

    await expect(searchParts(apiClient, { q: "brake" })).rejects.toMatchObject({
      status: 501,
      code: "provider_not_configured",
    });
  });

  it("reports rejected keys as unavailable, not as an expired session", async () => {
    await connectTo(startServer({ EBAY_CLIENT_SECRET: "incorrect" }));

    await expect(searchParts(apiClient, { q: "brake" })).rejects.toMatchObject(UNAVAILABLE);
  });
});
