import { readQuoteDocumentData } from "@/database/repositories/billing/printed-documents";
import { cancelQuote } from "@/database/repositories/quotes/quotes";
import { CLIENT_ID } from "@test/builders/defaults";
import { buildQuote } from "@test/builders/quotes";
import { getDocumentText } from "@test/documents/document-text";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";

import { renderQuoteDocument } from "../quote-document";

const { database, submitApproval, submitApprovedQuote, submitQuote } = setUpQuoteFixture();

async function printQuote(quoteId) {
  return renderQuoteDocument(await readQuoteDocumentData(database.reader, quoteId));
}

it("has a line to sign until it is approved", async () => {
  const { id } = await submitQuote();

  expect(getDocumentText(await printQuote(id))).toContain("Signature and date");
});

it("shows the client's signature", async () => {
  const quote = await submitQuote();
  await submitApproval(quote, { signaturePng: "c2lnbmVk" });

  expect((await printQuote(quote.id)).markup).toContain('src="data:image/png;base64,c2lnbmVk"');
});

it("is marked as cancelled once the client calls the work off", async () => {
  const { id } = await submitApprovedQuote();

  await database.write((tx) => cancelQuote(tx, id));

  expect(getDocumentText(await printQuote(id))).toContain("Cancelled");
});

it("prints as approved after another device overwrites it", async () => {
  const { id } = await submitApprovedQuote();
  const approvedDocument = await printQuote(id);

  await database.updateRecord("quote", id, buildQuote({ clientId: CLIENT_ID, totalCents: 99900 }));

  expect(await printQuote(id)).toEqual(approvedDocument);
});
