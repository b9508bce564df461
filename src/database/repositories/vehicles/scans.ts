import { and, desc, eq, inArray, lt } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { findRecord, getRecordColumns } from "@/database/records";
import { diagnosticScans } from "@/database/schema/diagnostics";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { jobs } from "@/database/schema/jobs";
import type { Instant } from "@/domain/dates";
import type { DiagnosticScan, Job, Vehicle } from "@/domain/entities";
import { OPEN_JOB_STATUSES } from "@/domain/jobs/jobs";
import { type ScanTarget, selectOpenJob } from "@/domain/obd/scans";

export interface ScanFilter extends ScanTarget {
  /** Selects only earlier scans. */
  before?: Instant;
}

export interface ScanDetail {
  scan: DiagnosticScan;
  vehicle: Vehicle;
}

/** Lists a vehicle's scans, newest first. */
export function listScans(
  reader: Reader,
  { vehicleId, jobId, before }: ScanFilter,
  page?: Page,
): Promise<DiagnosticScan[]> {
  const query = reader
    .select(getRecordColumns(diagnosticScans))
    .from(diagnosticScans)
    .where(
      and(
        eq(diagnosticScans.vehicleId, vehicleId),
        jobId ? eq(diagnosticScans.jobId, jobId) : undefined,
        before ? lt(diagnosticScans.at, before) : undefined,
        isNotDeleted(diagnosticScans),
      ),
    )
    .orderBy(desc(diagnosticScans.at));
  return page ? query.limit(page.limit).offset(page.offset) : query;
}

export async function findLatestScan(
  reader: Reader,
  filter: ScanFilter,
): Promise<DiagnosticScan | null> {
  const scans = await listScans(reader, filter, { limit: 1, offset: 0 });
  return scans.at(0) ?? null;
}

/** Returns null for a deleted scan. */
export async function findScanDetail(reader: Reader, scanId: string): Promise<ScanDetail | null> {
  const scan = await findRecord(reader, "diagnosticScan", scanId);
  if (!scan || scan.deletedAt) return null;
  const vehicle = await findRecord(reader, "vehicle", scan.data.vehicleId);
  return vehicle ? { scan, vehicle } : null;
}

/** The job that receives a scan's tasks: `jobId` unless it is deleted, or else the vehicle's open job. */
export async function findScanJob(
  reader: Reader,
  { vehicleId, jobId }: ScanTarget,
  now: Date,
): Promise<Job | null> {
  const job = jobId ? await findRecord(reader, "job", jobId) : undefined;
  if (job && !job.deletedAt) return job;

  const openJobs = await reader
    .select(getRecordColumns(jobs))
    .from(jobVehicles)
    .innerJoin(jobs, eq(jobs.id, jobVehicles.jobId))
    .where(and(eq(jobVehicles.vehicleId, vehicleId), inArray(jobs.status, OPEN_JOB_STATUSES)));
  return selectOpenJob(openJobs, now) ?? null;
}
