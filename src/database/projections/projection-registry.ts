import { billingProjections } from "./billing-projections";
import { dailyTimeProjection } from "./daily-time-projection";
import { expenseProjections } from "./expense-projections";
import { jobVehiclesProjection } from "./job-vehicles-projection";
import { nameProjections } from "./name-projections";
import type { Projection } from "./projection";
import { quoteProjections } from "./quote-projections";
import { searchProjections } from "./search-projections";
import { serviceProjections } from "./service-projections";
import { stockProjection } from "./stock-projection";

/** Refreshed in this order, so a projection may read the tables of those before it. */
export const projections: Projection[] = [
  ...billingProjections,
  jobVehiclesProjection,
  ...searchProjections,
  dailyTimeProjection,
  ...quoteProjections,
  stockProjection,
  ...nameProjections,
  ...expenseProjections,
  ...serviceProjections,
];
