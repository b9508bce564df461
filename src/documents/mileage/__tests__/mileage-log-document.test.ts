import { getMileageLog } from "@/database/repositories/expenses/mileage-log";
import { formatCsv } from "@/documents/csv";
import { getDocumentText } from "@test/documents/document-text";
import { setUpMileageFixture } from "@test/fixtures/mileage-fixture";

import { renderMileageLog } from "../mileage-log-document";
import { TRIP_COLUMNS } from "../trip-columns";
import { VEHICLE_YEAR_COLUMNS } from "../vehicle-columns";

const { database, createServiceVehicle, createTrip } = setUpMileageFixture();

async function createLog() {
  await createTrip("2025-03-01", { purpose: 'Pads <worn> & 17" rotors', tollsCents: 175 });
  await createTrip("2025-03-02", { miles: "7.5", category: "commuting" });
  await createServiceVehicle({
    inServiceDate: "2024-06-01",
    startOdometer: "100",
    endOdometer: "150",
  });
  return getMileageLog(database.reader, 2025);
}

it.each([
  [
    "each trip's date, purpose, destination and miles",
    "Mar 1 9:00 AM Pads &lt;worn&gt; &amp; 17&quot; rotors 418 Alder St From 92 Pine Ave 12.5 $8.75",
  ],
  [
    "the vehicle's in-service date and miles",
    "Van Odometer 100 to 150 Jun 1, 2024 12.5 25% 7.5 30.0 50.0",
  ],
  [
    "the deduction with tolls on top",
    "12.5 mi at $0.70 $8.75 Parking and tolls $1.75 Total deduction $10.50",
  ],
])("prints %s", async (_description, expectedText) => {
  expect(getDocumentText(renderMileageLog(await createLog()))).toContain(expectedText);
});

describe("the log as CSV", () => {
  it("writes one CSV row per trip", async () => {
    expect(formatCsv(TRIP_COLUMNS, (await createLog()).entries)).toContain(
      '2025-03-01,Business,"Pads <worn> & 17"" rotors",92 Pine Ave,418 Alder St,12.5,0.7,8.75,0.00,1.75,Van,',
    );
  });

  it("writes one CSV row per vehicle", async () => {
    expect(formatCsv(VEHICLE_YEAR_COLUMNS, (await createLog()).vehicleYears)).toContain(
      "Van,,2024-06-01,100,150,50,12.5,7.5,30,8.75,1.75",
    );
  });
});
