import { createRecord, deleteRecord, updateRecord } from "@/database/records";
import { assignDocumentNumbers } from "@/database/repositories/billing/document-content";
import { finishAndInvoiceJob } from "@/database/repositories/jobs/job-billing";
import { updateSettings } from "@/database/repositories/settings";
import { addNumberBlock, discardNumberBlocks } from "@/database/repositories/sync/number-blocks";
import { toInstant } from "@/domain/dates";
import { buildPayment } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildVehicle } from "@test/builders/vehicles";
import { FIRST_PAGE, openTestDatabase } from "@test/storage/test-database";

import { convertQuoteToJob } from "../quote-conversion";
import { findQuoteDetail, getApprovedTotalCents } from "../quote-details";
import { findQuoteEditorData } from "../quote-editor-data";
import { listDeclinedQuotes, listQuotes } from "../quote-queries";
import {
  approveQuote,
  cancelQuote,
  declineQuote,
  deleteQuote,
  extendQuote,
  markQuoteSent,
  reinstateQuote,
  removeRecordedApproval,
  saveQuote,
} from "../quotes";

const YESTERDAY = "2027-01-07";
const TODAY = "2027-01-08";
const TOMORROW = "2027-01-09";

let database;
let clientId;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write(async (tx) => {
    await addNumberBlock(tx, "quote", { firstNumber: 1, lastNumber: 20 });
    clientId = (await createRecord(tx, "client", buildClient({ address: "418 Alder St" }))).id;
  });
});

afterEach(() => database.close());

function runWrite(action, ...parameters) {
  return database.write((tx) => action(tx, ...parameters));
}

function writeQuote(overrides = {}, quoteId = undefined) {
  const input = {
    clientId,
    vehicleIds: [],
    issuedAt: YESTERDAY,
    expiresAt: TODAY,
    lineItems: [buildLineItem({ unitPriceCents: 30000 })],
    discountCents: 0,
    taxRate: "0",
    ...overrides,
  };
  return runWrite(saveQuote, input, quoteId);
}

function writeApproval(quote, overrides = {}) {
  return runWrite(approveQuote, quote, {
    method: "signature",
    signerName: "Dana Ruiz",
    signedAt: toInstant(TODAY, "09:00"),
    amountCents: quote.data.totalCents,
    ...overrides,
  });
}

async function writeApprovedQuote(overrides = {}) {
  const quote = await writeQuote(overrides);
  await writeApproval(quote);
  return quote;
}

async function writeVehicle() {
  const vehicle = await runWrite(createRecord, "vehicle", buildVehicle({ clientId }));
  return vehicle.id;
}

function readQuote(quoteId) {
  return findQuoteDetail(database.reader, quoteId);
}

async function readInitialInput(source) {
  return (await findQuoteEditorData(database.reader, source, TODAY)).initialInput;
}

describe("saveQuote", () => {
  it("numbers quotes in sequence", async () => {
    const quotes = [await writeQuote(), await writeQuote()];

    expect(quotes.map(({ data }) => data.number)).toEqual(["Q-00001", "Q-00002"]);
  });

  it("refuses to send a quote that was saved with no number left", async () => {
    await runWrite(discardNumberBlocks);
    const quote = await writeQuote();

    await expect(runWrite(markQuoteSent, quote.id)).rejects.toThrow("needs a number");
  });

  it("numbers a quote that was signed without a number", async () => {
    await runWrite(discardNumberBlocks);
    const quote = await writeApprovedQuote();
    await runWrite(addNumberBlock, "quote", { firstNumber: 21, lastNumber: 40 });

    await runWrite(assignDocumentNumbers, "quote");

    expect((await readQuote(quote.id)).data.number).toBe("Q-00021");
  });

  it("keeps the bill-to of a sent quote after the client moves", async () => {
    const quote = await writeQuote();
    await runWrite(markQuoteSent, quote.id);
    await runWrite(updateRecord, "client", clientId, { address: "9 New Rd" });

    const { data } = await writeQuote({ notes: "Edited" }, quote.id);

    expect(data.billTo.address).toBe("418 Alder St");
  });

  it("refuses to change an approved quote", async () => {
    const quote = await writeApprovedQuote();

    await expect(writeQuote({ notes: "Edited" }, quote.id)).rejects.toThrow("Make a copy");
  });
});

describe("approveQuote", () => {
  it("accepts a quote that expires today until midnight", async () => {
    const quote = await writeQuote({ expiresAt: TODAY });

    await writeApproval(quote, { signedAt: toInstant(TODAY, "23:59") });

    expect((await readQuote(quote.id)).stage).toBe("approved");
  });

  it("refuses the same quote from midnight", async () => {
    const quote = await writeQuote({ expiresAt: TODAY });

    const approval = writeApproval(quote, { signedAt: toInstant(TOMORROW, "00:00") });

    await expect(approval).rejects.toThrow("Extend its date");
  });

  it("accepts an expired quote once it is extended", async () => {
    const { id } = await writeQuote({ expiresAt: YESTERDAY });
    await runWrite(extendQuote, id, TOMORROW);

    await writeApproval(await readQuote(id));

    expect((await readQuote(id)).stage).toBe("approved");
  });

  it("refuses a version that has since been edited", async () => {
    const displayedQuote = await writeQuote();
    await writeQuote({ discountCents: 100 }, displayedQuote.id);

    await expect(writeApproval(displayedQuote)).rejects.toThrow("has just changed");
  });

  it("stores the current terms with an approved draft", async () => {
    const quote = await writeQuote();
    await runWrite(updateSettings, { documents: { terms: "Due on completion." } });

    const { data } = await writeApproval(quote);

    expect(data.quote.terms).toBe("Due on completion.");
  });

  it("keeps an approved quote that another device deleted", async () => {
    const quote = await writeApprovedQuote();

    await runWrite(deleteRecord, "quote", quote.id);

    expect((await readQuote(quote.id)).stage).toBe("approved");
  });
});

describe("removeRecordedApproval", () => {
  it("unlocks a quote that was approved by phone", async () => {
    const quote = await writeQuote();
    await writeApproval(quote, { method: "phone" });

    await runWrite(removeRecordedApproval, quote.id);

    expect((await readQuote(quote.id)).stage).toBe("draft");
  });

  it("refuses to remove a signature", async () => {
    const quote = await writeApprovedQuote();

    await expect(runWrite(removeRecordedApproval, quote.id)).rejects.toThrow("stays approved");
  });
});

describe("cancelQuote", () => {
  it("leaves a signed quote off its job's invoice", async () => {
    const quote = await writeApprovedQuote();
    const job = await runWrite(convertQuoteToJob, quote.id);

    await runWrite(cancelQuote, quote.id);

    expect(await runWrite(finishAndInvoiceJob, job.id)).toBeUndefined();
  });

  it("keeps the quote locked", async () => {
    const quote = await writeApprovedQuote();

    await runWrite(cancelQuote, quote.id);

    await expect(writeQuote({}, quote.id)).rejects.toThrow("can't be changed");
  });

  it("is reversed by reinstateQuote", async () => {
    const quote = await writeApprovedQuote();
    await runWrite(cancelQuote, quote.id);

    await runWrite(reinstateQuote, quote.id);

    expect((await readQuote(quote.id)).stage).toBe("approved");
  });
});

describe("deleteQuote", () => {
  it("leaves the quote listed when another device takes a deposit on it", async () => {
    const { id: quoteId } = await writeQuote();
    await runWrite(deleteQuote, quoteId);

    await runWrite(createRecord, "payment", buildPayment({ invoiceId: undefined, quoteId }));

    const quotes = await listQuotes(database.reader, { view: "all", today: TODAY }, FIRST_PAGE);
    expect(quotes).toMatchObject([{ id: quoteId }]);
  });

  it("refuses a quote with a deposit", async () => {
    const quote = await writeQuote();
    await runWrite(
      createRecord,
      "payment",
      buildPayment({ invoiceId: undefined, quoteId: quote.id }),
    );

    await expect(runWrite(deleteQuote, quote.id)).rejects.toThrow("deposit");
  });
});

describe("getApprovedTotalCents", () => {
  it("sums the authorized amounts and ignores an unapproved quote", async () => {
    const quotes = [await writeApprovedQuote(), await writeQuote(), await writeQuote()];
    await writeApproval(quotes[1], { method: "phone", amountCents: 25000 });
    const quoteIds = quotes.map(({ id }) => id);

    expect(await getApprovedTotalCents(database.reader, quoteIds)).toBe(55000);
  });

  it("returns null without an approval", async () => {
    const quote = await writeQuote();

    expect(await getApprovedTotalCents(database.reader, [quote.id])).toBeNull();
  });
});

describe("listQuotes", () => {
  beforeEach(async () => {
    await writeQuote({ title: "Brakes" });
    await writeQuote({ title: "Clutch 100%", expiresAt: YESTERDAY });
    await writeApprovedQuote({ title: "Battery" });
    await runWrite(declineQuote, (await writeQuote({ title: "Shocks" })).id);
  });

  it.each([
    [{ view: "open" }, ["Brakes"]],
    [{ view: "expired" }, ["Clutch 100%"]],
    [{ view: "approved", today: "2028-01-01" }, ["Battery"]],
    [{ view: "declined" }, ["Shocks"]],
    [{ view: "all" }, ["Shocks", "Battery", "Clutch 100%", "Brakes"]],
    [{ view: "all", search: "%" }, ["Clutch 100%"]],
  ] as const)("selects by %j", async (filter, expectedTitles) => {
    const quotes = await listQuotes(database.reader, { today: TODAY, ...filter }, FIRST_PAGE);

    expect(quotes.map(({ data }) => data.title)).toEqual(expectedTitles);
  });
});

describe("declined work", () => {
  let vehicleIds;
  let quoteId;

  beforeEach(async () => {
    vehicleIds = [await writeVehicle(), await writeVehicle()];
    const lineItems = vehicleIds.map((vehicleId) => buildLineItem({ vehicleId }));
    quoteId = (await writeQuote({ vehicleIds, lineItems })).id;
    await runWrite(declineQuote, quoteId);
  });

  it("is quoted again with one vehicle's lines and a new expiry date", async () => {
    const input = await readInitialInput({ copiedQuoteId: quoteId, vehicleId: vehicleIds[0] });

    expect(input).toMatchObject({
      lineItems: [{ vehicleId: vehicleIds[0] }],
      expiresAt: "2027-02-07",
    });
  });

  it("stays on each vehicle until it is quoted again for that vehicle", async () => {
    await writeQuote(await readInitialInput({ copiedQuoteId: quoteId, vehicleId: vehicleIds[0] }));

    expect(await listDeclinedQuotes(database.reader, vehicleIds[0])).toEqual([]);
    expect(await listDeclinedQuotes(database.reader, vehicleIds[1])).toMatchObject([
      { id: quoteId },
    ]);
  });
});
