import { isConnectionError } from "@/api/api-error";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { ErrorState } from "./error-state";
import { getRequestErrorMessage } from "./request-error-message";

interface RequestErrorStateProps {
  /** Shown for any error but a missing connection. */
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** A failed server request. Being offline is routine, so it is a warning rather than an error. */
export function RequestErrorState({ title, error, onRetry }: RequestErrorStateProps) {
  if (!isConnectionError(error)) {
    return <ErrorState title={title} message={getRequestErrorMessage(error)} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title="Needs connection"
      message="Check your signal and try again."
    >
      <Button label="Try again" icon="refresh" variant="tinted" onPress={onRetry} />
    </EmptyState>
  );
}
