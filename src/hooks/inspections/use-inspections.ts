import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import {
  findInspectionDetail,
  type InspectionDetail,
  listJobInspections,
  listVehicleInspections,
  type VehicleInspection,
} from "@/database/repositories/inspections/inspection-queries";
import { inspections } from "@/database/schema/diagnostics";
import { jobs, photos } from "@/database/schema/jobs";
import { quotes } from "@/database/schema/quotes";
import { vehicles } from "@/database/schema/vehicles";
import type { Inspection } from "@/domain/entities";
import type { InspectionKey } from "@/domain/inspections/inspections";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

export function useInspection(key: InspectionKey): UseQueryResult<InspectionDetail | null> {
  return useLocalQuery({
    queryKey: ["inspections", "detail", key],
    tables: [inspections, jobs, vehicles, photos, quotes],
    queryFn: (reader) => findInspectionDetail(reader, key),
  });
}

export function useJobInspections(jobId: string): UseQueryResult<VehicleInspection[]> {
  return useLocalQuery({
    queryKey: ["inspections", "job", jobId],
    tables: [inspections, jobs, vehicles],
    queryFn: (reader) => listJobInspections(reader, jobId),
  });
}

export function useVehicleInspections(vehicleId: string): UseInfiniteQueryResult<Inspection[]> {
  return useLocalPagedQuery({
    queryKey: ["inspections", "vehicle", vehicleId],
    tables: [inspections, jobs],
    queryFn: (reader, page) => listVehicleInspections(reader, vehicleId, page),
  });
}
