import { randomUUID } from "node:crypto";

import express, { type RequestHandler, type Response } from "express";
import { z } from "zod";

import { listenOnLoopback } from "@dev/stack/loopback-server";

import { type CatalogItem, isKnownVehicle, searchCatalog } from "./catalog";

const CLIENT_ID = "fake-client-id";
const CLIENT_SECRET = "fake-client-secret";
const SEARCH_PATH = "/buy/browse/v1/item_summary/search";
const COMPATIBILITY_FILTER_PATTERN = /^Year:(\d+);Make:([^;]+);Model:([^;]+)$/;

const ERROR_IDS = {
  invalidToken: 1001,
  quotaExceeded: 2001,
  invalidParameter: 12001,
  invalidFitment: 12503,
  categoryWithoutFitment: 12506,
};

const tokenRequestSchema = z.object({
  grant_type: z.literal("client_credentials"),
  scope: z.literal("https://api.ebay.com/oauth/api_scope"),
});

const searchQuerySchema = z
  .object({
    q: z.string().min(1),
    limit: z.coerce.number().int().min(1).max(200).default(50),
    offset: z.coerce.number().int().nonnegative().default(0),
    category_ids: z.string().optional(),
    compatibility_filter: z.string().optional(),
  })
  .refine(({ limit, offset }) => offset % limit === 0);

/** A change takes effect with the next request. */
export interface FakeEbayState {
  validTokens: Set<string>;
  tokenLifetimeSeconds: number;
  tokenRequestCount: number;
  searchRequestCount: number;
  /** Makes each search fail with a 429, or go unanswered. */
  failure?: "quota" | "timeout";
}

export interface FakeEbay {
  state: FakeEbayState;
  /** The environment variables that point the server at this instance. */
  serverVariables: Record<string, string>;
  close(): Promise<void>;
}

function sendError(response: Response, status: number, errorId: number): void {
  response.status(status).json({ errors: [{ errorId }] });
}

function toItemSummary({ title, price, url, imageUrl }: CatalogItem): object {
  return {
    title,
    itemWebUrl: url,
    price: { value: price, currency: "USD" },
    image: imageUrl && { imageUrl },
  };
}

function createTokenHandler(state: FakeEbayState): RequestHandler {
  return (request, response) => {
    state.tokenRequestCount += 1;
    if (request.get("Authorization") !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`) {
      return response.status(401).json({ error: "invalid_client" });
    }
    if (!tokenRequestSchema.safeParse(request.body).success) {
      return response.status(400).json({ error: "invalid_request" });
    }
    const token = randomUUID();
    state.validTokens.add(token);
    return response.json({ access_token: token, expires_in: state.tokenLifetimeSeconds });
  };
}

function createAccessCheck(state: FakeEbayState): RequestHandler {
  return (request, response, next) => {
    state.searchRequestCount += 1;
    const token = request.get("Authorization")?.replace("Bearer ", "") ?? "";
    if (!state.validTokens.has(token)) return sendError(response, 401, ERROR_IDS.invalidToken);
    if (state.failure === "quota") return sendError(response, 429, ERROR_IDS.quotaExceeded);
    if (state.failure !== "timeout") next();
  };
}

const searchItems: RequestHandler = (request, response) => {
  const query = searchQuerySchema.safeParse(request.query).data;
  if (!query || request.get("X-EBAY-C-MARKETPLACE-ID") !== "EBAY_US") {
    return sendError(response, 400, ERROR_IDS.invalidParameter);
  }
  const vehicleName = query.compatibility_filter?.replace(COMPATIBILITY_FILTER_PATTERN, "$1 $2 $3");
  if (vehicleName && !query.category_ids) {
    return sendError(response, 400, ERROR_IDS.categoryWithoutFitment);
  }
  if (vehicleName && !isKnownVehicle(vehicleName)) {
    return sendError(response, 400, ERROR_IDS.invalidFitment);
  }

  const matches = searchCatalog(query.q, vehicleName);
  const nextOffset = query.offset + query.limit;
  const items = matches.slice(query.offset, nextOffset);
  return response.json({
    total: matches.length,
    // eBay omits the list when it is empty.
    itemSummaries: items.length > 0 ? items.map(toItemSummary) : undefined,
    next: nextOffset < matches.length ? `${SEARCH_PATH}?offset=${nextOffset}` : undefined,
  });
};

/** Serves eBay's token and search routes from an invented catalog, on a free loopback port. */
export async function startFakeEbay(): Promise<FakeEbay> {
  const state: FakeEbayState = {
    validTokens: new Set(),
    tokenLifetimeSeconds: 7200,
    tokenRequestCount: 0,
    searchRequestCount: 0,
  };
  const app = express()
    .post("/identity/v1/oauth2/token", express.urlencoded(), createTokenHandler(state))
    .get(SEARCH_PATH, createAccessCheck(state), searchItems);
  const { url, close } = await listenOnLoopback(app);

  return {
    state,
    serverVariables: {
      EBAY_API_URL: url,
      EBAY_CLIENT_ID: CLIENT_ID,
      EBAY_CLIENT_SECRET: CLIENT_SECRET,
    },
    close,
  };
}
