import { getRecord } from "@/database/records";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";

import { convertQuoteToJob } from "../quote-conversion";
import { cancelQuote, reinstateQuote, removeRecordedApproval } from "../quotes";

const { database, submitApproval, submitApprovedQuote, submitQuote } = setUpQuoteFixture();

let quoteId: string;
let jobId: string;

beforeEach(async () => {
  quoteId = (await submitApprovedQuote()).id;
  jobId = (await database.write((tx) => convertQuoteToJob(tx, quoteId))).id;
});

async function approveSupplement() {
  const supplement = await submitQuote({ jobId, parentQuoteId: quoteId });
  await submitApproval(supplement, { method: "phone" });
  return supplement;
}

async function readBudgetCents() {
  return (await getRecord(database.reader, "job", jobId)).data.budgetCents;
}

it("adds an approved supplement to the budget", async () => {
  await approveSupplement();

  expect(await readBudgetCents()).toBe(60000);
});

it.each([
  ["is cancelled", cancelQuote],
  ["loses its approval", removeRecordedApproval],
])("subtracts a supplement that %s", async (_description, withdrawQuote) => {
  const supplement = await approveSupplement();

  await database.write((tx) => withdrawQuote(tx, supplement.id));

  expect(await readBudgetCents()).toBe(30000);
});

it("adds a reinstated supplement again", async () => {
  const supplement = await approveSupplement();
  await database.write((tx) => cancelQuote(tx, supplement.id));

  await database.write((tx) => reinstateQuote(tx, supplement.id));

  expect(await readBudgetCents()).toBe(60000);
});

it.each([25000, 0])("keeps a budget that the owner set to %d", async (budgetCents) => {
  await database.updateRecord("job", jobId, { budgetCents });

  await approveSupplement();

  expect(await readBudgetCents()).toBe(budgetCents);
});

it("keeps the budget when the only quote is cancelled", async () => {
  await database.write((tx) => cancelQuote(tx, quoteId));

  expect(await readBudgetCents()).toBe(30000);
});
