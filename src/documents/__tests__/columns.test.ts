import { SAMPLE_COLUMNS } from "@test/fixtures/data-columns";

import { toJsonObject } from "../columns";

it("converts a row to JSON with amounts in dollars", () => {
  expect(toJsonObject(SAMPLE_COLUMNS, { note: "=1", amountCents: 875 })).toEqual({
    Note: "=1",
    Amount: 8.75,
    Date: null,
  });
});
