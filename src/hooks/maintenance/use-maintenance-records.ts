import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import {
  createMaintenanceRecord,
  listMaintenanceRecords,
  updateMaintenanceRecord,
} from "@/database/repositories/maintenance/maintenance-records";
import { getServiceHistory } from "@/database/repositories/maintenance/service-history";
import {
  listVehicleServices,
  type ServiceDetail,
  serviceDetailTables,
} from "@/database/repositories/maintenance/vehicle-services";
import { maintenanceRecords } from "@/database/schema/maintenance";
import { renderServiceHistory } from "@/documents/maintenance/service-history-document";
import type { MaintenanceRecord } from "@/domain/entities";
import type { MaintenanceRecordInput } from "@/domain/maintenance/service-intervals";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";
import type { DocumentLoader } from "@/hooks/documents/use-prepare-document";
import { useToday } from "@/hooks/time/use-today";

export function useVehicleServices(vehicleId: string): UseQueryResult<ServiceDetail[]> {
  return useLocalQuery({
    queryKey: ["vehicleServices", vehicleId],
    tables: serviceDetailTables,
    queryFn: (reader) => listVehicleServices(reader, vehicleId),
  });
}

export function useMaintenanceRecords(
  vehicleId: string,
): UseInfiniteQueryResult<MaintenanceRecord[]> {
  return useLocalPagedQuery({
    queryKey: ["maintenanceRecords", vehicleId],
    tables: [maintenanceRecords],
    queryFn: (reader, page) => listMaintenanceRecords(reader, [vehicleId], page),
  });
}

export function useServiceHistoryLoader(vehicleId: string): DocumentLoader {
  const today = useToday();
  return async (reader) => renderServiceHistory(await getServiceHistory(reader, vehicleId, today));
}

export function useSaveMaintenanceRecord(
  vehicleId: string,
  recordId?: string,
): UseMutationResult<MaintenanceRecord, Error, MaintenanceRecordInput> {
  return useLocalMutation((tx, input: MaintenanceRecordInput) =>
    recordId
      ? updateMaintenanceRecord(tx, recordId, input)
      : createMaintenanceRecord(tx, vehicleId, input),
  );
}
