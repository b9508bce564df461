import { Banner } from "@/components/shared/banner";
import type { Job } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { useJobBudget } from "@/hooks/jobs/use-job-budget";

interface OverBudgetBannerProps {
  job: Job;
  onPress?: () => void;
}

export function OverBudgetBanner({ job, onPress }: OverBudgetBannerProps) {
  const { data: budget } = useJobBudget(job);
  if (!budget?.isOverBudget) return null;

  const excess = formatMoney(budget.actualCents - budget.budgetCents);
  return <Banner tone="danger" message={`Over budget by ${excess}`} onPress={onPress} />;
}
