export const MAX_HEALTH_SCORE = 100;

export const OVERDUE_SERVICE_PENALTY = 10;
export const ACTIVE_CODE_PENALTY = 15;

interface HealthCounts {
  overdueServiceCount: number;
  activeCodeCount: number;
}

export function calculateHealthScore({
  overdueServiceCount,
  activeCodeCount,
}: HealthCounts): number {
  const penalty =
    overdueServiceCount * OVERDUE_SERVICE_PENALTY + activeCodeCount * ACTIVE_CODE_PENALTY;
  return Math.max(0, MAX_HEALTH_SCORE - penalty);
}
