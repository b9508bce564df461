import { ApiError, hasErrorCode, isConnectionError } from "@/api/api-error";

/** The text for a failed server request that no particular field caused. */
export function getRequestErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return "Needs connection. Check your signal and try again.";
  if (hasErrorCode(error, "upgrade_required")) return "Update Jackstand, then try again.";
  if (hasErrorCode(error, "unauthorized")) return "Your session has ended. Sign in again first.";
  if (error instanceof ApiError) return "Jackstand isn't answering. Try again in a minute.";
  return "Something went wrong on this phone. Check its free storage, then try again.";
}
