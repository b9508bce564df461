import { listDatePresets } from "../exports";

it.each([
  ["Last month", "2026-12-01"],
  ["Last quarter", "2026-10-01"],
  ["Last year", "2026-01-01"],
])("puts %s in the previous year in January", (label, startDate) => {
  expect(listDatePresets("2027-01-31")).toContainEqual({
    label,
    range: { startDate, endDate: "2026-12-31" },
  });
});
