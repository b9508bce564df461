import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { type PartListingPage, searchParts } from "@/api/parts-api";
import type { Fitment, PartListing } from "@/domain/inventory/part-listings";
import { useIsOnline } from "@/hooks/device/use-is-online";
import { useApiClient } from "@/session/session-provider";

const STALE_TIME_MS = 15 * 60_000;

/** Results shift between requests, so a listing can be on two pages. */
function flattenUniqueListings({ pages }: InfiniteData<PartListingPage>): PartListing[] {
  const listings = pages.flatMap((page) => page.items);
  return [...new Map(listings.map((listing) => [listing.url, listing])).values()];
}

/** Searches eBay through the server. While offline it waits, and runs on reconnecting. */
export function usePartListings(
  search: string,
  fitment?: Fitment,
): UseInfiniteQueryResult<PartListing[]> {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const params = { q: search, year: fitment?.year, make: fitment?.make, model: fitment?.model };
  return useInfiniteQuery({
    queryKey: ["partListings", params],
    queryFn: ({ pageParam }) => searchParts(apiClient, { ...params, page: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    select: flattenUniqueListings,
    staleTime: STALE_TIME_MS,
    enabled: isOnline,
  });
}
