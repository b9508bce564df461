import { randomBytes } from "node:crypto";

// Stripe's objects keep Stripe's field names.

export interface Account {
  id: string;
  display_name: string;
  cardStatus: "restricted" | "pending" | "active" | "rejected";
}

export interface AccountLink {
  account: Account;
  return_url: string;
  refresh_url: string;
  isUsed: boolean;
}

export interface PaymentLink {
  id: string;
  account: Account;
  active: boolean;
  productName: string;
  amountCents: number;
}

export interface Refund {
  id: string;
  amount: number;
  created: number;
  status: "pending" | "succeeded";
}

/** A completed Checkout Session. */
export interface Session {
  id: string;
  link: PaymentLink;
  intent: {
    id: string;
    created: number;
    status: "processing" | "succeeded" | "requires_payment_method";
  };
  refunds: Refund[];
}

export interface StripeEvent {
  id: string;
  object: "event";
  type: string;
  account: string;
  data: { object: object };
}

export interface FakeStripeState {
  accounts: Map<string, Account>;
  accountLinks: Map<string, AccountLink>;
  links: Map<string, PaymentLink>;
  sessions: Map<string, Session>;
  /** Oldest first, whether or not they were delivered. */
  events: StripeEvent[];
  /** Without it, events are created and not delivered. */
  webhookUrl?: string;
  /** This many of the next API requests get a 503. */
  failureCount: number;
}

export class StripeError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export function createState(): FakeStripeState {
  return {
    accounts: new Map(),
    accountLinks: new Map(),
    links: new Map(),
    sessions: new Map(),
    events: [],
    failureCount: 0,
  };
}

export function createObjectId(prefix: string): string {
  return `${prefix}_${randomBytes(8).toString("hex")}`;
}

export function getObject<T>(objects: Map<string, T>, id: string): T {
  const object = objects.get(id);
  if (!object) throw new StripeError(404, `No such object: '${id}'`);
  return object;
}

export function getUnixSeconds(): number {
  return Math.floor(Date.now() / 1000);
}

export function serializeSession({ id, link, intent }: Session, expandsIntent = false): object {
  return {
    id,
    object: "checkout.session",
    status: "complete",
    amount_total: link.amountCents,
    currency: "usd",
    payment_link: link.id,
    payment_status: intent.status === "succeeded" ? "paid" : "unpaid",
    payment_intent: expandsIntent ? intent : intent.id,
  };
}
