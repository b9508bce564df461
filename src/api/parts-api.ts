import type { ApiClient } from "./api-client";
import type { components, operations } from "./schema";

export type PartListingPage = components["schemas"]["PartListingPage"];
type PartSearchParams = operations["search_parts"]["parameters"]["query"];

export function searchParts(client: ApiClient, params: PartSearchParams): Promise<PartListingPage> {
  return client.sendRequest({ method: "GET", url: "/parts/search", params });
}
