import { useMemo, useState } from "react";

import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { ChipRow } from "@/components/shared/chip-row";
import { HeaderHeading } from "@/components/shared/header-heading";
import { LabeledProgress } from "@/components/shared/labeled-progress";
import { PagedList, toLoadedQuery } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { formatDecimal } from "@/domain/decimal";
import {
  countImportedRows,
  formatPlannedRecords,
  type ImportPlan,
  type PlannedRow,
  type RowStatus,
} from "@/domain/transfer/imports";
import { groupBy } from "@/utils/collections";
import { formatCount, joinDetails } from "@/utils/text";

import { PlannedRowCard, ROW_STATUS_BADGES } from "./planned-row-card";

type RowFilter = RowStatus | "all";

/** The rows that need attention come first. */
const STATUS_ORDER: RowStatus[] = ["invalid", "warning", "duplicate", "ready"];

interface ImportPreviewStepProps {
  plan: ImportPlan;
  /** From 0 to 1 while the import is being saved; otherwise undefined. */
  progress: number | undefined;
  onImport: () => void;
}

function buildFilters(plan: ImportPlan): { value: RowFilter; label: string; rows: PlannedRow[] }[] {
  const rowsByStatus = groupBy(plan.rows, ({ status }) => status);
  const statusFilters = STATUS_ORDER.flatMap((value) => {
    const rows = rowsByStatus.get(value);
    return rows
      ? { value, label: `${ROW_STATUS_BADGES[value].label} · ${formatDecimal(rows.length)}`, rows }
      : [];
  });
  return [
    { value: "all", label: "All", rows: statusFilters.flatMap(({ rows }) => rows) },
    ...statusFilters,
  ];
}

export function ImportPreviewStep({ plan, progress, onImport }: ImportPreviewStepProps) {
  const [filter, setFilter] = useState<RowFilter>("all");
  const filters = useMemo(() => buildFilters(plan), [plan]);
  const importedCount = useMemo(() => countImportedRows(plan), [plan]);
  const skippedCount = plan.rows.length - importedCount;
  const hasInvalidRows = filters.some(({ value }) => value === "invalid");

  return (
    <Screen
      title="Preview"
      scrollable={false}
      scrollKey={filter}
      headerContent={
        <HeaderHeading
          title={formatPlannedRecords(plan) || "Nothing new to add"}
          subtitle={joinDetails([
            skippedCount > 0 && `${formatCount(skippedCount, "row")} left out`,
            plan.fileName,
          ])}
        />
      }
      headerTabs={
        <ChipRow
          accessibilityLabel="Filter rows"
          options={filters}
          value={filter}
          onChange={setFilter}
        />
      }
      footer={
        importedCount > 0 && (
          <>
            {progress !== undefined && <LabeledProgress label="Importing" progress={progress} />}
            <Button
              label={`Import ${formatCount(importedCount, "row")}`}
              icon="check"
              variant="success"
              loading={progress !== undefined}
              onPress={onImport}
            />
          </>
        )
      }
    >
      <PagedList
        query={toLoadedQuery(filters.find(({ value }) => value === filter)?.rows)}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        header={
          hasInvalidRows && (
            <Banner
              tone="info"
              message="You can fix rows in the file and import it again. Nothing is added twice."
            />
          )
        }
        renderItem={(row) => <PlannedRowCard row={row} />}
        empty={null}
      />
    </Screen>
  );
}
