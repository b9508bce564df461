import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import {
  completeReminder,
  countReminders,
  dismissReminder,
  listReminders,
  reopenReminder,
  revertReminderCompletion,
} from "@/database/repositories/maintenance/reminders";
import {
  type ServiceDetail,
  serviceDetailTables,
} from "@/database/repositories/maintenance/vehicle-services";
import { type VehicleService, vehicleServiceTables } from "@/database/schema/vehicle-services";
import type { MaintenanceRecord } from "@/domain/entities";
import type { ReminderFilter } from "@/domain/maintenance/reminders";
import type { MaintenanceRecordInput } from "@/domain/maintenance/service-intervals";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";
import { useToday } from "@/hooks/time/use-today";

export function useReminders(filter: ReminderFilter): UseInfiniteQueryResult<ServiceDetail[]> {
  const today = useToday();
  return useLocalPagedQuery({
    queryKey: ["reminders", "list", filter, today],
    tables: serviceDetailTables,
    queryFn: (reader, page) => listReminders(reader, filter, today, page),
  });
}

export function useReminderCount(filter: ReminderFilter): UseQueryResult<number> {
  const today = useToday();
  return useLocalQuery({
    queryKey: ["reminders", "count", filter, today],
    tables: vehicleServiceTables,
    queryFn: (reader) => countReminders(reader, filter, today),
  });
}

export function useDismissReminder(): UseMutationResult<void, Error, VehicleService> {
  return useUndoableMutation({
    action: dismissReminder,
    undoAction: reopenReminder,
    getMessage: () => "Reminder dismissed",
  });
}

export function useReopenReminder(): UseMutationResult<void, Error, VehicleService> {
  return useUndoableMutation({
    action: reopenReminder,
    undoAction: dismissReminder,
    getMessage: () => "Reminder restored",
  });
}

export function useCompleteReminder(
  service: VehicleService,
): UseMutationResult<MaintenanceRecord, Error, MaintenanceRecordInput> {
  return useUndoableMutation({
    action: (tx, input: MaintenanceRecordInput) => completeReminder(tx, service, input),
    undoAction: (tx, _input, record) => revertReminderCompletion(tx, service, record.id),
    getMessage: () => "Marked done and recorded",
  });
}
