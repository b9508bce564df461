import { writeRecords } from "@/database/records";
import { revenueEntries } from "@/database/schema/billing-projections";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { ROWS_PER_BATCH } from "@/database/table-scan";
import { buildPayment } from "@test/builders/billing";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { rebuildProjections } from "../projection-rebuild";

const database = setUpDatabase();

it("counts each deposit once when a quote's deposits span two batches", async () => {
  const deposits = Array.from({ length: ROWS_PER_BATCH + 1 }, (_, index) => ({
    id: `payment${index}`,
    data: buildPayment({ quoteId: "quote1" }),
  }));
  await database.write((tx) => writeRecords(tx, "payment", deposits));

  await database.write(rebuildProjections);

  expect(await database.reader.$count(revenueEntries)).toBe(deposits.length);
});

it("removes a row that no record produces", async () => {
  await database.write((tx) =>
    tx.insert(jobVehicles).values({ jobId: "job1", vehicleId: "vehicle1" }),
  );

  await database.write(rebuildProjections);

  expect(await database.reader.$count(jobVehicles)).toBe(0);
});
