import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { createOrUpdateRecord } from "@/database/records";
import {
  addStarterBlueprints,
  duplicateBlueprint,
  hasAddedStarterBlueprints,
} from "@/database/repositories/jobs/blueprints";
import { listRecordsByName } from "@/database/repositories/named-records";
import { blueprints } from "@/database/schema/templates";
import type { Blueprint, BlueprintData } from "@/domain/entities";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

export function useBlueprints(search: string): UseInfiniteQueryResult<Blueprint[]> {
  return useLocalPagedQuery({
    queryKey: ["blueprints", "list", search],
    tables: [blueprints],
    queryFn: (reader, page) => listRecordsByName(reader, "blueprint", search, page),
  });
}

export function useHasAddedStarterBlueprints(): UseQueryResult<boolean> {
  return useLocalQuery({
    queryKey: ["blueprints", "starters"],
    tables: [blueprints],
    queryFn: hasAddedStarterBlueprints,
  });
}

export function useAddStarterBlueprints(): UseMutationResult<void, Error, void> {
  return useLocalMutation(addStarterBlueprints);
}

export function useSaveBlueprint(
  blueprintId?: string,
): UseMutationResult<Blueprint, Error, BlueprintData> {
  return useLocalMutation((tx, input: BlueprintData) =>
    createOrUpdateRecord(tx, "blueprint", input, blueprintId),
  );
}

export function useDuplicateBlueprint(): UseMutationResult<Blueprint, Error, string> {
  return useLocalMutation(duplicateBlueprint);
}
