import { renderFleetSummary } from "@/documents/jobs/fleet-summary-document";
import { renderWorkOrder } from "@/documents/jobs/work-order-document";
import { fixture, setUpJobFixture, submitFleetJob, submitJob } from "@test/fixtures/job-fixture";

import { saveFleetVehicle } from "../fleet";
import { getJobReport } from "../job-reports";

setUpJobFixture();

describe("job documents", () => {
  it("keeps private notes off the work order", async () => {
    const jobId = await submitJob({ notes: "Slow to pay" });

    const { markup } = renderWorkOrder(await getJobReport(fixture.database.reader, jobId));

    expect(markup).toContain("Refill");
    expect(markup).not.toContain("Slow to pay");
  });

  it("prints each vehicle's reading and notes on the fleet summary", async () => {
    const { jobId, firstVehicleKey } = await submitFleetJob(2);
    const input = { odometer: 88430, notes: "Pads <worn>" };
    await fixture.database.write((tx) => saveFleetVehicle(tx, firstVehicleKey, input));

    const { markup } = renderFleetSummary(await getJobReport(fixture.database.reader, jobId));

    expect(markup).toMatch(/88,430 mi.*Pads &lt;worn&gt;/s);
  });
});
