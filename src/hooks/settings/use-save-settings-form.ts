import { useNavigation } from "@react-navigation/native";

import type { SettingsChanges } from "@/domain/settings";
import { showToast } from "@/stores/toast-store";

import { useUpdateSettings } from "./use-settings";

/** The submit handler of a settings screen: saves `changes`, then returns to the previous screen. */
export function useSaveSettingsForm(): (changes: SettingsChanges) => Promise<void> {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();

  return async (changes) => {
    await updateSettings.mutateAsync(changes);
    showToast({ message: "Settings saved", tone: "success" });
    navigation.goBack();
  };
}
