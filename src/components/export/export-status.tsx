import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { LabeledProgress } from "@/components/shared/labeled-progress";

interface ExportProgressProps {
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function ExportProgress({ progress, onCancel }: ExportProgressProps) {
  return (
    <>
      <LabeledProgress label="Making the file" progress={progress} />
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </>
  );
}

export function ExportErrorBanner() {
  return (
    <Banner
      tone="danger"
      message="Couldn't make the file. Check that your phone has free storage, then try again."
    />
  );
}
