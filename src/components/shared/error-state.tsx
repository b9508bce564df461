import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({
  onRetry,
  title = "Couldn't load this",
  message = "Your saved work is still on this phone.",
}: ErrorStateProps) {
  return (
    <EmptyState icon="error-outline" tone="danger" title={title} message={message}>
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
