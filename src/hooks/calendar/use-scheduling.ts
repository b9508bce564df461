import type { UseInfiniteQueryResult, UseMutationResult } from "@tanstack/react-query";

import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { saveAppointment } from "@/database/repositories/schedule/appointments";
import {
  listUnscheduledJobs,
  rescheduleVisit,
  restoreVisitTime,
  type StoredVisitTime,
} from "@/database/repositories/schedule/scheduling";
import { visitTables } from "@/database/repositories/schedule/visits";
import { formatDateTime } from "@/domain/date-format";
import type { Appointment } from "@/domain/entities";
import type { AppointmentInput, VisitTime } from "@/domain/schedule/calendar";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";
import { useToday } from "@/hooks/time/use-today";

export function useUnscheduledJobs(): UseInfiniteQueryResult<JobListItem[]> {
  return useLocalPagedQuery({
    queryKey: ["jobs", "unscheduled"],
    tables: visitTables,
    queryFn: listUnscheduledJobs,
  });
}

export function useRescheduleVisit(): UseMutationResult<StoredVisitTime, Error, VisitTime> {
  const today = useToday();
  return useUndoableMutation({
    action: rescheduleVisit,
    undoAction: (tx, _visitTime, previousTime) => restoreVisitTime(tx, previousTime),
    getMessage: ({ start }) => `Booked: ${formatDateTime(start, today)}`,
  });
}

export function useSaveAppointment(
  appointmentId?: string,
): UseMutationResult<Appointment, Error, AppointmentInput> {
  return useLocalMutation((tx, input: AppointmentInput) =>
    saveAppointment(tx, input, appointmentId),
  );
}
