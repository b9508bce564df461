import { buildMaintenanceTemplate } from "@test/builders/maintenance";

import { formatIntervals } from "../service-format";

it("formats whole years as years", () => {
  expect(formatIntervals(buildMaintenanceTemplate({ intervalDays: 730 }))).toBe("Every 2 years");
});

it("formats both intervals of a template", () => {
  const template = buildMaintenanceTemplate({ intervalDays: 90, intervalMiles: 5000 });

  expect(formatIntervals(template)).toBe("Every 5,000 mi or 90 days");
});
