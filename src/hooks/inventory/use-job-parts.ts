import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { createOrUpdateRecord } from "@/database/records";
import {
  jobPartTables,
  listJobParts,
  listJobPartVehicles,
} from "@/database/repositories/jobs/job-parts";
import { jobs } from "@/database/schema/jobs";
import { vehicles } from "@/database/schema/vehicles";
import type { JobPartData, Vehicle } from "@/domain/entities";
import type { JobPartDetail } from "@/domain/jobs/job-parts";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";

export function useJobParts(jobId: string): UseQueryResult<JobPartDetail[]> {
  return useLocalQuery({
    queryKey: ["jobParts", "list", jobId],
    tables: jobPartTables,
    queryFn: (reader) => listJobParts(reader, jobId),
  });
}

export function useJobPartVehicles(jobId: string): UseQueryResult<Vehicle[]> {
  return useLocalQuery({
    queryKey: ["jobParts", "vehicles", jobId],
    tables: [jobs, vehicles],
    queryFn: (reader) => listJobPartVehicles(reader, jobId),
  });
}

/** Creates each of the parts, or updates `jobPartId` from the only one. */
export function useSaveJobParts(jobPartId?: string): UseMutationResult<void, Error, JobPartData[]> {
  return useLocalMutation(async (tx, jobParts: JobPartData[]) => {
    for (const data of jobParts) await createOrUpdateRecord(tx, "jobPart", data, jobPartId);
  });
}
