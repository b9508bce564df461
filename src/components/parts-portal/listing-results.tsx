import { hasErrorCode } from "@/api/api-error";
import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { PagedList } from "@/components/shared/paged-list";
import { Section } from "@/components/shared/section";
import { buildEbaySearchUrl, type Fitment } from "@/domain/inventory/part-listings";
import { useIsOnline } from "@/hooks/device/use-is-online";
import { useOpenWebPage } from "@/hooks/device/use-open-web-page";
import { usePartListings } from "@/hooks/parts-portal/use-part-listings";

import { ListingCard } from "./listing-card";

interface ListingResultsProps {
  search: string;
  fitment?: Fitment;
}

export function ListingResults({ search, fitment }: ListingResultsProps) {
  const isOnline = useIsOnline();
  const openWebPage = useOpenWebPage();
  const { data, error, isError, isFetching, refetch, ...paging } = usePartListings(search, fitment);
  const isUnavailable = data === undefined && (!isOnline || (isError && !isFetching));

  function openSearchOnEbay() {
    void openWebPage(buildEbaySearchUrl(search, fitment));
  }

  function renderEmptyState() {
    const ebayButton = (
      <Button
        label="Open this search on eBay"
        icon="open-in-new"
        variant="tinted"
        onPress={openSearchOnEbay}
      />
    );
    const isOverLimit = hasErrorCode(error, "rate_limited");
    if (isOverLimit || hasErrorCode(error, "provider_not_configured")) {
      const reason = isOverLimit
        ? "You've reached today's limit on searches here"
        : "Listings can't be shown here yet";
      return (
        <EmptyState
          icon="travel-explore"
          title="Search on eBay"
          message={`${reason}, but the same search works in your browser.`}
        >
          {ebayButton}
        </EmptyState>
      );
    }
    if (isUnavailable) {
      return (
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title="Needs connection"
          message={
            isOnline
              ? "eBay didn't answer. Check your signal and try again."
              : "Your search runs when you're back online."
          }
        >
          {isOnline && (
            <>
              <Button label="Try again" icon="refresh" onPress={() => void refetch()} />
              {ebayButton}
            </>
          )}
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="search-off"
        title="No listings match"
        message={
          fitment
            ? "Try fewer words, or search for any vehicle."
            : "Try fewer words, or a part number."
        }
      >
        {ebayButton}
      </EmptyState>
    );
  }

  return (
    <PagedList
      // An empty list makes PagedList show `empty` in place of its generic error state.
      query={{ ...paging, isError, refetch, data: isUnavailable ? [] : data }}
      keyExtractor={(listing) => listing.url}
      header={
        Boolean(data?.length) && (
          <Section
            title="Prices before shipping"
            action={{ label: "Open on eBay", onPress: openSearchOnEbay }}
          />
        )
      }
      renderItem={(listing) => <ListingCard listing={listing} />}
      empty={renderEmptyState()}
    />
  );
}
