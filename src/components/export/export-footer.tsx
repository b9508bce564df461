import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { MAX_PDF_ROWS, PdfRowLimitError } from "@/domain/transfer/exports";
import { useShareFile } from "@/hooks/device/use-share-file";
import { type ExportSelection, useFileExport } from "@/hooks/export/use-export";
import { formatCount } from "@/utils/text";

import { ExportErrorBanner, ExportProgress } from "./export-status";

interface ExportFooterProps {
  selection: ExportSelection;
  recordCount: number | undefined;
  onSelectCsv: () => void;
}

/** Key it by the selection: unmounting cancels a running export and clears its error. */
export function ExportFooter({ selection, recordCount, onSelectCsv }: ExportFooterProps) {
  const { startExport, cancelExport, progress, error } = useFileExport(selection);
  const shareFile = useShareFile();
  const hasTooManyRecords = selection.format === "pdf" && (recordCount ?? 0) > MAX_PDF_ROWS;

  if (progress !== undefined) return <ExportProgress progress={progress} onCancel={cancelExport} />;
  // A record can have several rows, so the limit may be reached only during the export.
  if (hasTooManyRecords || error instanceof PdfRowLimitError) {
    return (
      <>
        <Banner
          tone="warning"
          message={`A PDF holds up to ${formatCount(MAX_PDF_ROWS, "row")}. Pick fewer dates, or use CSV.`}
        />
        <Button label="Use CSV" icon="table-chart" onPress={onSelectCsv} />
      </>
    );
  }
  return (
    <>
      {error && <ExportErrorBanner />}
      {recordCount === 0 && (
        <Banner tone="info" message="Nothing to export. Pick other dates or another list." />
      )}
      <Button
        label={`Export ${selection.format.toUpperCase()}`}
        icon="ios-share"
        disabled={recordCount === 0}
        loading={shareFile.isPending}
        onPress={() => startExport((file) => shareFile.mutate(file))}
      />
    </>
  );
}
