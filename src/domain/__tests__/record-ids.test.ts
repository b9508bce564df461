import { deriveRecordId } from "../record-ids";

describe("deriveRecordId", () => {
  it("returns the id that existing records were stored under", () => {
    expect(deriveRecordId("routePlan", "2027-01-08")).toBe("547c76fa-4cfa-5ca0-90e5-c4ed0a260671");
  });

  it("returns different ids for two entities with the same keys", () => {
    expect(deriveRecordId("inspection", "job-1", "vehicle-1")).not.toBe(
      deriveRecordId("vehicleProgress", "job-1", "vehicle-1"),
    );
  });
});
