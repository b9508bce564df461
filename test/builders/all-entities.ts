import type { EntityData, EntityName } from "@/domain/records";

import { buildInvoice, buildPayment, buildPaymentLink } from "./billing";
import { buildClient } from "./clients";
import { buildConflictResolution } from "./conflicts";
import { buildDiagnosticScan, buildInspection } from "./diagnostics";
import { buildExpense } from "./expenses";
import { buildImportBatch } from "./imports";
import {
  buildJobPart,
  buildPart,
  buildPurchase,
  buildStockCount,
  buildSupplier,
} from "./inventory";
import { buildJob, buildPhoto, buildTask, buildTimelineEvent, buildVehicleProgress } from "./jobs";
import { buildMaintenanceRecord, buildMaintenanceTemplate, buildReminder } from "./maintenance";
import { buildMessageTemplate, buildSentMessage } from "./messages";
import { buildMileageRate, buildServiceVehicle, buildTrip, buildYearlyOdometer } from "./mileage";
import { buildQuote, buildQuoteApproval } from "./quotes";
import { buildAppointment, buildRoutePlan } from "./schedule";
import {
  buildBusinessSettings,
  buildDocumentSettings,
  buildNumberingSettings,
  buildPricingSettings,
  buildTaxSettings,
} from "./settings";
import { buildSyncRecord } from "./sync-records";
import { buildBlueprint } from "./templates";
import { buildTimeEntry } from "./time";
import { buildOdometerReading, buildVehicle } from "./vehicles";

/** Valid data for each entity, for tests that must cover all of them. */
export function buildDataByEntity(): { [E in EntityName]: EntityData<E> } {
  return {
    client: buildClient(),
    vehicle: buildVehicle(),
    odometerReading: buildOdometerReading(),
    job: buildJob(),
    task: buildTask(),
    photo: buildPhoto(),
    timelineEvent: buildTimelineEvent(),
    vehicleProgress: buildVehicleProgress(),
    timeEntry: buildTimeEntry(),
    part: buildPart(),
    supplier: buildSupplier(),
    purchase: buildPurchase(),
    stockCount: buildStockCount(),
    jobPart: buildJobPart(),
    blueprint: buildBlueprint(),
    invoice: buildInvoice(),
    payment: buildPayment(),
    paymentLink: buildPaymentLink(),
    quote: buildQuote(),
    quoteApproval: buildQuoteApproval(),
    sentMessage: buildSentMessage(),
    messageTemplate: buildMessageTemplate(),
    expense: buildExpense(),
    trip: buildTrip(),
    serviceVehicle: buildServiceVehicle(),
    yearlyOdometer: buildYearlyOdometer(),
    mileageRate: buildMileageRate(),
    appointment: buildAppointment(),
    routePlan: buildRoutePlan(),
    maintenanceTemplate: buildMaintenanceTemplate(),
    maintenanceRecord: buildMaintenanceRecord(),
    reminder: buildReminder(),
    diagnosticScan: buildDiagnosticScan(),
    inspection: buildInspection(),
    importBatch: buildImportBatch(),
    businessSettings: buildBusinessSettings(),
    taxSettings: buildTaxSettings(),
    pricingSettings: buildPricingSettings(),
    numberingSettings: buildNumberingSettings(),
    documentSettings: buildDocumentSettings(),
    syncConflict: buildSyncRecord(),
    conflictResolution: buildConflictResolution(),
  };
}
