import express, { type ErrorRequestHandler } from "express";
import { z } from "zod";

import { listenOnLoopback } from "@dev/stack/loopback-server";

import { createApiRouter, SECRET_KEY } from "./api";
import { createPagesRouter } from "./pages";
import { createState, type FakeStripeState, StripeError } from "./state";
import { WEBHOOK_SECRET } from "./webhooks";

export interface FakeStripe {
  url: string;
  state: FakeStripeState;
  /** The environment variables that point the server at this fake. */
  serverVariables: Record<string, string>;
  close(): Promise<void>;
}

function getErrorStatus(error: unknown): number {
  if (error instanceof StripeError) return error.status;
  return error instanceof z.ZodError ? 400 : 500;
}

// Express recognizes an error handler by its four parameters.
const sendStripeError: ErrorRequestHandler = (error, _request, response, _next) => {
  const status = getErrorStatus(error);
  const type = status < 500 ? "invalid_request_error" : "api_error";
  response.status(status).json({ error: { type, message: error.message } });
};

/** Serves, from memory, the parts of Stripe's API and hosted pages that payment links use. */
export async function startFakeStripe(): Promise<FakeStripe> {
  const state = createState();
  const app = express().use(createApiRouter(state), createPagesRouter(state), sendStripeError);
  const { url, close } = await listenOnLoopback(app);

  return {
    url,
    state,
    serverVariables: {
      STRIPE_API_URL: url,
      STRIPE_SECRET_KEY: SECRET_KEY,
      STRIPE_WEBHOOK_SECRET: WEBHOOK_SECRET,
    },
    close,
  };
}
