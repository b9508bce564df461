import { LabeledProgress } from "@/components/shared/labeled-progress";
import { usePullProgress } from "@/hooks/sync/use-pull-progress";
import { formatCount } from "@/utils/text";

export function PullProgress() {
  const progress = usePullProgress();
  if (!progress) return null;

  return (
    <LabeledProgress
      label={`${formatCount(progress.pulledCount, "record")} so far`}
      progress={progress.fraction}
    />
  );
}
