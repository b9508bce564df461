import type { ErrorRequestHandler } from "express";
import { MulterError } from "multer";
import { z } from "zod";

import type { ErrorBody, ErrorCode } from "@/api/api-types";

export class HttpError extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, code: ErrorCode, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

function convertError(error: Error): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof z.ZodError) {
    return new HttpError(400, "invalid_request", z.prettifyError(error));
  }
  if (error instanceof MulterError) {
    return error.code === "LIMIT_FILE_SIZE"
      ? new HttpError(413, "payload_too_large", error.message)
      : new HttpError(400, "invalid_request", error.message);
  }
  switch (error.name) {
    case "SyntaxError":
      return new HttpError(400, "invalid_request", error.message);
    case "PayloadTooLargeError":
      return new HttpError(413, "payload_too_large", error.message);
    default:
      return new HttpError(500, "internal_error", error.message);
  }
}

// Express recognizes an error handler by its four parameters.
export const sendErrorResponse: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, code, message } = convertError(error);
  response.status(status).json({ code, message } satisfies ErrorBody);
};
