import type { Projection } from "./projection";

/** Refreshed in this order, so a projection may read the tables of those before it. */
export const projections: Projection[] = [];
