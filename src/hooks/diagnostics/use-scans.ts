import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { updateRecord } from "@/database/records";
import {
  createJobFromScan,
  saveScan,
  updateScan,
} from "@/database/repositories/vehicles/scan-mutations";
import {
  findLatestScan,
  findScanDetail,
  findScanJob,
  listScans,
  type ScanDetail,
  type ScanFilter,
} from "@/database/repositories/vehicles/scans";
import { diagnosticScans } from "@/database/schema/diagnostics";
import { jobs } from "@/database/schema/jobs";
import { vehicles } from "@/database/schema/vehicles";
import type { DiagnosticScan, DiagnosticScanData, Job } from "@/domain/entities";
import { listScanCodes, type ScanDraft, type ScanTarget } from "@/domain/obd/scans";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";
import { showToast } from "@/stores/toast-store";

export function useScans(vehicleId: string): UseInfiniteQueryResult<DiagnosticScan[]> {
  return useLocalPagedQuery({
    queryKey: ["scans", "list", vehicleId],
    tables: [diagnosticScans],
    queryFn: (reader, page) => listScans(reader, { vehicleId }, page),
  });
}

export function useLatestScan(filter: ScanFilter): UseQueryResult<DiagnosticScan | null> {
  return useLocalQuery({
    queryKey: ["scans", "latest", filter],
    tables: [diagnosticScans],
    queryFn: (reader) => findLatestScan(reader, filter),
  });
}

export function useScanDetail(scanId: string): UseQueryResult<ScanDetail | null> {
  return useLocalQuery({
    queryKey: ["scans", "detail", scanId],
    tables: [diagnosticScans, vehicles],
    queryFn: (reader) => findScanDetail(reader, scanId),
  });
}

export function useScanJob({ vehicleId, jobId }: ScanTarget): UseQueryResult<Job | null> {
  return useLocalQuery({
    queryKey: ["scans", "job", vehicleId, jobId],
    tables: [jobs],
    keepsPreviousData: true,
    queryFn: (reader) => findScanJob(reader, { vehicleId, jobId }, new Date()),
  });
}

export function useSaveScan(): UseMutationResult<Job | null, Error, ScanDraft> {
  return useLocalMutation(saveScan, {
    onSuccess(job, { data }) {
      const hasTasks = job && listScanCodes(data).length > 0;
      showToast({
        message: hasTasks ? `Scan saved, with tasks on ${job.data.title}` : "Scan saved",
      });
    },
  });
}

export function useCreateJobFromScan(): UseMutationResult<Job, Error, ScanDraft> {
  return useLocalMutation(createJobFromScan);
}

export function useUpdateScan(
  scanId: string,
): UseMutationResult<void, Error, Partial<DiagnosticScanData>> {
  return useLocalMutation((tx, changes: Partial<DiagnosticScanData>) =>
    updateScan(tx, scanId, changes),
  );
}

/** Stores a scanned VIN on a vehicle that has none. */
export function useAddVehicleVin(vehicleId: string): UseMutationResult<unknown, Error, string> {
  return useUndoableMutation<string, unknown>({
    action: (tx, vin) => updateRecord(tx, "vehicle", vehicleId, { vin }),
    undoAction: (tx) => updateRecord(tx, "vehicle", vehicleId, { vin: undefined }),
    getMessage: () => "VIN added",
  });
}
