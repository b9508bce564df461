import { Mutex } from "async-mutex";

import type { LocationAdapter } from "@/adapters/location/location-adapter";
import type { Database } from "@/database/database";
import { filterUncachedAddresses, saveGeocode } from "@/database/repositories/schedule/geocodes";
import type { LocalDate } from "@/domain/dates";
import type { Visit } from "@/domain/schedule/visits";

// The system geocoders throttle concurrent requests.
const geocoderMutex = new Mutex();

/** Caches coordinates for those of `visits` that lack them. The next call retries each failure. */
export function geocodeVisits(
  database: Database,
  location: Pick<LocationAdapter, "geocodeAddress">,
  visits: readonly Visit[],
  today: LocalDate,
): Promise<void> {
  const addresses = visits
    .filter(({ address, coordinates }) => address && !coordinates)
    .map(({ address }) => address);

  return geocoderMutex.runExclusive(async () => {
    for (const address of await filterUncachedAddresses(database.reader, addresses, today)) {
      const [lookup] = await Promise.allSettled([location.geocodeAddress(address)]);
      if (lookup.status === "fulfilled") {
        await database.write((tx) => saveGeocode(tx, address, lookup.value ?? null));
      }
    }
  });
}
