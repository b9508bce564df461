import { type ApiClient, createApiClient } from "@/api/api-client";
import { searchParts } from "@/api/parts-api";
import { startFakeBackend } from "@dev/fake-backend/fake-backend";
import { MAX_PART_SEARCH_COUNT } from "@dev/fake-backend/parts";
import { type FakeEbay, startFakeEbay } from "@dev/fake-ebay/fake-ebay";
import { registerApiAccount } from "@test/sync/api-account";

import { type RunningBackend, startRealServer } from "./real-server";

const CRV = { year: 2019, make: "Honda", model: "CR-V" };

let fakeEbay: FakeEbay;
let backend: RunningBackend;
let apiClient: ApiClient;

beforeAll(async () => {
  fakeEbay = await startFakeEbay();
});
afterAll(() => fakeEbay.close());

describe.each([
  ["fake backend", () => startFakeBackend()],
  ["real server", () => startRealServer(fakeEbay.serverVariables)],
])("%s", (_name, startBackend) => {
  beforeAll(async () => {
    backend = await startBackend();
    ({ apiClient } = await registerApiAccount(backend.url));
  });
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
