import { sumBy } from "@/utils/collections";

import {
  createObjectId,
  type FakeStripeState,
  getObject,
  getUnixSeconds,
  serializeSession,
  type Session,
  StripeError,
} from "./state";
import { emitEvent } from "./webhooks";

export function sumRefunds({ refunds }: Session): number {
  return sumBy(refunds, ({ amount }) => amount);
}

/** Submits the link's page as a client. A bank debit stays in progress until `settleDebit`. */
export async function payLink(
  state: FakeStripeState,
  linkId: string,
  method: "card" | "bank" = "card",
  created = getUnixSeconds(),
): Promise<Session> {
  const link = getObject(state.links, linkId);
  if (!link.active) throw new StripeError(400, `Payment link ${linkId} is not active`);
  link.active = false;

  const status = method === "card" ? "succeeded" : "processing";
  const session: Session = {
    id: createObjectId("cs"),
    link,
    intent: { id: createObjectId("pi"), created, status },
    refunds: [],
  };
  state.sessions.set(session.id, session);
  await emitEvent(state, link.account, "checkout.session.completed", serializeSession(session));
  return session;
}

export async function settleDebit(
  state: FakeStripeState,
  session: Session,
  outcome: "succeeded" | "failed",
): Promise<void> {
  session.intent.status = outcome === "succeeded" ? "succeeded" : "requires_payment_method";
  const type = `checkout.session.async_payment_${outcome}`;
  await emitEvent(state, session.link.account, type, serializeSession(session));
}

export async function refundPayment(
  state: FakeStripeState,
  session: Session,
  amount: number,
): Promise<void> {
  const id = createObjectId("re");
  session.refunds.push({ id, amount, created: getUnixSeconds(), status: "succeeded" });
  await emitEvent(state, session.link.account, "charge.refunded", {
    object: "charge",
    payment_intent: session.intent.id,
    amount_refunded: sumRefunds(session),
  });
}
