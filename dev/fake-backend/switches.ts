import { setTimeout as waitForTimeout } from "node:timers/promises";

import { type RequestHandler, Router } from "express";
import { z } from "zod";

import { HttpError } from "./http-error";

const switchesSchema = z.strictObject({
  /** Each request waits this long before it is handled. */
  delayMs: z.int().nonnegative(),
  /** Each request gets a 503. */
  isUnavailable: z.boolean(),
  /** Each request gets a 401, a token refresh included, which expires the app's session. */
  isUnauthorized: z.boolean(),
  /** When false, a parts search gets a 501. */
  hasEbayKeys: z.boolean(),
  /** When false, the payment routes get a 501. */
  hasStripeKeys: z.boolean(),
});

export type Switches = z.infer<typeof switchesSchema>;

export function createSwitches(): Switches {
  return {
    delayMs: 0,
    isUnavailable: false,
    isUnauthorized: false,
    hasEbayKeys: true,
    hasStripeKeys: true,
  };
}

/** `PATCH /switches` sets switches from another process. */
export function createSwitchesRouter(switches: Switches): Router {
  return Router().patch("/switches", (request, response) => {
    response.json(Object.assign(switches, switchesSchema.partial().parse(request.body)));
  });
}

export function applySwitches(switches: Switches): RequestHandler {
  return async (_request, _response, next) => {
    if (switches.delayMs > 0) {
      await waitForTimeout(switches.delayMs, undefined, { ref: false });
    }
    if (switches.isUnavailable) {
      throw new HttpError(503, "service_unavailable", "The isUnavailable switch is on");
    }
    if (switches.isUnauthorized) {
      throw new HttpError(401, "unauthorized", "The isUnauthorized switch is on");
    }
    next();
  };
}
