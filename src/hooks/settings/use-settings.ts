import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { getSettings, settingsTables, updateSettings } from "@/database/repositories/settings";
import type { Settings, SettingsChanges } from "@/domain/settings";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";

export function useSettings(): UseQueryResult<Settings> {
  return useLocalQuery({ queryKey: ["settings"], tables: settingsTables, queryFn: getSettings });
}

export function useUpdateSettings(): UseMutationResult<void, Error, SettingsChanges> {
  return useLocalMutation(updateSettings);
}
