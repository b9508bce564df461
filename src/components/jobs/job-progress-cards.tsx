import { ProgressBar } from "@/components/shared/progress-bar";
import { Row } from "@/components/shared/row";
import { StatCard } from "@/components/shared/stat-card";
import type { Job } from "@/domain/entities";
import { formatWholeDollars } from "@/domain/money";
import { calculatePercentDone } from "@/domain/tasks";
import { useJobBudget } from "@/hooks/jobs/use-job-budget";
import { useJobTaskCounts } from "@/hooks/tasks/use-tasks";

interface JobProgressCardsProps {
  job: Job;
  onOpenBudget: () => void;
}

export function JobProgressCards({ job, onOpenBudget }: JobProgressCardsProps) {
  const { data: taskCounts } = useJobTaskCounts(job.id);
  const { actualCents = 0, isOverBudget = false } = useJobBudget(job).data ?? {};
  const { budgetCents } = job.data;
  const percentDone = taskCounts ? calculatePercentDone(taskCounts) : 0;
  const actualText = formatWholeDollars(actualCents);

  return (
    <Row>
      <StatCard
        label="Tasks"
        value={taskCounts?.taskCount === 0 ? "None yet" : `${percentDone}% done`}
      >
        <ProgressBar progress={percentDone / 100} tone="success" accessibilityLabel="Tasks done" />
      </StatCard>
      <StatCard
        label={budgetCents > 0 ? "Budget" : "Cost, no budget"}
        value={budgetCents > 0 ? `${actualText} of ${formatWholeDollars(budgetCents)}` : actualText}
        valueColor={isOverBudget ? "danger" : "text"}
        onPress={onOpenBudget}
      >
        <ProgressBar
          progress={budgetCents > 0 ? actualCents / budgetCents : 0}
          tone={isOverBudget ? "danger" : "info"}
          accessibilityLabel="Budget used"
        />
      </StatCard>
    </Row>
  );
}
