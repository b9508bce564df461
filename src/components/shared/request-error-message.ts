import { ApiError, hasErrorCode, isConnectionError } from "@/api/api-error";
import { showToast } from "@/stores/toast-store";

/** The text for a failed server request that no particular field caused. */
export function getRequestErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return "Needs connection. Check your signal and try again.";
  if (hasErrorCode(error, "upgrade_required")) return "Update Jackstand, then try again.";
  if (hasErrorCode(error, "unauthorized")) return "Your session has ended. Sign in again first.";
  // By status, because a proxy's own limit has no error code.
  if (error instanceof ApiError && error.status === 429) {
    return "Too many tries. Wait 15 minutes, then try again.";
  }
  if (error instanceof ApiError) return "Jackstand isn't answering. Try again in a minute.";
  return "Something went wrong on this phone. Check its free storage, then try again.";
}

export function showRequestErrorToast(error: unknown): void {
  showToast({ message: getRequestErrorMessage(error), tone: "danger" });
}
