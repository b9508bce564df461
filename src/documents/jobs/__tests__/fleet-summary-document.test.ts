import { saveFleetVehicle } from "@/database/repositories/jobs/fleet";
import { getJobReport } from "@/database/repositories/jobs/job-reports";
import { setUpJobFixture } from "@test/fixtures/job-fixture";

import { renderFleetSummary } from "../fleet-summary-document";

const { database, submitFleetJob } = setUpJobFixture();

it("prints each vehicle's reading and notes on the fleet summary", async () => {
  const { jobId, firstVehicleKey } = await submitFleetJob(2);
  const input = { odometer: 88430, notes: "Pads <worn>" };
  await database.write((tx) => saveFleetVehicle(tx, firstVehicleKey, input));

  const { markup } = renderFleetSummary(await getJobReport(database.reader, jobId));

  expect(markup).toMatch(/88,430 mi.*Pads &lt;worn&gt;/s);
});
