import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useOpenSalesEntries } from "@/components/reports/use-open-sales-entries";
import { Banner } from "@/components/shared/banner";
import { EmptyState } from "@/components/shared/empty-state";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { SplitRow } from "@/components/shared/split-row";
import { SubtitleLine } from "@/components/shared/subtitle-line";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import type { TaxYear } from "@/database/repositories/reports/tax-reports";
import { getYearRange } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import {
  listSections,
  NET_PROFIT_NOTE,
  type ProfitAndLoss,
  type StatementItem,
  type StatementLine,
} from "@/domain/reports/profit-and-loss";
import { layout, spacing } from "@/theme/metrics";
import { joinDetails } from "@/utils/text";

interface ProfitAndLossStatementProps extends TaxYear {
  statement: ProfitAndLoss;
}

export function ProfitAndLossStatement({ statement, year, basis }: ProfitAndLossStatementProps) {
  const navigation = useNavigation();
  const range = getYearRange(year);
  const openEntries = useOpenSalesEntries({ basis, range });
  const sections = listSections(statement);
  const openMileage = () => navigation.navigate("Mileage", { year });

  function openSource({ label, source }: StatementItem): void {
    switch (source.kind) {
      case "sales":
        return openEntries(label, source.measure);
      case "expenses":
        return navigation.navigate("Expenses", {
          period: "year",
          date: range.startDate,
          category: source.category,
        });
      case "trips":
        return openMileage();
    }
  }

  return (
    <>
      {statement.warnings.map((warning) => (
        <Banner
          key={warning}
          tone="warning"
          message={warning}
          action={{ label: "Open mileage", onPress: openMileage }}
        />
      ))}
      {sections.map(({ title, lines, totalCents }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {lines.map((line) => (
              <LineRows key={line.lineNumber} line={line} onPressItem={openSource} />
            ))}
            {lines.length > 1 && (
              <View style={styles.total}>
                <KeyValueRow label="Total" value={formatMoney(totalCents)} emphasized />
              </View>
            )}
          </ListGroup>
        </Section>
      ))}
      {sections.length === 0 ? (
        <EmptyState
          icon="account-balance"
          title={`Nothing recorded in ${year}`}
          message="Payments, expenses and trips add up here by Schedule C line. Use the arrows for another year."
        />
      ) : (
        <Text variant="caption" color="muted">
          Line numbers are those of IRS Schedule C. {NET_PROFIT_NOTE}
        </Text>
      )}
      {statement.excludedItems.length > 0 && (
        <Section title="Left out">
          <ListGroup>
            {statement.excludedItems.map((item) => (
              <ItemRow key={item.label} item={item} onPress={openSource} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

interface LineRowsProps {
  line: StatementLine;
  onPressItem: (item: StatementItem) => void;
}

/** A line with one item is one button. Otherwise its items are buttons under it. */
function LineRows({ line, onPressItem }: LineRowsProps) {
  const { lineNumber, title, amountCents, items } = line;
  const onlyItem = items.length === 1 ? items[0] : undefined;
  return (
    <>
      <ListRow
        title={title}
        subtitle={joinDetails([
          `Line ${lineNumber}`,
          onlyItem?.label !== title && onlyItem?.label,
          onlyItem?.note,
        ])}
        value={formatMoney(amountCents)}
        onPress={onlyItem && (() => onPressItem(onlyItem))}
      />
      {!onlyItem &&
        items.map((item) => (
          <SubItemRow
            key={joinDetails([item.label, item.note])}
            item={item}
            onPress={onPressItem}
          />
        ))}
    </>
  );
}

interface ItemRowProps {
  item: StatementItem;
  onPress: (item: StatementItem) => void;
}

function ItemRow({ item, onPress }: ItemRowProps) {
  return (
    <ListRow
      title={item.label}
      subtitle={item.note}
      value={formatMoney(item.amountCents)}
      onPress={() => onPress(item)}
    />
  );
}

function SubItemRow({ item, onPress }: ItemRowProps) {
  return (
    <Touchable feedback="highlight" onPress={() => onPress(item)} style={styles.subItem}>
      <SplitRow
        trailing={
          <Text color="muted" tabular>
            {formatMoney(item.amountCents)}
          </Text>
        }
      >
        <Text>{item.label}</Text>
        <SubtitleLine text={item.note} />
      </SplitRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  total: { padding: layout.cardPadding },
  subItem: {
    minHeight: layout.touchTarget,
    paddingBottom: spacing.md,
    paddingLeft: spacing.xxl,
    paddingRight: layout.cardPadding,
  },
});
