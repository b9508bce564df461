import express, { type Request, type RequestHandler, Router } from "express";
import { z } from "zod";

import {
  type Account,
  createObjectId,
  type FakeStripeState,
  getObject,
  serializeSession,
  type Session,
  StripeError,
} from "./state";

export const SECRET_KEY = "sk_test_fake";
const API_VERSION = "2026-12-16.endive";

const accountSchema = z.strictObject({
  contact_email: z.email(),
  display_name: z.string(),
  identity: z.strictObject({ country: z.string().length(2) }),
  dashboard: z.literal("full"),
  defaults: z.strictObject({
    responsibilities: z.strictObject({
      fees_collector: z.literal("stripe"),
      losses_collector: z.literal("stripe"),
    }),
  }),
  configuration: z.strictObject({
    merchant: z.strictObject({
      capabilities: z.strictObject({
        card_payments: z.strictObject({ requested: z.literal(true) }),
      }),
    }),
  }),
});

const accountLinkSchema = z.strictObject({
  account: z.string(),
  use_case: z.strictObject({
    type: z.literal("account_onboarding"),
    account_onboarding: z.strictObject({ refresh_url: z.url(), return_url: z.url() }),
  }),
});

const lineItemSchema = z.strictObject({
  quantity: z.literal("1"),
  price_data: z.strictObject({
    currency: z.literal("usd"),
    unit_amount: z.coerce.number().int().min(50).max(99_999_999),
    product_data: z.strictObject({ name: z.string() }),
  }),
});

const paymentLinkSchema = z.strictObject({
  line_items: z.tuple([lineItemSchema]),
  restrictions: z.strictObject({ completed_sessions: z.strictObject({ limit: z.literal("1") }) }),
  metadata: z.record(z.string(), z.string()),
});

const deactivationSchema = z.strictObject({ active: z.literal("false") });

const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(10),
  starting_after: z.string().optional(),
});

interface ListPage<T> {
  object: "list";
  data: T[];
  has_more: boolean;
}

function createRequestCheck(state: FakeStripeState): RequestHandler {
  return (request, _response, next) => {
    if (state.failureCount > 0) {
      state.failureCount -= 1;
      throw new StripeError(503, "failureCount is above zero");
    }
    if (request.get("Authorization") !== `Bearer ${SECRET_KEY}`) {
      throw new StripeError(401, "Invalid API key");
    }
    if (request.get("Stripe-Version") !== API_VERSION) {
      throw new StripeError(400, `Stripe-Version must be ${API_VERSION}`);
    }
    if (request.method === "POST" && !request.get("Idempotency-Key")) {
      throw new StripeError(400, "Idempotency-Key is missing");
    }
    next();
  };
}

function getConnectedAccount(state: FakeStripeState, request: Request): Account {
  const account = state.accounts.get(request.get("Stripe-Account") ?? "");
  if (!account) throw new StripeError(403, "The key has no access to Stripe-Account");
  return account;
}

function listSessions(state: FakeStripeState, request: Request): Session[] {
  const account = getConnectedAccount(state, request);
  const { payment_link: linkId, payment_intent: intentId } = request.query;
  return [...state.sessions.values()].filter(
    ({ link, intent }) =>
      link.account === account && (link.id === linkId || intent.id === intentId),
  );
}

/** Stripe lists the newest object first. */
function getPage<T extends { id: string }>(objects: T[], request: Request): ListPage<T> {
  const { limit, starting_after: lastId } = pageQuerySchema.parse(request.query);
  const newestFirst = [...objects].reverse();
  const remaining = newestFirst.slice(newestFirst.findIndex(({ id }) => id === lastId) + 1);
  return { object: "list", data: remaining.slice(0, limit), has_more: remaining.length > limit };
}

export function createApiRouter(state: FakeStripeState): Router {
  const router = Router()
    .use("/v1", createRequestCheck(state), express.urlencoded({ extended: true }))
    .use("/v2", createRequestCheck(state), express.json());

  router.post("/v2/core/accounts", (request, response) => {
    const { display_name } = accountSchema.parse(request.body);
    const id = createObjectId("acct");
    state.accounts.set(id, { id, display_name, cardStatus: "restricted" });
    response.json({ id });
  });

  router.get("/v2/core/accounts/:id", (request, response) => {
    const { id, cardStatus } = getObject(state.accounts, request.params.id);
    const merchant = { capabilities: { card_payments: { status: cardStatus } } };
    const includesMerchant = request.query["include[0]"] === "configuration.merchant";
    response.json({ id, configuration: includesMerchant ? { merchant } : null });
  });

  router.post("/v2/core/account_links", (request, response) => {
    const body = accountLinkSchema.parse(request.body);
    const account = getObject(state.accounts, body.account);
    const id = createObjectId("alink");
    state.accountLinks.set(id, { account, ...body.use_case.account_onboarding, isUsed: false });
    response.json({ url: `http://${request.host}/onboarding/${id}` });
  });

  router.post("/v1/payment_links", (request, response) => {
    const [{ price_data: price }] = paymentLinkSchema.parse(request.body).line_items;
    const id = createObjectId("plink");
    state.links.set(id, {
      id,
      account: getConnectedAccount(state, request),
      active: true,
      productName: price.product_data.name,
      amountCents: price.unit_amount,
    });
    response.json({ id, url: `http://${request.host}/pay/${id}`, active: true });
  });

  router.post("/v1/payment_links/:id", (request, response) => {
    deactivationSchema.parse(request.body);
    const link = getObject(state.links, request.params.id);
    if (link.account !== getConnectedAccount(state, request)) {
      throw new StripeError(404, `No such object: '${link.id}'`);
    }
    link.active = false;
    response.json({ id: link.id, active: false });
  });

  router.get("/v1/checkout/sessions", (request, response) => {
    const page = getPage(listSessions(state, request), request);
    const expandsIntent = request.query["expand[0]"] === "data.payment_intent";
    const data = page.data.map((session) => serializeSession(session, expandsIntent));
    response.json({ ...page, data });
  });

  router.get("/v1/refunds", (request, response) => {
    const refunds = listSessions(state, request).flatMap((session) => session.refunds);
    response.json(getPage(refunds, request));
  });

  return router;
}
