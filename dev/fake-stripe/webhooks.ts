import { createHmac } from "node:crypto";

import {
  type Account,
  createObjectId,
  type FakeStripeState,
  getUnixSeconds,
  type StripeEvent,
} from "./state";

export const WEBHOOK_SECRET = "whsec_fake";

/** Signs and posts `event`, and returns the response's status. */
export async function deliverEvent(
  webhookUrl: string,
  event: StripeEvent,
  secret = WEBHOOK_SECRET,
): Promise<number> {
  const body = JSON.stringify(event, undefined, 2);
  const timestamp = getUnixSeconds();
  const signature = createHmac("sha256", secret).update(`${timestamp}.${body}`).digest("hex");
  const response = await fetch(webhookUrl, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      "Stripe-Signature": `t=${timestamp},v1=${signature}`,
    },
    body,
  });
  return response.status;
}

export async function emitEvent(
  state: FakeStripeState,
  account: Account,
  type: string,
  object: object,
): Promise<void> {
  const id = createObjectId("evt");
  const event: StripeEvent = { id, object: "event", type, account: account.id, data: { object } };
  state.events.push(event);
  if (state.webhookUrl) await deliverEvent(state.webhookUrl, event);
}
