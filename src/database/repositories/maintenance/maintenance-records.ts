import { and, desc, eq, sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { createRecord, getRecord, getRecordColumns, updateRecord } from "@/database/records";
import { maintenanceRecords } from "@/database/schema/maintenance";
import type { MaintenanceRecord } from "@/domain/entities";
import { isSameService, type MaintenanceRecordInput } from "@/domain/maintenance/service-intervals";

import { listMaintenanceTemplates } from "./maintenance-templates";

/** Latest first. */
export const maintenanceRecordOrder = [
  desc(maintenanceRecords.date),
  desc(maintenanceRecords.createdAt),
  sql`${maintenanceRecords.data} ->> 'service'`,
  maintenanceRecords.id,
];

/** Lists the records of `vehicleIds`, latest first; all of them when `page` is omitted. */
export async function listMaintenanceRecords(
  reader: Reader,
  vehicleIds: readonly string[],
  page?: Page,
): Promise<MaintenanceRecord[]> {
  const query = reader
    .select(getRecordColumns(maintenanceRecords))
    .from(maintenanceRecords)
    .where(and(isOneOf(maintenanceRecords.vehicleId, vehicleIds), isNotDeleted(maintenanceRecords)))
    .orderBy(...maintenanceRecordOrder);
  return page ? query.limit(page.limit).offset(page.offset) : query;
}

/** Lists the records that the completion of the job `jobId` wrote, deleted ones included. */
export function listJobMaintenanceRecords(
  reader: Reader,
  jobId: string,
): Promise<MaintenanceRecord[]> {
  return reader
    .select(getRecordColumns(maintenanceRecords))
    .from(maintenanceRecords)
    .where(eq(maintenanceRecords.jobId, jobId));
}

async function findTemplateId(reader: Reader, service: string): Promise<string | undefined> {
  const templates = await listMaintenanceTemplates(reader);
  return templates.find(
    ({ data }) => isSameService(data.service, service) || isSameService(data.name, service),
  )?.id;
}

export async function createMaintenanceRecord(
  tx: Transaction,
  vehicleId: string,
  input: MaintenanceRecordInput,
): Promise<MaintenanceRecord> {
  const templateId = await findTemplateId(tx, input.service);
  return createRecord(tx, "maintenanceRecord", { ...input, vehicleId, templateId });
}

/** The record stays with its template unless `input.service` differs from the stored one. */
export async function updateMaintenanceRecord(
  tx: Transaction,
  recordId: string,
  input: MaintenanceRecordInput,
): Promise<MaintenanceRecord> {
  const { data: previous } = await getRecord(tx, "maintenanceRecord", recordId);
  const templateId = isSameService(previous.service, input.service)
    ? previous.templateId
    : await findTemplateId(tx, input.service);
  return updateRecord(tx, "maintenanceRecord", recordId, { ...input, templateId });
}
