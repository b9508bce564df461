import { Column } from "@/components/shared/column";
import { ProgressBar } from "@/components/shared/progress-bar";
import { SplitRow } from "@/components/shared/split-row";
import { Text } from "@/components/shared/text";
import { usePullProgress } from "@/hooks/sync/use-pull-progress";
import { formatCount } from "@/utils/text";

export function PullProgress() {
  const progress = usePullProgress();
  if (!progress) return null;

  return (
    <Column gap="sm">
      <ProgressBar progress={progress.fraction} accessibilityLabel="Download progress" />
      <SplitRow
        trailing={
          <Text variant="captionStrong" tabular>
            {Math.floor(progress.fraction * 100)}%
          </Text>
        }
      >
        <Text variant="caption" color="muted">
          {formatCount(progress.pulledCount, "record")} so far
        </Text>
      </SplitRow>
    </Column>
  );
}
