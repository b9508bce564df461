import { useGeocodePrefetch } from "@/hooks/route/use-geocode-prefetch";

export function GeocodePrefetcher(): null {
  useGeocodePrefetch();
  return null;
}
