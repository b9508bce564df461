import { useState } from "react";

import { ExportDatesField } from "@/components/export/export-dates-field";
import { ExportFooter } from "@/components/export/export-footer";
import { ExportSourceField } from "@/components/export/export-source-field";
import { Banner } from "@/components/shared/banner";
import { Column } from "@/components/shared/column";
import { FieldFrame } from "@/components/shared/form/field-frame";
import { HeaderFigure } from "@/components/shared/header-figure";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Screen } from "@/components/shared/screen";
import { TileGroup, type TileOption } from "@/components/shared/tile-group";
import { formatDateRange } from "@/domain/date-format";
import { ALL_DATES, type ExportFormat, formatExportFileName } from "@/domain/transfer/exports";
import { ALL_RECORDS_SOURCE, INVOICE_SOURCE } from "@/export/export-sources";
import { type ExportSelection, useExportRecordCount } from "@/hooks/export/use-export";
import { formatCount, joinDetails } from "@/utils/text";

const FORMAT_OPTIONS: TileOption<ExportFormat>[] = [
  { value: "csv", label: "CSV", icon: "table-chart" },
  { value: "pdf", label: "PDF", icon: "description" },
  { value: "html", label: "HTML", icon: "language" },
  { value: "json", label: "JSON", icon: "data-object" },
];

const FORMAT_HINTS: Record<ExportFormat, string> = {
  csv: "Every column, for Excel, Numbers or Google Sheets.",
  pdf: "The main columns under your letterhead, ready to print.",
  html: "Every column, as a page that opens in any browser.",
  json: "Every column, for other software to read.",
};

export function ExportScreen() {
  const [source, setSource] = useState(INVOICE_SOURCE);
  const [dates, setDates] = useState(ALL_DATES);
  const [format, setFormat] = useState<ExportFormat>("csv");
  const isAllRecords = source === ALL_RECORDS_SOURCE;
  const selection: ExportSelection = isAllRecords
    ? { source, format: "json" }
    : { source, format, range: dates.range };
  const { data: recordCount, isError, refetch } = useExportRecordCount(selection);

  return (
    <Screen
      title="Export"
      headerContent={
        <HeaderFigure
          label={joinDetails([
            source.title,
            selection.range ? formatDateRange(selection.range) : ALL_DATES.label,
          ])}
          value={recordCount === undefined ? "–" : formatCount(recordCount, source.noun)}
        />
      }
      footer={
        <ExportFooter
          key={formatExportFileName(source.title, selection.range, selection.format)}
          selection={selection}
          recordCount={recordCount}
          onSelectCsv={() => setFormat("csv")}
        />
      }
    >
      <Column gap="lg">
        {isError && (
          <Banner
            tone="danger"
            message="Couldn't read your records."
            action={{ label: "Try again", onPress: refetch }}
          />
        )}
        <ExportSourceField value={source} onChange={setSource} />
        {isAllRecords ? (
          <ListGroup>
            <ListRow
              icon="data-object"
              title="One JSON file"
              subtitle="Every record and setting, from day one"
            />
            <ListRow
              icon="hide-image"
              iconTone="neutral"
              title="Without pictures"
              subtitle="Photos and receipts stay in the app"
            />
          </ListGroup>
        ) : (
          <>
            <ExportDatesField value={dates} hint={source.dateHint} onChange={setDates} />
            <FieldFrame label="Format" hint={FORMAT_HINTS[format]}>
              <TileGroup
                accessibilityLabel="Format"
                options={FORMAT_OPTIONS}
                value={format}
                onChange={setFormat}
              />
            </FieldFrame>
          </>
        )}
      </Column>
    </Screen>
  );
}
