import { toInstant } from "@/domain/dates";
import { buildJob } from "@test/builders/jobs";

import { jobSchema, toJobFormValues } from "../job-schema";

const SCHEDULED_AT = toInstant("2027-01-08", "23:30");

function parseJob(overrides) {
  const job = buildJob({ scheduledAt: SCHEDULED_AT, budgetCents: 40050 });
  return jobSchema.safeParse({ ...toJobFormValues(job), ...overrides });
}

describe("jobSchema", () => {
  it("keeps the time and budget of an unchanged job", () => {
    expect(parseJob({}).data).toMatchObject({ scheduledAt: SCHEDULED_AT, budgetCents: 40050 });
  });

  it("unschedules a job whose date is cleared", () => {
    expect(parseJob({ date: "" }).data).toHaveProperty("scheduledAt", undefined);
  });

  it("requires a time with a date", () => {
    expect(parseJob({ time: "" }).error.issues).toMatchObject([{ path: ["time"] }]);
  });

  it("requires a vehicle for Fleet Service", () => {
    expect(parseJob({ type: "fleet_service" }).error.issues).toMatchObject([
      { path: ["vehicleIds"] },
    ]);
  });

  it("accepts Fleet Operations with a PO number and no vehicle", () => {
    expect(parseJob({ type: "fleet_ops", poNumber: "7731" }).data).toMatchObject({
      vehicleIds: [],
      poNumber: "7731",
    });
  });

  it("drops the template of Custom Work", () => {
    expect(
      parseJob({ type: "custom", blueprintId: "blueprint-1" }).data.blueprintId,
    ).toBeUndefined();
  });

  it("requires a client", () => {
    expect(parseJob({ clientId: "" }).error.issues).toMatchObject([{ path: ["clientId"] }]);
  });
});
