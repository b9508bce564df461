import { useState } from "react";

import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { HeaderHeading } from "@/components/shared/header-heading";
import { LabeledProgress } from "@/components/shared/labeled-progress";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { SegmentedControl } from "@/components/shared/segmented-control";
import { Text } from "@/components/shared/text";
import type { ImportKind } from "@/domain/entities";
import type { ImportPlan } from "@/domain/transfer/imports";
import { usePlanImport } from "@/hooks/import/use-import-plan";
import { assignField, hasNameColumn, suggestMapping } from "@/import/column-mapping";
import type { ImportRequest } from "@/import/import-plan";
import type { FilledColumn } from "@/import/spreadsheet";
import { formatCount, joinDetails } from "@/utils/text";

import { formatFieldLabel, ImportFieldSheet } from "./import-field-sheet";

const KIND_OPTIONS: { value: ImportKind; label: string }[] = [
  { value: "clients", label: "Clients and vehicles" },
  { value: "parts", label: "Parts" },
];

interface ImportColumnsStepProps {
  request: ImportRequest;
  onChange: (request: ImportRequest) => void;
  onPlanned: (plan: ImportPlan) => void;
}

export function ImportColumnsStep({ request, onChange, onPlanned }: ImportColumnsStepProps) {
  const { kind, spreadsheet, mapping } = request;
  const columns = spreadsheet.filledColumns;
  const [editedColumn, setEditedColumn] = useState<FilledColumn>();
  const { startPlanning, cancelPlanning, isPending, progress } = usePlanImport();
  const hasName = hasNameColumn(kind, mapping);

  function updateRequest(changes: Partial<ImportRequest>) {
    // Discards a running preview, which has the previous mapping.
    cancelPlanning();
    setEditedColumn(undefined);
    onChange({ ...request, ...changes });
  }

  return (
    <Screen
      title="Match columns"
      headerContent={
        <HeaderHeading
          title={spreadsheet.fileName}
          subtitle={joinDetails([
            formatCount(spreadsheet.rowCount, "row"),
            formatCount(columns.length, "column"),
          ])}
        />
      }
      headerTabs={
        <SegmentedControl
          accessibilityLabel="What the file lists"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(nextKind) =>
            updateRequest({
              kind: nextKind,
              mapping: suggestMapping(nextKind, spreadsheet.header.cells),
            })
          }
        />
      }
      footer={
        <>
          {!hasName && <Banner tone="warning" message="Tap the column that has the names." />}
          {isPending && progress > 0 && (
            <LabeledProgress label="Checking the rows" progress={progress} />
          )}
          <Button
            label="Preview"
            disabled={!hasName}
            loading={isPending}
            onPress={() => startPlanning(request, onPlanned)}
          />
        </>
      }
    >
      <Section title="Your columns">
        <ListGroup>
          {columns.map((column) => {
            const field = mapping[column.index];
            return (
              <ListRow
                key={column.index}
                title={column.name}
                subtitle={column.sample}
                accessibilityLabel={`${column.name}: ${formatFieldLabel(field)}`}
                trailing={
                  <Text variant="control" color={field ? "link" : "muted"}>
                    {formatFieldLabel(field)}
                  </Text>
                }
                chevron
                onPress={() => setEditedColumn(column)}
              />
            );
          })}
        </ListGroup>
      </Section>
      {editedColumn && (
        <ImportFieldSheet
          kind={kind}
          columnName={editedColumn.name}
          value={mapping[editedColumn.index]}
          onSelect={(field) =>
            updateRequest({ mapping: assignField(mapping, editedColumn.index, field) })
          }
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </Screen>
  );
}
