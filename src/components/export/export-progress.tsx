import { Column } from "@/components/shared/column";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ProgressBar } from "@/components/shared/progress-bar";
import { formatPercent } from "@/domain/decimal";

interface ExportProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ExportProgress({ label, progress }: ExportProgressProps) {
  return (
    <Column gap="sm">
      <KeyValueRow label={label} value={formatPercent(Math.floor(progress * 100))} />
      <ProgressBar progress={progress} accessibilityLabel={label} />
    </Column>
  );
}
