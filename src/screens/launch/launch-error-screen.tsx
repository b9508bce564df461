import { ErrorState } from "@/components/shared/error-state";
import { Screen } from "@/components/shared/screen";

interface LaunchErrorScreenProps {
  onRetry: () => void;
}

export function LaunchErrorScreen({ onRetry }: LaunchErrorScreenProps) {
  return (
    <Screen title="Jackstand" navigationButton="none">
      <ErrorState
        title="Your records didn't open"
        message="Nothing has been deleted. Check that this phone has free storage, then try again."
        onRetry={onRetry}
      />
    </Screen>
  );
}
