import type { ErrorCode } from "./api-types";

/** The server answered with an error status. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  /** Undefined when the response has no error body, as from a proxy. */
  readonly code: ErrorCode | undefined;

  constructor(status: number, code: ErrorCode | undefined, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** No answer arrived from the server. The request may still have been applied. */
export class ConnectionError extends Error {
  override readonly name = "ConnectionError";
}

/** The server refused the refresh token; only the password can start a new session. */
export class SessionExpiredError extends ApiError {
  constructor() {
    super(401, "unauthorized", "The refresh token is no longer valid");
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ConnectionError;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
