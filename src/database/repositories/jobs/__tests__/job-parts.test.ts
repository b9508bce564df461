import { setUpInventoryFixture } from "@test/fixtures/inventory-fixture";

import { listJobParts } from "../job-parts";

const { database, createJobPart, createPart } = setUpInventoryFixture();

it("takes a missing name from the inventory part, even a deleted one", async () => {
  const partId = await createPart({ name: "Cabin filter" });
  const { data } = await createJobPart({ partId, name: undefined });
  await database.deleteRecord("part", partId);

  expect(await listJobParts(database.reader, data.jobId)).toMatchObject([{ name: "Cabin filter" }]);
});
