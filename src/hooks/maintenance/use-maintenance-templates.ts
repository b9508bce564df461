import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { saveRecord } from "@/database/records";
import {
  addStarterTemplates,
  hasAddedStarterTemplates,
  listMaintenanceTemplates,
} from "@/database/repositories/maintenance/maintenance-templates";
import { listRecordsByName } from "@/database/repositories/named-records";
import { maintenanceTemplates } from "@/database/schema/maintenance";
import type { MaintenanceTemplate, MaintenanceTemplateData } from "@/domain/entities";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

const tables = [maintenanceTemplates];

export function useMaintenanceTemplates(
  search: string,
): UseInfiniteQueryResult<MaintenanceTemplate[]> {
  return useLocalPagedQuery({
    queryKey: ["maintenanceTemplates", "list", search],
    tables,
    queryFn: (reader, page) => listRecordsByName(reader, "maintenanceTemplate", search, page),
  });
}

export function useAllMaintenanceTemplates(): UseQueryResult<MaintenanceTemplate[]> {
  return useLocalQuery({
    queryKey: ["maintenanceTemplates", "all"],
    tables,
    queryFn: listMaintenanceTemplates,
  });
}

/** "Oil and filter, Tire rotation". Deleted templates are left out. */
export function useServiceNames(templateIds: readonly string[]): string {
  const { data: templates = [] } = useAllMaintenanceTemplates();
  return templates
    .filter(({ id }) => templateIds.includes(id))
    .map(({ data }) => data.name)
    .join(", ");
}

export function useHasAddedStarterTemplates(): UseQueryResult<boolean> {
  return useLocalQuery({
    queryKey: ["maintenanceTemplates", "starters"],
    tables,
    queryFn: hasAddedStarterTemplates,
  });
}

export function useAddStarterTemplates(): UseMutationResult<void, Error, void> {
  return useLocalMutation(addStarterTemplates);
}

export function useSaveMaintenanceTemplate(
  templateId?: string,
): UseMutationResult<MaintenanceTemplate, Error, MaintenanceTemplateData> {
  return useLocalMutation((tx, data: MaintenanceTemplateData) =>
    saveRecord(tx, "maintenanceTemplate", templateId ?? tx.createId(), data),
  );
}
