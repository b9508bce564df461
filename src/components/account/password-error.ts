import type { FieldValues, Path, UseFormSetError } from "react-hook-form";

import { hasErrorCode } from "@/api/api-error";
import { showRequestErrorToast } from "@/components/shared/request-error-message";

/** Shows an incorrect password under `fieldName`, and any other request error as a toast. */
export function showPasswordRequestError<TValues extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<TValues>,
  fieldName: Path<TValues>,
): void {
  if (hasErrorCode(error, "invalid_credentials")) {
    setError(fieldName, { message: "That isn't your current password." }, { shouldFocus: true });
  } else {
    showRequestErrorToast(error);
  }
}
