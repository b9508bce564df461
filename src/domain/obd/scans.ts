import type { DiagnosticScanData, Job } from "@/domain/entities";
import type { NewTask } from "@/domain/jobs/tasks";

import { describeTroubleCode } from "./code-descriptions";

/** The vehicle that is scanned, and the job that the scan belongs to. */
export type ScanTarget = Pick<DiagnosticScanData, "vehicleId" | "jobId">;

export type ScanCodes = Pick<DiagnosticScanData, "codes" | "pendingCodes" | "permanentCodes">;

/** The part of a scan that is read from the vehicle. */
export type VehicleReport = ScanCodes &
  Pick<
    DiagnosticScanData,
    "checkEngineLightOn" | "readinessMonitors" | "freezeFrame" | "voltage" | "odometer" | "vin"
  >;

/** A scan whose id is assigned before it is saved, so that saving it twice writes one record. */
export interface ScanDraft {
  id: string;
  data: DiagnosticScanData;
}

export type CodeStatus = "stored" | "pending" | "permanent";

export const CODE_STATUSES: CodeStatus[] = ["stored", "pending", "permanent"];

const MAX_TITLE_CODE_COUNT = 3;

/** The distinct codes of `scan`: stored, then pending, then permanent. */
export function listScanCodes({
  codes,
  pendingCodes = [],
  permanentCodes = [],
}: ScanCodes): string[] {
  return [...new Set([...codes, ...pendingCodes, ...permanentCodes])];
}

/** The statuses that `code` has in `scan`, in the order of `CODE_STATUSES`. */
export function getCodeStatuses(scan: ScanCodes, code: string): CodeStatus[] {
  const codesByStatus = {
    stored: scan.codes,
    pending: scan.pendingCodes,
    permanent: scan.permanentCodes,
  };
  return CODE_STATUSES.filter((status) => codesByStatus[status]?.includes(code));
}

/** The codes of `scan` that none of `otherScans` has. */
export function subtractScanCodes(scan: ScanCodes, otherScans: ScanCodes[]): string[] {
  const otherCodes = new Set(otherScans.flatMap(listScanCodes));
  return listScanCodes(scan).filter((code) => !otherCodes.has(code));
}

export function compareVins(
  scannedVin: string | undefined,
  storedVin: string | undefined,
): "match" | "mismatch" | "unknown" {
  if (!scannedVin || !storedVin) return "unknown";
  return scannedVin === storedVin ? "match" : "mismatch";
}

/** Prefers a job that is in progress, then the one scheduled nearest to `now`. */
export function selectOpenJob(openJobs: readonly Job[], now: Date): Job | undefined {
  const getDistanceMs = ({ data, createdAt }: Job) =>
    Math.abs(Date.parse(data.scheduledAt ?? createdAt) - now.getTime());
  const nearestJobs = [...openJobs].sort((job, other) => getDistanceMs(job) - getDistanceMs(other));
  return nearestJobs.find(({ data }) => data.status === "in_progress") ?? nearestJobs.at(0);
}

export function createCodeTasks(codes: readonly string[], vehicleId: string): NewTask[] {
  return codes.map((troubleCode) => ({
    title: `Diagnose ${troubleCode}: ${describeTroubleCode(troubleCode).summary}`,
    vehicleId,
    troubleCode,
  }));
}

/** "Diagnose P0301, P0171", or "Diagnose P0300, P0301, P0302 and 2 more". */
export function formatDiagnosisTitle(codes: readonly string[]): string {
  const title = `Diagnose ${codes.slice(0, MAX_TITLE_CODE_COUNT).join(", ")}`;
  const omittedCount = codes.length - MAX_TITLE_CODE_COUNT;
  return omittedCount > 0 ? `${title} and ${omittedCount} more` : title;
}
