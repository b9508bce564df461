import { getPeriodRange, toInstant } from "@/domain/dates";

import { createVisitInterval, formatBookedTotal, formatDateTimeInterval } from "../calendar";

const DATE = "2027-01-08";

it("totals only the time inside the range", () => {
  const visit = createVisitInterval(toInstant(DATE, "23:00"), 180);

  expect(formatBookedTotal([visit], getPeriodRange(DATE, "day"))).toBe("1 visit · 1h");
});

it("names both dates of a visit over midnight", () => {
  const visit = createVisitInterval(toInstant(DATE, "23:00"), 120);

  expect(formatDateTimeInterval(visit, DATE)).toBe("Today, 11:00 PM – Tomorrow, 1:00 AM");
});
