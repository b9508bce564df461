import { billingProjection } from "./billing-projection";
import { dailyTimeProjection } from "./daily-time-projection";
import { expenseProjections } from "./expense-projections";
import { jobVehiclesProjection } from "./job-vehicles-projection";
import { nameProjections } from "./name-projections";
import type { Projection } from "./projection";
import { quoteProjection, invoicedQuoteProjection } from "./quote-projections";
import { searchProjections } from "./search-projections";
import { serviceProjections } from "./service-projections";
import { stockProjection } from "./stock-projection";

/** Refreshed in this order, so a projection may read the tables of those before it. */
export const projections: Projection[] = [
  billingProjection,
  jobVehiclesProjection,
  ...searchProjections,
  dailyTimeProjection,
  quoteProjection,
  invoicedQuoteProjection,
  stockProjection,
  ...nameProjections,
  ...expenseProjections,
  ...serviceProjections,
];
