import { isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { geocodes } from "@/database/schema/geocodes";
import type { Coordinates } from "@/domain/coordinates";
import { type LocalDate, toLocalDate } from "@/domain/dates";

type Geocode = typeof geocodes.$inferSelect;

export async function findGeocodes(
  reader: Reader,
  addresses: readonly string[],
): Promise<Map<string, Geocode>> {
  const rows = await reader.select().from(geocodes).where(isOneOf(geocodes.address, addresses));
  return new Map(rows.map((row) => [row.address, row]));
}

/** The distinct `addresses` that need a lookup. One without a match is retried once a day. */
export async function filterUncachedAddresses(
  reader: Reader,
  addresses: readonly string[],
  today: LocalDate,
): Promise<string[]> {
  const geocodesByAddress = await findGeocodes(reader, addresses);
  return [...new Set(addresses)].filter((address) => {
    const geocode = geocodesByAddress.get(address);
    return !geocode || (!geocode.coordinates && toLocalDate(geocode.geocodedAt) !== today);
  });
}

/** Null `coordinates` record that the geocoder found no match for `address`. */
export async function saveGeocode(
  tx: Transaction,
  address: string,
  coordinates: Coordinates | null,
): Promise<void> {
  const result = { coordinates, geocodedAt: tx.getNow().toISOString() };
  await tx
    .insert(geocodes)
    .values({ address, ...result })
    .onConflictDoUpdate({ target: geocodes.address, set: result });
}
