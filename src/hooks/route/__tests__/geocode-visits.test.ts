import { getRecord } from "@/database/records";
import { listVisits } from "@/database/repositories/schedule/visits";
import { getPeriodRange, toInstant } from "@/domain/dates";
import { buildJob } from "@test/builders/jobs";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { geocodeVisits } from "../geocode-visits";

const TODAY = "2027-01-08";
const COORDINATES = { lat: 30.25, lng: -97.76 };
const SCHEDULED_AT = toInstant(TODAY, "09:00");

const database = setUpDatabase({ now: SCHEDULED_AT });
let job;
let geocodeAddress;

beforeEach(async () => {
  const data = buildJob({ address: "418 Alder St", scheduledAt: SCHEDULED_AT });
  job = await database.createRecord("job", data);
  geocodeAddress = jest.fn().mockResolvedValue(COORDINATES);
});

async function readVisit() {
  return (await listVisits(database.reader, getPeriodRange(TODAY, "day")))[0];
}

async function runGeocoding(today = TODAY) {
  await geocodeVisits(database, { geocodeAddress }, [await readVisit()], today);
}

describe("geocodeVisits", () => {
  it("writes no version of the job", async () => {
    await runGeocoding();

    expect(await getRecord(database.reader, "job", job.id)).toEqual(job);
  });

  it("looks an address up once for concurrent calls", async () => {
    await Promise.all([runGeocoding(), runGeocoding()]);

    expect(geocodeAddress).toHaveBeenCalledTimes(1);
  });

  it("retries a failed lookup on the next call", async () => {
    geocodeAddress.mockRejectedValueOnce(new Error("Network request failed"));
    await runGeocoding();

    await runGeocoding();

    expect((await readVisit()).coordinates).toEqual(COORDINATES);
  });

  it("keeps an address without a match as unknown for the day", async () => {
    geocodeAddress.mockResolvedValueOnce(undefined);
    await runGeocoding();

    await runGeocoding();

    expect((await readVisit()).isAddressUnknown).toBe(true);
  });

  it("retries an address without a match on the next day", async () => {
    geocodeAddress.mockResolvedValueOnce(undefined);
    await runGeocoding();

    await runGeocoding("2027-01-09");

    expect((await readVisit()).coordinates).toEqual(COORDINATES);
  });
});
