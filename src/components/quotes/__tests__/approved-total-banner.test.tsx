import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { openInvoice } from "@test/actions/billing-actions";
import { renderApp } from "@test/app/render-app";
import { buildInvoice } from "@test/builders/billing";
import { buildLineItem } from "@test/builders/documents";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";

const TAX_RATE = "8";
/** Its tax is 80.4 cents, which rounds down for one line and up for two. */
const QUOTED_LINE = buildLineItem({ kind: "part", taxable: true, unitPriceCents: 1005 });

/** Opens an invoice for two approved quotes of `QUOTED_LINE`, plus `addedLines`. */
async function openMergedInvoice(addedLines) {
  async function seedInvoice(tx) {
    const quote = buildQuote({ lineItems: [QUOTED_LINE], taxRate: TAX_RATE });
    const quoteIds = [];
    for (const number of ["Q-00001", "Q-00002"]) {
      const { id: quoteId } = await createRecord(tx, "quote", { ...quote, number });
      await createRecord(tx, "quoteApproval", buildQuoteApproval({ quoteId, quote }));
      quoteIds.push(quoteId);
    }
    const lineItems = [QUOTED_LINE, QUOTED_LINE, ...addedLines];
    await createRecord(tx, "invoice", buildInvoice({ quoteIds, lineItems, taxRate: TAX_RATE }));
  }
  const { user } = await renderApp({ seed: seedInvoice, online: false });
  await openInvoice(user, "INV-00001");
}

it("attributes an excess to sales tax when the invoice holds only approved work", async () => {
  await openMergedInvoice([]);

  expect(await screen.findByText(/\$0\.01 more .* Sales tax comes out higher/)).toBeOnTheScreen();
});

it("asks for approval when the invoice holds other work", async () => {
  await openMergedInvoice([buildLineItem()]);

  expect(await screen.findByText(/Quote the extra work/)).toBeOnTheScreen();
});
