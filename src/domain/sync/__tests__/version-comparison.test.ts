import { buildDataByEntity } from "@test/builders/all-entities";
import { DEFAULT_TIMESTAMP, MISSING_RECORD_ID } from "@test/builders/defaults";
import { buildLineItem } from "@test/builders/documents";
import { buildSyncRecord } from "@test/builders/sync-records";

import { compareVersions } from "../version-comparison";

function compareData(olderData, currentData, recordNames = new Map()) {
  return compareVersions(
    buildSyncRecord({ data: olderData }),
    buildSyncRecord({ data: currentData }),
    recordNames,
  );
}

it("lists only the fields that differ", () => {
  const differences = compareData({ name: "Dana", phone: "555-0100" }, { name: "Dana" });

  expect(differences).toMatchObject([
    { label: "Phone", olderValues: [{ text: "555-0100" }], currentValues: [] },
  ]);
});

it("treats blank text as an absent value", () => {
  expect(compareData({ notes: "" }, {})).toEqual([]);
});

it("reports a deletion", () => {
  const older = buildSyncRecord();

  const differences = compareVersions(older, { ...older, deletedAt: DEFAULT_TIMESTAMP }, new Map());

  expect(differences).toMatchObject([{ label: "Deleted", currentValues: [{ text: "Yes" }] }]);
});

it.each([
  ["budgetCents", 123456, "Budget", "$1,234.56"],
  ["taxRate", "8.25", "Tax rate", "8.25%"],
  ["dueAt", "2027-02-07", "Due", "Feb 7, 2027"],
  ["scheduledAt", "2027-01-09T01:30:00.000Z", "Scheduled", "Jan 8, 2027, 5:30 PM"],
  ["durationMinutes", 65, "Duration", "1h 5m"],
  ["odometer", 84210, "Odometer", "84,210 mi"],
  ["year", 2019, "Year", "2019"],
  ["status", "in_progress", "Status", "In progress"],
  ["taxExempt", true, "Tax exempt", "Yes"],
  ["taxId", "12-3456789", "Tax ID", "12-3456789"],
  ["jobId", MISSING_RECORD_ID, "Job", "Not on this phone"],
])("formats the field %s", (fieldName, value, label, text) => {
  expect(compareData({ [fieldName]: value }, {})).toMatchObject([
    { label, olderValues: [{ text }] },
  ]);
});

it("shows a reference by name", () => {
  const recordNames = new Map([[MISSING_RECORD_ID, "2019 Honda CR-V"]]);

  const differences = compareData({ vehicleIds: [MISSING_RECORD_ID] }, {}, recordNames);

  expect(differences).toMatchObject([
    { label: "Vehicles", olderValues: [{ text: "2019 Honda CR-V" }] },
  ]);
});

it("omits the line items that both versions have", () => {
  const labor = buildLineItem();
  const rotor = buildLineItem({ kind: "part", description: "Rotor", unitPriceCents: 8000 });

  const [difference] = compareData({ lineItems: [labor, rotor] }, { lineItems: [labor] });

  expect(difference).toMatchObject({
    olderValues: [{ text: "Rotor", detail: expect.stringContaining("$80.00") }],
    currentValues: [],
    sharedItemCount: 1,
  });
});

it("shows a reordered list in full", () => {
  const [difference] = compareData({ steps: ["Drain", "Fill"] }, { steps: ["Fill", "Drain"] });

  expect(difference.currentValues).toEqual([{ text: "Fill" }, { text: "Drain" }]);
});

const { syncConflict, ...editableDataByEntity } = buildDataByEntity();

it.each(Object.entries(editableDataByEntity))(
  "shows no id, ISO date or JSON for %s",
  (_entity, data) => {
    const texts = compareData(data, {}).flatMap(({ olderValues }) =>
      olderValues.map(({ text }) => text),
    );

    expect(texts.join("\n")).not.toMatch(
      /[0-9a-f]{8}-|\d{4}-\d\d-\d\d|[{[]"|\[object|Invalid|NaN|_[a-z]/,
    );
  },
);
