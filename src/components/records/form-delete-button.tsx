import { IconButton } from "@/components/shared/icon-button";

import { type DeleteActionOptions, useDeleteAction } from "./use-delete-action";

interface FormDeleteButtonProps extends Omit<DeleteActionOptions, "description"> {
  form: { reset: () => void };
}

/** The header button of a FormScreen that deletes the edited record. */
export function FormDeleteButton({ form, ...options }: FormDeleteButtonProps) {
  const action = useDeleteAction(options);

  function handlePress() {
    // Without the reset, closing would ask whether to discard edits to the deleted record.
    form.reset();
    action.onPress();
  }

  return <IconButton icon={action.icon} accessibilityLabel={action.label} onPress={handlePress} />;
}
