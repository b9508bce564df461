import express, { type Response, Router } from "express";
import { z } from "zod";

import { html, type Html } from "@/documents/kit/html";
import { formatMoney } from "@/domain/money";

import { payLink, refundPayment, settleDebit, sumRefunds } from "./payments";
import { type FakeStripeState, getObject, type PaymentLink, type Session } from "./state";

const onboardingFormSchema = z.object({
  status: z.enum(["active", "pending", "rejected", "restricted"]),
});
const paymentFormSchema = z.object({ method: z.enum(["card", "bank"]) });
const debitFormSchema = z.object({ outcome: z.enum(["succeeded", "failed"]) });
const refundFormSchema = z.object({ dollars: z.coerce.number().positive() });

function sendPage(response: Response, content: Html): void {
  const page = html`<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake Stripe</title>
    <style>
      body {
        max-width: 24rem;
        margin: 0 auto;
        padding: 24px;
        font:
          16px/1.5 system-ui,
          sans-serif;
        color: #1a1f36;
      }
      aside {
        padding: 8px 12px;
        border-radius: 8px;
        background: #fef9c3;
        font-size: 14px;
      }
      section {
        margin-top: 24px;
        border-top: 1px solid #d1d5db;
      }
      button,
      input {
        box-sizing: border-box;
        width: 100%;
        margin-top: 10px;
        padding: 12px;
        border: 1px solid #d1d5db;
        border-radius: 8px;
        background: white;
        font: inherit;
      }
      button:first-of-type {
        border: 0;
        background: #533afd;
        color: white;
      }
    </style>
    <aside>Fake Stripe, for development. No money moves.</aside>
    ${content}`;
  response.type("html").send(page.markup);
}

function renderLinkSummary({ account, productName, amountCents }: PaymentLink): Html {
  return html`<p>${account.display_name} · ${productName}</p>
    <h1>${formatMoney(amountCents)}</h1>`;
}

function renderSessionActions(session: Session): Html {
  const { id, intent, link } = session;
  if (intent.status === "requires_payment_method") return html`<p>The bank debit failed.</p>`;
  if (intent.status === "processing") {
    return html`<form method="post" action="/sessions/${id}/debit">
      <button name="outcome" value="succeeded">Settle the bank debit</button>
      <button name="outcome" value="failed">Fail the bank debit</button>
    </form>`;
  }
  const dollars = (link.amountCents - sumRefunds(session)) / 100;
  if (dollars === 0) return html`<p>Refunded in full.</p>`;
  return html`<form method="post" action="/sessions/${id}/refund">
    <input
      aria-label="Dollars"
      name="dollars"
      type="number"
      step="0.01"
      min="0.01"
      max="${dollars}"
      value="${dollars}"
    />
    <button>Refund</button>
  </form>`;
}

/** The pages that Stripe hosts: onboarding, a link's payment page, and a dashboard at `/`. */
export function createPagesRouter(state: FakeStripeState): Router {
  const router = Router().use(express.urlencoded());

  router.get("/onboarding/:id", (request, response) => {
    const accountLink = getObject(state.accountLinks, request.params.id);
    if (accountLink.isUsed) return response.redirect(accountLink.refresh_url);
    accountLink.isUsed = true;
    return sendPage(
      response,
      html`<h1>Set up ${accountLink.account.display_name}</h1>
        <form method="post">
          <button name="status" value="active">Submit and approve</button>
          <button name="status" value="pending">Submit for review</button>
          <button name="status" value="rejected">Submit and reject</button>
          <button name="status" value="restricted">Save for later</button>
        </form>`,
    );
  });

  router.post("/onboarding/:id", (request, response) => {
    const accountLink = getObject(state.accountLinks, request.params.id);
    accountLink.account.cardStatus = onboardingFormSchema.parse(request.body).status;
    response.redirect(303, accountLink.return_url);
  });

  router.get("/pay/:id", (request, response) => {
    const link = getObject(state.links, request.params.id);
    if (!link.active) return sendPage(response, html`<h1>This link is no longer active</h1>`);
    return sendPage(
      response,
      html`${renderLinkSummary(link)}
        <form method="post">
          <button name="method" value="card">Pay by card</button>
          <button name="method" value="bank">Pay by bank debit</button>
        </form>`,
    );
  });

  router.post("/pay/:id", async (request, response) => {
    const { method } = paymentFormSchema.parse(request.body);
    const { link } = await payLink(state, request.params.id, method);
    sendPage(
      response,
      html`${renderLinkSummary(link)}
        <p>Thanks for your payment. <a href="/">Open the dashboard</a></p>`,
    );
  });

  router.get("/", (_request, response) => {
    const sections = [...state.sessions.values()]
      .reverse()
      .map(
        (session) =>
          html`<section>
            ${renderLinkSummary(session.link)}${renderSessionActions(session)}
          </section>`,
      );
    sendPage(
      response,
      html`<h2>Payments (${sections.length})</h2>
        ${sections}`,
    );
  });

  router.post("/sessions/:id/debit", async (request, response) => {
    const { outcome } = debitFormSchema.parse(request.body);
    await settleDebit(state, getObject(state.sessions, request.params.id), outcome);
    response.redirect(303, "/");
  });

  router.post("/sessions/:id/refund", async (request, response) => {
    const amountCents = Math.round(refundFormSchema.parse(request.body).dollars * 100);
    await refundPayment(state, getObject(state.sessions, request.params.id), amountCents);
    response.redirect(303, "/");
  });

  return router;
}
