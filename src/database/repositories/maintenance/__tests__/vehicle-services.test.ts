import { addDays } from "@/domain/dates";
import { describeService } from "@/domain/maintenance/service-format";
import { getServiceStatus } from "@/domain/maintenance/service-intervals";
import { buildMaintenanceRecord, buildMaintenanceTemplate } from "@test/builders/maintenance";
import { buildOdometerReading, buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { listVehicleServices } from "../vehicle-services";

const TODAY = "2027-01-08";
const TEMPLATE = buildMaintenanceTemplate({ intervalDays: 90, intervalMiles: 5000 });

const database = setUpDatabase();

async function createSchedule(template, lastService, readings) {
  const { id: templateId } = await database.createRecord("maintenanceTemplate", template);
  const { id: vehicleId } = await database.createRecord("vehicle", buildVehicle({ odometer: 0 }));
  await database.createRecord(
    "maintenanceRecord",
    buildMaintenanceRecord({ vehicleId, templateId, ...lastService }),
  );
  for (const reading of readings) {
    await database.createRecord("odometerReading", buildOdometerReading({ vehicleId, ...reading }));
  }
  const [schedule] = await listVehicleServices(database.reader, vehicleId);
  return schedule;
}

describe.each([
  [75, 4499, "good", "Good", "Due Jan 23 or at 55,000 mi"],
  [76, 0, "due", "In 14 days", "Due Jan 22"],
  [90, 0, "due", "Due today", "Due Jan 8"],
  [91, 4900, "overdue", "1 day over", "Was due Jan 7"],
  [1, 4500, "due", "In 500 mi", "Due at 55,000 mi"],
  [1, 5000, "due", "Due now", "Due at 55,000 mi"],
  [80, 5001, "overdue", "1 mi over", "Was due at 55,000 mi"],
])("after %i days and %i miles", (elapsedDays, drivenMiles, expectedStatus, summary, detail) => {
  let schedule;

  beforeEach(async () => {
    const lastService = { date: addDays(TODAY, -elapsedDays), odometer: 50000 };
    const currentReading = { date: TODAY, odometer: 50000 + drivenMiles };
    schedule = await createSchedule(TEMPLATE, lastService, [currentReading]);
  });

  it(`is ${expectedStatus}`, () => {
    expect(getServiceStatus(schedule, TODAY)).toBe(expectedStatus);
  });

  it(`reads "${summary}"`, () => {
    expect(describeService(schedule, TODAY)).toMatchObject({ summary, detail });
  });
});

describe("a service recorded without a reading", () => {
  const template = { ...TEMPLATE, intervalDays: undefined };
  const lastService = { date: "2026-12-01", odometer: 0 };
  const earlierReading = { date: "2026-01-01", odometer: 40000 };

  it("counts miles from the first reading after it", async () => {
    const readings = [
      { date: TODAY, odometer: 53000 },
      { date: "2026-12-10", odometer: 51000 },
      earlierReading,
    ];

    expect((await createSchedule(template, lastService, readings)).dueOdometer).toBe(56000);
  });

  it("asks for a reading while there are only earlier ones", async () => {
    const schedule = await createSchedule(template, lastService, [earlierReading]);

    expect(describeService(schedule, TODAY).detail).toBe("Needs an odometer reading");
  });
});
