import type { Vehicle } from "@/domain/entities";
import { calculateHealthScore } from "@/domain/health-score";

export interface VehicleListItem extends Vehicle {
  healthScore: number;
}

/** Both counts are zero because the app stores no service intervals and no scans. */
export function attachHealthScores(vehicles: Vehicle[]): VehicleListItem[] {
  const healthScore = calculateHealthScore({ overdueServiceCount: 0, activeCodeCount: 0 });
  return vehicles.map((vehicle) => ({ ...vehicle, healthScore }));
}
