import { setUpDatabase } from "@test/fixtures/database-fixture";

import { listOwnerRates, saveOwnerRate } from "../mileage-rates";

const database = setUpDatabase();

function saveRate(startDate: string, endDate: string, ratePerMile: string) {
  return database.write((tx) => saveOwnerRate(tx, { startDate, endDate, ratePerMile }));
}

it("keeps the rest of a year's rate when its first half is replaced", async () => {
  await saveRate("2027-01-01", "2027-12-31", "0.7");

  await saveRate("2027-01-01", "2027-06-30", "0.75");

  expect(new Set(await listOwnerRates(database.reader))).toEqual(
    new Set([
      { startDate: "2027-01-01", endDate: "2027-06-30", ratePerMile: "0.75" },
      { startDate: "2027-07-01", endDate: "2027-12-31", ratePerMile: "0.7" },
    ]),
  );
});
