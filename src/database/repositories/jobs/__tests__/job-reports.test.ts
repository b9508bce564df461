import { cancelQuote } from "@/database/repositories/quotes/quotes";
import { CLIENT_ID } from "@test/builders/defaults";
import { buildJob } from "@test/builders/jobs";
import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";

import { getJobReport } from "../job-reports";

const { database, submitApprovedQuote } = setUpQuoteFixture();

it("excludes a cancelled quote from the approved total", async () => {
  const { id: jobId } = await database.createRecord("job", buildJob({ clientId: CLIENT_ID }));
  const quote = await submitApprovedQuote({ jobId });
  const supplement = await submitApprovedQuote({ jobId, parentQuoteId: quote.id });

  await database.write((tx) => cancelQuote(tx, supplement.id));

  expect((await getJobReport(database.reader, jobId)).approvedCents).toBe(30000);
});
