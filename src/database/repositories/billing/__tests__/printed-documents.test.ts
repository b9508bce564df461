import { setUpQuoteFixture } from "@test/fixtures/quote-fixture";

import { setPhotosIncluded } from "../printed-documents";

const { database, submitApprovedQuote } = setUpQuoteFixture();

it("refuses to change the photos of an approved quote", async () => {
  const { id } = await submitApprovedQuote();

  const change = database.write((tx) =>
    setPhotosIncluded(tx, { entity: "quote", id }, { photoIds: ["photo"], isIncluded: true }),
  );

  await expect(change).rejects.toThrow("approved");
});
