import { Router } from "express";
import { z } from "zod";

import type { PartListingPage } from "@/api/parts-api";
import { searchCatalog } from "@dev/fake-ebay/catalog";

import { authenticateRequest } from "./auth";
import { HttpError } from "./http-error";
import type { BackendState } from "./state";
import type { Switches } from "./switches";

const PAGE_SIZE = 25;
const MAX_PAGE = 399;
export const MAX_PART_SEARCH_COUNT = 250;

const searchQuerySchema = z
  .object({
    q: z.string().trim().min(1),
    page: z.coerce.number().int().min(0).max(MAX_PAGE).default(0),
    year: z.coerce.number().int().optional(),
    make: z.string().optional(),
    model: z.string().optional(),
  })
  .refine(
    ({ year, make, model }) => (year && make && model) || (!year && !make && !model),
    "year, make and model must be given together",
  );

export function createPartsRouter(state: BackendState, switches: Switches): Router {
  return Router().get("/parts/search", (request, response) => {
    const { account } = authenticateRequest(state, request);
    const { q, page, year, make, model } = searchQuerySchema.parse(request.query);
    if (!switches.hasEbayKeys) {
      throw new HttpError(501, "provider_not_configured", "The hasEbayKeys switch is off");
    }
    const searchCount = state.partSearchCounts.get(account.id) ?? 0;
    if (searchCount >= MAX_PART_SEARCH_COUNT) {
      throw new HttpError(429, "rate_limited", "rate limit exceeded");
    }
    state.partSearchCounts.set(account.id, searchCount + 1);
    const matches = searchCatalog(q, year ? `${year} ${make} ${model}` : undefined);
    const endIndex = (page + 1) * PAGE_SIZE;
    response.json({
      items: matches.slice(page * PAGE_SIZE, endIndex).map(({ title, price, url, imageUrl }) => ({
        title,
        price: { value: price, currency: "USD" },
        url,
        image: imageUrl,
      })),
      nextPage: endIndex < matches.length ? page + 1 : undefined,
    } satisfies PartListingPage);
  });
}
