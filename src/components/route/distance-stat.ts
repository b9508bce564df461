import type { Stat } from "@/components/shared/stat-row";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { calculateRouteMiles, formatRouteMiles } from "@/domain/schedule/stops";

/** Undefined unless two of `stops` have different coordinates. */
export function getDistanceStat(stops: readonly Stop[]): Stat | undefined {
  const miles = calculateRouteMiles(stops);
  return miles > 0 ? { value: formatRouteMiles(miles), label: "Direct distance" } : undefined;
}
