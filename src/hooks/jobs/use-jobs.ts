import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import { updateRecord } from "@/database/records";
import { findJobDraft, type JobDraftSource } from "@/database/repositories/jobs/job-drafts";
import { saveJob } from "@/database/repositories/jobs/job-mutations";
import {
  type JobStatusChange,
  revertJobStatus,
  setJobStatus,
} from "@/database/repositories/jobs/job-status";
import {
  findJobDetail,
  hasJobs,
  type JobDetail,
  type JobFilter,
  type JobListItem,
  listJobs,
  listVehicleJobs,
} from "@/database/repositories/jobs/jobs";
import { convertAppointmentToJob } from "@/database/repositories/schedule/appointments";
import { vehicleHealthTables } from "@/database/repositories/vehicles/vehicle-health";
import { invoices } from "@/database/schema/billing";
import { clients } from "@/database/schema/clients";
import { jobs } from "@/database/schema/jobs";
import { maintenanceTemplates } from "@/database/schema/maintenance";
import { appointments } from "@/database/schema/schedule";
import { blueprints } from "@/database/schema/templates";
import { vehicles } from "@/database/schema/vehicles";
import type { Job } from "@/domain/entities";
import {
  JOB_STATUS_LABELS,
  type JobInput,
  type ManualJobStatus,
  type RepairNotes,
} from "@/domain/jobs/jobs";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";
import { useToday } from "@/hooks/time/use-today";

const tables = [jobs, clients, vehicles, invoices];

export function useJobs(filter: JobFilter): UseInfiniteQueryResult<JobListItem[]> {
  return useLocalPagedQuery({
    queryKey: ["jobs", "list", filter],
    tables,
    queryFn: (reader, page) => listJobs(reader, filter, page),
  });
}

export function useHasJobs(): UseQueryResult<boolean> {
  return useLocalQuery({ queryKey: ["jobs", "exists"], tables: [jobs], queryFn: hasJobs });
}

export function useVehicleJobs(vehicleId: string): UseInfiniteQueryResult<JobListItem[]> {
  return useLocalPagedQuery({
    queryKey: ["jobs", "vehicle", vehicleId],
    tables,
    queryFn: (reader, page) => listVehicleJobs(reader, vehicleId, page),
  });
}

export function useJob(jobId: string): UseQueryResult<JobDetail | null> {
  const today = useToday();
  return useLocalQuery({
    queryKey: ["jobs", "detail", jobId, today],
    tables: [...tables, ...vehicleHealthTables],
    // Keeps an open sheet mounted when `today` changes at midnight.
    keepsPreviousData: true,
    queryFn: (reader) => findJobDetail(reader, jobId, today),
  });
}

export function useJobDraft(source: JobDraftSource): UseQueryResult<Partial<JobInput> | null> {
  const [openedAt] = useState(() => new Date());
  return useLocalQuery({
    queryKey: ["jobs", "draft", source, openedAt],
    tables: [...tables, appointments, blueprints, maintenanceTemplates],
    queryFn: (reader) => findJobDraft(reader, source, openedAt),
  });
}

export function useSaveJob({
  jobId,
  appointmentId,
}: JobDraftSource): UseMutationResult<Job, Error, JobInput> {
  return useLocalMutation((tx, input: JobInput) =>
    appointmentId ? convertAppointmentToJob(tx, appointmentId, input) : saveJob(tx, input, jobId),
  );
}

export function useSaveRepairNotes(jobId: string): UseMutationResult<Job, Error, RepairNotes> {
  return useLocalMutation((tx, notes: RepairNotes) => updateRecord(tx, "job", jobId, notes));
}

export function useSetJobStatus(
  jobId: string,
): UseMutationResult<JobStatusChange, Error, ManualJobStatus> {
  return useUndoableMutation({
    action: (tx, status: ManualJobStatus) => setJobStatus(tx, jobId, status),
    undoAction: (tx, _status, change) => revertJobStatus(tx, change),
    getMessage: (status) => `Job marked ${JOB_STATUS_LABELS[status].toLowerCase()}`,
  });
}
