import { buildClient } from "@test/builders/clients";
import { PART_LINE, setUpReportFixture } from "@test/fixtures/report-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { listClientValues } from "../client-values";

const { database, createSale } = setUpReportFixture();

it("ranks clients by revenue without tax", async () => {
  const dana = await database.createRecord("client", buildClient({ name: "Dana" }));
  const lee = await database.createRecord("client", buildClient({ name: "Lee" }));
  await createSale({ clientId: dana.id, lineItems: [PART_LINE], taxRate: "10" });
  await createSale({ clientId: lee.id, totalCents: 21000 });

  expect(await listClientValues(database.reader, FIRST_PAGE)).toMatchObject([
    { name: "Lee", lifetimeValueCents: 21000, jobCount: 1 },
    { name: "Dana", lifetimeValueCents: 20000, jobCount: 1 },
  ]);
});
