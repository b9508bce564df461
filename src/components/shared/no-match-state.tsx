import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface NoMatchStateProps {
  title: string;
  message: string;
  onClearSearch: () => void;
}

/** The empty state of a list whose search matches nothing. */
export function NoMatchState({ title, message, onClearSearch }: NoMatchStateProps) {
  return (
    <EmptyState icon="search-off" title={title} message={message}>
      <Button label="Clear search" variant="tinted" onPress={onClearSearch} />
    </EmptyState>
  );
}
