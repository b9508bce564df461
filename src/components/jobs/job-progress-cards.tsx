import { ProgressBar } from "@/components/shared/progress-bar";
import { Row } from "@/components/shared/row";
import { StatCard } from "@/components/shared/stat-card";
import type { Job } from "@/domain/entities";
import type { JobBudget } from "@/domain/jobs/job-budget";
import { calculatePercentDone, type TaskCounts } from "@/domain/jobs/tasks";
import { formatWholeDollars } from "@/domain/money";
import { useJobBudget } from "@/hooks/jobs/use-job-budget";
import { useJobTaskCounts } from "@/hooks/tasks/use-tasks";
import { formatFigure } from "@/utils/text";

interface JobProgressCardsProps {
  job: Job;
  onOpenBudget: () => void;
}

function formatTaskProgress(taskCounts: TaskCounts): string {
  return taskCounts.taskCount === 0 ? "None yet" : `${calculatePercentDone(taskCounts)}% done`;
}

function formatBudgetUse({ actualCents, budgetCents }: JobBudget): string {
  const actualText = formatWholeDollars(actualCents);
  return budgetCents > 0 ? `${actualText} of ${formatWholeDollars(budgetCents)}` : actualText;
}

export function JobProgressCards({ job, onOpenBudget }: JobProgressCardsProps) {
  const { data: taskCounts } = useJobTaskCounts(job.id);
  const { data: budget } = useJobBudget(job);
  const { actualCents = 0, isOverBudget = false } = budget ?? {};
  const { budgetCents } = job.data;
  const percentDone = taskCounts ? calculatePercentDone(taskCounts) : 0;

  return (
    <Row wrap>
      <StatCard label="Tasks" value={formatFigure(taskCounts, formatTaskProgress)}>
        <ProgressBar progress={percentDone / 100} tone="success" accessibilityLabel="Tasks done" />
      </StatCard>
      <StatCard
        label={budgetCents > 0 ? "Budget" : "Cost, no budget"}
        value={formatFigure(budget, formatBudgetUse)}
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
