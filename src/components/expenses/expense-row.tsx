import { useNavigation } from "@react-navigation/native";

import { Icon } from "@/components/shared/icon";
import { ListRow } from "@/components/shared/list-row";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import type { ExpenseListItem } from "@/database/repositories/expenses/expenses";
import { formatShortDate } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import { EXPENSE_CATEGORY_RULES } from "@/domain/expenses/expense-categories";
import { formatMoney } from "@/domain/money";
import { joinDetails } from "@/utils/text";

import { CATEGORY_ICONS } from "./category-icons";

interface ExpenseRowProps {
  entry: ExpenseListItem;
  today: LocalDate;
  showsJob?: boolean;
}

function getTypeLabel({ source, category, amountCents }: ExpenseListItem): string {
  switch (source) {
    case "expense":
      return EXPENSE_CATEGORY_RULES[category].label;
    case "purchase":
      return amountCents < 0 ? "Return" : "Stock";
    case "jobPart":
      return "Job part";
  }
}

/** Opens the record that the entry comes from. */
export function ExpenseRow({ entry, today, showsJob = true }: ExpenseRowProps) {
  const navigation = useNavigation();
  const { id, source, description, vendor, partId, jobId, jobTitle } = entry;
  const typeLabel = getTypeLabel(entry);

  function openSource() {
    if (source === "expense") navigation.navigate("ExpenseForm", { expenseId: id });
    else if (partId) navigation.navigate("PartDetail", { partId });
    else if (jobId) navigation.navigate("JobDetail", { jobId, tab: "parts" });
  }

  return (
    <ListRow
      icon={CATEGORY_ICONS[entry.category]}
      iconTone={source === "expense" ? "info" : "neutral"}
      title={description ?? typeLabel}
      subtitle={joinDetails([description && typeLabel, (showsJob && jobTitle) || vendor])}
      value={formatMoney(entry.amountCents)}
      trailing={
        <Row gap="xs">
          {entry.receiptRemoteId !== undefined && (
            <Row accessible accessibilityLabel="Receipt attached">
              <Icon name="attach-file" size={14} color="muted" />
            </Row>
          )}
          <Text variant="caption" color="muted">
            {formatShortDate(entry.date, today)}
          </Text>
        </Row>
      }
      unsynced={entry.syncState !== "synced"}
      onPress={openSource}
    />
  );
}
