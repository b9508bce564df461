import { useNavigation } from "@react-navigation/native";

import { JobExpensesSection } from "@/components/expenses/job-expenses-section";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { ProgressBar } from "@/components/shared/progress-bar";
import { QueryView } from "@/components/shared/query-view";
import { Section } from "@/components/shared/section";
import { SplitRow } from "@/components/shared/split-row";
import { SubtitleLine } from "@/components/shared/subtitle-line";
import { Text } from "@/components/shared/text";
import { TextAction } from "@/components/shared/text-action";
import type { Job } from "@/domain/entities";
import type { JobBudget } from "@/domain/jobs/job-budget";
import { formatMoney } from "@/domain/money";
import { useJobBudget } from "@/hooks/jobs/use-job-budget";
import { joinDetails } from "@/utils/text";

interface JobBudgetTabProps {
  job: Job;
}

export function JobBudgetTab({ job }: JobBudgetTabProps) {
  const navigation = useNavigation();
  const budgetQuery = useJobBudget(job);

  return (
    <QueryView query={budgetQuery}>
      {(budget) => (
        <>
          <BudgetCard
            budget={budget}
            onEdit={() => navigation.navigate("JobForm", { jobId: job.id })}
          />
          <Section title="Where it went">
            <ListGroup>
              <ListRow
                icon="timer"
                title="Labor"
                subtitle="Logged time, billable or not"
                value={formatMoney(budget.laborCents)}
              />
              <ListRow
                icon="inventory-2"
                title="Parts"
                subtitle="At your cost"
                value={formatMoney(budget.partsCents)}
              />
              <ListRow
                icon="receipt"
                title="Expenses"
                subtitle="Linked to this job"
                value={formatMoney(budget.expensesCents)}
              />
            </ListGroup>
          </Section>
          <JobExpensesSection jobId={job.id} />
        </>
      )}
    </QueryView>
  );
}

interface BudgetCardProps {
  budget: JobBudget;
  onEdit: () => void;
}

function formatBudgetSummary({ budgetCents, actualCents, isOverBudget }: JobBudget): string {
  if (budgetCents === 0) return "Set a budget to be warned when the job runs over.";
  return joinDetails([
    `${formatMoney(budgetCents)} budget`,
    !isOverBudget && `${formatMoney(budgetCents - actualCents)} left`,
  ]);
}

function BudgetCard({ budget, onEdit }: BudgetCardProps) {
  const { budgetCents, actualCents, isOverBudget } = budget;

  return (
    <Card gap="sm">
      <Column>
        <SplitRow
          trailing={
            <TextAction label={budgetCents > 0 ? "Change budget" : "Set budget"} onPress={onEdit} />
          }
        >
          <SubtitleLine text="Actual cost" />
        </SplitRow>
        <Text
          variant="display"
          color={isOverBudget ? "danger" : "text"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(actualCents)}
        </Text>
      </Column>
      {budgetCents > 0 && (
        <ProgressBar
          progress={actualCents / budgetCents}
          tone={isOverBudget ? "danger" : "info"}
          accessibilityLabel="Budget used"
        />
      )}
      <SubtitleLine text={formatBudgetSummary(budget)} />
    </Card>
  );
}
