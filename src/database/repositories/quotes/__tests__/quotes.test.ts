import { finishAndInvoiceJob } from "@/database/repositories/jobs/job-billing";
import { updateSettings } from "@/database/repositories/settings";
import { discardNumberBlocks } from "@/database/repositories/sync/number-blocks";
import { toInstant } from "@/domain/dates";
import { CLIENT_ID } from "@test/builders/defaults";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { convertQuoteToJob } from "../quote-conversion";
import { listQuotes } from "../quote-queries";
import {
  cancelQuote,
  deleteQuote,
  extendQuote,
  markQuoteSent,
  reinstateQuote,
  removeRecordedApproval,
} from "../quotes";

const YESTERDAY = "2027-01-07";
const TODAY = "2027-01-08";
const TOMORROW = "2027-01-09";

const { database, readQuote, submitApproval, submitApprovedQuote, submitDeposit, submitQuote } =
  setUpQuoteFixture();

describe("saveQuote", () => {
  it("numbers quotes in sequence", async () => {
    const quotes = [await submitQuote(), await submitQuote()];

    expect(quotes.map(({ data }) => data.number)).toEqual(["Q-00001", "Q-00002"]);
  });

  it("keeps the bill-to of a sent quote after the client moves", async () => {
    const quote = await submitQuote();
    await database.write((tx) => markQuoteSent(tx, quote.id));
    await database.updateRecord("client", CLIENT_ID, { address: "9 New Rd" });

    const { data } = await submitQuote({ notes: "Edited" }, quote.id);

    expect(data.billTo.address).toBe("418 Alder St");
  });

  it("refuses to change an approved quote", async () => {
    const quote = await submitApprovedQuote();

    await expect(submitQuote({ notes: "Edited" }, quote.id)).rejects.toThrow("Make a copy");
  });
});

describe("markQuoteSent", () => {
  it("refuses to send a quote that was saved with no number left", async () => {
    await database.write(discardNumberBlocks);
    const quote = await submitQuote();

    await expect(database.write((tx) => markQuoteSent(tx, quote.id))).rejects.toThrow(
      "needs a number",
    );
  });
});

describe("approveQuote", () => {
  it("accepts a quote that expires today until midnight", async () => {
    const quote = await submitQuote({ expiresAt: TODAY });

    await submitApproval(quote, { signedAt: toInstant(TODAY, "23:59") });

    expect((await readQuote(quote.id)).stage).toBe("approved");
  });

  it("refuses a quote from the midnight after its expiry date", async () => {
    const quote = await submitQuote({ expiresAt: TODAY });

    const approval = submitApproval(quote, { signedAt: toInstant(TOMORROW, "00:00") });

    await expect(approval).rejects.toThrow("Extend its date");
  });

  it("accepts an expired quote once it is extended", async () => {
    const { id } = await submitQuote({ expiresAt: YESTERDAY });
    await database.write((tx) => extendQuote(tx, id, TOMORROW));

    await submitApproval(await readQuote(id));

    expect((await readQuote(id)).stage).toBe("approved");
  });

  it("refuses a version that has since been edited", async () => {
    const displayedQuote = await submitQuote();
    await submitQuote({ discountCents: 100 }, displayedQuote.id);

    await expect(submitApproval(displayedQuote)).rejects.toThrow("has just changed");
  });

  it("stores the current terms with an approved draft", async () => {
    const quote = await submitQuote();
    await database.write((tx) =>
      updateSettings(tx, { documents: { terms: "Due on completion." } }),
    );

    const { data } = await submitApproval(quote);

    expect(data.quote.terms).toBe("Due on completion.");
  });

  it("keeps an approved quote that another device deleted", async () => {
    const quote = await submitApprovedQuote();

    await database.deleteRecord("quote", quote.id);

    expect((await readQuote(quote.id)).stage).toBe("approved");
  });
});

describe("removeRecordedApproval", () => {
  it("unlocks a quote that was approved by phone", async () => {
    const quote = await submitQuote();
    await submitApproval(quote, { method: "phone" });

    await database.write((tx) => removeRecordedApproval(tx, quote.id));

    expect((await readQuote(quote.id)).stage).toBe("draft");
  });

  it("refuses to remove a signature", async () => {
    const quote = await submitApprovedQuote();

    await expect(database.write((tx) => removeRecordedApproval(tx, quote.id))).rejects.toThrow(
      "stays approved",
    );
  });
});

describe("cancelQuote", () => {
  it("leaves a signed quote off its job's invoice", async () => {
    const quote = await submitApprovedQuote();
    const job = await database.write((tx) => convertQuoteToJob(tx, quote.id));

    await database.write((tx) => cancelQuote(tx, quote.id));

    expect(await database.write((tx) => finishAndInvoiceJob(tx, job.id))).toBeUndefined();
  });

  it("keeps the quote locked", async () => {
    const quote = await submitApprovedQuote();

    await database.write((tx) => cancelQuote(tx, quote.id));

    await expect(submitQuote({}, quote.id)).rejects.toThrow("can't be changed");
  });

  it("is reversed by reinstateQuote", async () => {
    const quote = await submitApprovedQuote();
    await database.write((tx) => cancelQuote(tx, quote.id));

    await database.write((tx) => reinstateQuote(tx, quote.id));

    expect((await readQuote(quote.id)).stage).toBe("approved");
  });
});

describe("deleteQuote", () => {
  it("leaves the quote listed when another device takes a deposit on it", async () => {
    const { id: quoteId } = await submitQuote();
    await database.write((tx) => deleteQuote(tx, quoteId));

    await submitDeposit(quoteId, 10000);

    const quotes = await listQuotes(database.reader, { view: "all", today: TODAY }, FIRST_PAGE);
    expect(quotes).toMatchObject([{ id: quoteId }]);
  });

  it("refuses a quote with a deposit", async () => {
    const quote = await submitQuote();
    await submitDeposit(quote.id, 10000);

    await expect(database.write((tx) => deleteQuote(tx, quote.id))).rejects.toThrow("deposit");
  });
});
