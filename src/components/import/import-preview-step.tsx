import { useState } from "react";

import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { ChipRow } from "@/components/shared/chip-row";
import { HeaderHeading } from "@/components/shared/header-heading";
import { LabeledProgress } from "@/components/shared/labeled-progress";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { formatDecimal } from "@/domain/decimal";
import {
  countImportedRows,
  countSkippedRows,
  formatPlannedRecords,
  type ImportPlan,
  ROW_STATUSES,
  type RowStatus,
} from "@/domain/transfer/imports";
import { usePlannedRows } from "@/hooks/import/use-import-plan";
import { formatCount, joinDetails } from "@/utils/text";

import { PlannedRowCard, ROW_STATUS_BADGES } from "./planned-row-card";

type RowFilter = RowStatus | "all";

interface ImportPreviewStepProps {
  plan: ImportPlan;
  /** From 0 to 1 while the import is being saved; otherwise undefined. */
  progress: number | undefined;
  onImport: () => void;
}

function buildFilters({ rowCounts }: ImportPlan): { value: RowFilter; label: string }[] {
  const statusFilters = ROW_STATUSES.flatMap((value) => {
    const rowCount = rowCounts[value];
    return rowCount
      ? { value, label: `${ROW_STATUS_BADGES[value].label} · ${formatDecimal(rowCount)}` }
      : [];
  });
  return [{ value: "all", label: "All" }, ...statusFilters];
}

export function ImportPreviewStep({ plan, progress, onImport }: ImportPreviewStepProps) {
  const [filter, setFilter] = useState<RowFilter>("all");
  const rowsQuery = usePlannedRows(plan, filter === "all" ? undefined : filter);
  const importedCount = countImportedRows(plan);
  const skippedCount = countSkippedRows(plan);
  const hasInvalidRows = plan.rowCounts.invalid !== undefined;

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
          options={buildFilters(plan)}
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
        query={rowsQuery}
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
