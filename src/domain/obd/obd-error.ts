export type ObdErrorCode =
  | "adapterError"
  | "busError"
  | "busInitError"
  | "canError"
  | "emptyResponse"
  | "incompleteResponse"
  | "malformedResponse"
  | "negativeResponse"
  | "noData"
  | "unableToConnect"
  | "unknownCommand";

/** A response that does not hold the requested value. The connection itself is still usable. */
export class ObdError extends Error {
  override name = "ObdError";
  readonly code: ObdErrorCode;

  constructor(code: ObdErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function assertWellFormed(condition: unknown, message: string): asserts condition {
  if (!condition) throw new ObdError("malformedResponse", message);
}

export function hasObdErrorCode(error: unknown, code: ObdErrorCode): boolean {
  return error instanceof ObdError && error.code === code;
}
