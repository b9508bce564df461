import type { AnySQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { EntityData, EntityName, SyncState } from "@/domain/records";
import { listKeys } from "@/utils/collections";

import { invoices, paymentLinks, payments } from "./billing";
import { clients } from "./clients";
import { conflictResolutions, syncConflicts } from "./conflicts";
import { diagnosticScans, inspections } from "./diagnostics";
import { expenses } from "./expenses";
import { importBatches } from "./imports";
import { jobParts, parts, purchases, stockCounts, suppliers } from "./inventory";
import { jobs, photos, tasks, timelineEvents, vehicleProgress } from "./jobs";
import { maintenanceRecords, maintenanceTemplates, reminders } from "./maintenance";
import { messageTemplates, sentMessages } from "./messages";
import { mileageRates, serviceVehicles, trips, yearlyOdometers } from "./mileage";
import { quoteApprovals, quotes } from "./quotes";
import { appointments, routePlans } from "./schedule";
import {
  businessSettings,
  documentSettings,
  numberingSettings,
  pricingSettings,
  taxSettings,
} from "./settings";
import { blueprints } from "./templates";
import { timeEntries } from "./time";
import { odometerReadings, vehicles } from "./vehicles";

type RequiredColumn<T> = AnySQLiteColumn<{ data: T; notNull: true }>;
type NullableColumn<T> = AnySQLiteColumn<{ data: T; notNull: false }>;

/** A table that stores records of entity `E`, seen through the columns that all such tables have. */
export interface SyncedTable<E extends EntityName = EntityName> extends SQLiteTable {
  id: RequiredColumn<string>;
  revision: RequiredColumn<string>;
  ancestorRevisions: RequiredColumn<string[]>;
  createdAt: RequiredColumn<string>;
  updatedAt: RequiredColumn<string>;
  deletedAt: NullableColumn<string>;
  syncState: RequiredColumn<SyncState>;
  syncError: NullableColumn<string>;
  data: RequiredColumn<EntityData<E>>;
}

export const syncedTables = {
  client: clients,
  vehicle: vehicles,
  odometerReading: odometerReadings,
  job: jobs,
  task: tasks,
  photo: photos,
  timelineEvent: timelineEvents,
  vehicleProgress,
  timeEntry: timeEntries,
  part: parts,
  supplier: suppliers,
  purchase: purchases,
  stockCount: stockCounts,
  jobPart: jobParts,
  blueprint: blueprints,
  invoice: invoices,
  payment: payments,
  paymentLink: paymentLinks,
  quote: quotes,
  quoteApproval: quoteApprovals,
  sentMessage: sentMessages,
  messageTemplate: messageTemplates,
  expense: expenses,
  trip: trips,
  serviceVehicle: serviceVehicles,
  yearlyOdometer: yearlyOdometers,
  mileageRate: mileageRates,
  appointment: appointments,
  routePlan: routePlans,
  maintenanceTemplate: maintenanceTemplates,
  maintenanceRecord: maintenanceRecords,
  reminder: reminders,
  diagnosticScan: diagnosticScans,
  inspection: inspections,
  importBatch: importBatches,
  businessSettings,
  taxSettings,
  pricingSettings,
  numberingSettings,
  documentSettings,
  syncConflict: syncConflicts,
  conflictResolution: conflictResolutions,
} satisfies { [E in EntityName]: SyncedTable<E> };

export const ENTITY_NAMES = listKeys(syncedTables);
