import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import { saveGeocode } from "@/database/repositories/schedule/geocodes";
import { useDatabase } from "@/hooks/database/database-provider";

/** About one meter. */
const COORDINATE_DECIMALS = 5;

type LookupFailure = "denied" | "unavailable";

interface CurrentAddressLookup {
  requestAddress: () => void;
  isPending: boolean;
  failure?: LookupFailure;
}

/** Finds where the phone is. Offline, or away from any street address, it gives the coordinates. */
export function useCurrentAddress(onFound: (address: string) => void): CurrentAddressLookup {
  const { location } = useAdapters();
  const database = useDatabase();
  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: async (): Promise<LookupFailure | undefined> => {
      if ((await location.requestPermission()) !== "granted") return "denied";
      const position = await location.getCurrentPosition();
      if (!position) return "unavailable";
      const address =
        (await location.reverseGeocode(position).catch(() => undefined)) ??
        `${position.lat.toFixed(COORDINATE_DECIMALS)}, ${position.lng.toFixed(COORDINATE_DECIMALS)}`;
      await database.write((tx) => saveGeocode(tx, address, position));
      onFound(address);
      return undefined;
    },
  });
  return { requestAddress: () => mutate(), isPending, failure: isError ? "unavailable" : data };
}
