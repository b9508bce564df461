import type { components } from "@/api/schema";
import type { PartData, VehicleData } from "@/domain/entities";
import { formatMoney, parseMoney } from "@/domain/money";
import { formatVehicleName } from "@/domain/vehicles/vehicles";

export type PartListing = components["schemas"]["PartListing"];

/** The vehicle that listings must fit. */
export type Fitment = Pick<VehicleData, "year" | "make" | "model">;

/** Undefined unless the listing has a price in US dollars. */
function getListingCents({ price }: PartListing): number | undefined {
  return price?.currency === "USD" ? (parseMoney(price.value) ?? undefined) : undefined;
}

/** "$32.95", "41.00 CAD" or "See listing" */
export function formatListingPrice(listing: PartListing): string {
  const cents = getListingCents(listing);
  if (cents !== undefined) return formatMoney(cents);
  return listing.price ? `${listing.price.value} ${listing.price.currency}` : "See listing";
}

/** The listing's price becomes the part's cost. */
export function createPartDraft(listing: PartListing): Partial<PartData> {
  return { name: listing.title, unitCostCents: getListingCents(listing), listingUrl: listing.url };
}

/** The same search on eBay's website, which needs no API keys. */
export function buildEbaySearchUrl(search: string, fitment?: Fitment): string {
  const keywords = fitment ? `${formatVehicleName(fitment)} ${search}` : search;
  return `https://www.ebay.com/sch/i.html?_nkw=${encodeURIComponent(keywords)}`;
}
