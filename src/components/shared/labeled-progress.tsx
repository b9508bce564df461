import { formatPercent } from "@/domain/decimal";

import { Column } from "./column";
import { KeyValueRow } from "./key-value-row";
import { ProgressBar } from "./progress-bar";

interface LabeledProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function LabeledProgress({ label, progress }: LabeledProgressProps) {
  return (
    <Column gap="sm">
      <KeyValueRow label={label} value={formatPercent(Math.floor(progress * 100))} />
      <ProgressBar progress={progress} accessibilityLabel={label} />
    </Column>
  );
}
