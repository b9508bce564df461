import { DEFAULT_TIMESTAMP } from "@test/builders/defaults";
import { buildJob } from "@test/builders/jobs";
import { buildAppointment } from "@test/builders/schedule";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { saveAppointment } from "../appointments";

const database = setUpDatabase();

it.each([
  ["has no date yet", buildJob()],
  ["is cancelled", buildJob({ status: "cancelled", scheduledAt: DEFAULT_TIMESTAMP })],
])("rejects a return visit for a job that %s", async (reason, jobData) => {
  const job = await database.createRecord("job", jobData);

  const result = database.write((tx) => saveAppointment(tx, buildAppointment({ jobId: job.id })));

  await expect(result).rejects.toThrow(reason);
});

it("clears the coordinates of a changed address", async () => {
  const original = buildAppointment({ address: "418 Alder St", lat: 30, lng: -97 });
  const { id } = await database.createRecord("appointment", original);
  const input = buildAppointment({ address: "92 Pine Ave" });

  const { data } = await database.write((tx) => saveAppointment(tx, input, id));

  expect(data).toEqual(input);
});
