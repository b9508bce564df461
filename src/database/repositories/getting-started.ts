import { and, eq } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { hasInvoices } from "@/database/repositories/billing/invoice-queries";
import { hasJobs } from "@/database/repositories/jobs/jobs";
import { searchEntries } from "@/database/schema/search";
import { isSetupComplete } from "@/domain/settings";

import { getSettings } from "./settings";

export interface GettingStartedProgress {
  hasBusinessName: boolean;
  /** The ids of at most two active clients, which tells none, one and several apart. */
  clientIds: string[];
  hasVehicle: boolean;
  hasJob: boolean;
}

/** Null once the account has an invoice, which is the last step. */
export async function findGettingStartedProgress(
  reader: Reader,
): Promise<GettingStartedProgress | null> {
  if (await hasInvoices(reader)) return null;

  const { recordId, entity, status } = searchEntries;
  const selectEntries = () => reader.select({ id: recordId }).from(searchEntries);
  const clientRows = await selectEntries()
    .where(and(eq(entity, "client"), eq(status, "active")))
    .limit(2);
  const vehicleRows = await selectEntries().where(eq(entity, "vehicle")).limit(1);
  return {
    hasBusinessName: isSetupComplete(await getSettings(reader)),
    clientIds: clientRows.map(({ id }) => id),
    hasVehicle: vehicleRows.length > 0,
    hasJob: await hasJobs(reader),
  };
}
