import { createTimeEntrySchema, toTimeEntryFormValues } from "../time-entry-schema";

const ENTRY = { start: "2027-01-08T17:00:42.000Z", billable: true, rateCents: 9000, minutes: 30 };

function parseEntry(changes, entry = ENTRY) {
  return createTimeEntrySchema(entry).safeParse({ ...toTimeEntryFormValues(entry), ...changes });
}

describe("createTimeEntrySchema", () => {
  it("adds hours and minutes", () => {
    expect(parseEntry({ hours: "1", minutes: "90" }).data.minutes).toBe(150);
  });

  it("requires a duration", () => {
    expect(parseEntry({ minutes: "" }).error.issues).toMatchObject([{ path: ["minutes"] }]);
  });

  it("keeps the seconds of an unchanged start", () => {
    expect(parseEntry({ rateCents: "95" }).data.start).toBe(ENTRY.start);
  });

  it("gives a running timer no duration", () => {
    expect(parseEntry({}, { ...ENTRY, minutes: undefined }).data.minutes).toBeUndefined();
  });
});
