import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import {
  jobPartTables,
  listJobParts,
  listJobPartVehicles,
  saveJobPart,
} from "@/database/repositories/job-parts";
import { jobs } from "@/database/schema/jobs";
import { vehicles } from "@/database/schema/vehicles";
import type { JobPart, JobPartData, Vehicle } from "@/domain/entities";
import type { JobPartDetail } from "@/domain/job-parts";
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

export function useSaveJobPart(jobPartId?: string): UseMutationResult<JobPart, Error, JobPartData> {
  return useLocalMutation((tx, data: JobPartData) => saveJobPart(tx, data, jobPartId));
}
