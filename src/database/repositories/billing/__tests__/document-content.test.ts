import { addNumberBlock, discardNumberBlocks } from "@/database/repositories/sync/number-blocks";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";

import { assignDocumentNumbers } from "../document-content";

const { database, readInvoice, readQuote, submitApprovedQuote, submitInvoice } =
  setUpQuoteFixture();

describe("assignDocumentNumbers", () => {
  beforeEach(() => database.write(discardNumberBlocks));

  function reserveNumbers(kind) {
    return database.write((tx) => addNumberBlock(tx, kind, { firstNumber: 21, lastNumber: 40 }));
  }

  it("numbers an invoice that was saved without a number", async () => {
    const { id } = await submitInvoice();
    await reserveNumbers("invoice");

    await database.write((tx) => assignDocumentNumbers(tx, "invoice"));

    expect((await readInvoice(id)).data.number).toBe("INV-00021");
  });

  it("numbers a quote that was signed without a number", async () => {
    const { id } = await submitApprovedQuote();
    await reserveNumbers("quote");

    await database.write((tx) => assignDocumentNumbers(tx, "quote"));

    expect((await readQuote(id)).data.number).toBe("Q-00021");
  });
});
