import { useNavigation } from "@react-navigation/native";

import { Card } from "@/components/shared/card";
import { ListGroup } from "@/components/shared/list-group";
import { QueryView } from "@/components/shared/query-view";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import { useJobExpenses } from "@/hooks/expenses/use-expenses";
import { useToday } from "@/hooks/time/use-today";

import { ExpenseRow } from "./expense-row";

interface JobExpensesSectionProps {
  jobId: string;
}

export function JobExpensesSection({ jobId }: JobExpensesSectionProps) {
  const navigation = useNavigation();
  const today = useToday();
  const expensesQuery = useJobExpenses(jobId);

  return (
    <Section
      title="Expenses"
      action={{
        label: "Add expense",
        onPress: () => navigation.navigate("ExpenseForm", { jobId }),
      }}
    >
      <QueryView query={expensesQuery}>
        {(entries) =>
          entries.length > 0 ? (
            <ListGroup>
              {entries.map((entry) => (
                <ExpenseRow key={entry.id} entry={entry} today={today} showsJob={false} />
              ))}
            </ListGroup>
          ) : (
            <Card>
              <Text variant="caption" color="muted">
                Add tolls, sublet work or disposal fees to count them in the cost of this job.
              </Text>
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
