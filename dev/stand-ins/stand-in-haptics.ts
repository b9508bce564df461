import type { HapticsAdapter } from "@/adapters/haptics/haptics-adapter";

interface StandInHaptics extends HapticsAdapter {
  notifications: ("success" | "error" | "selection")[];
}

export function createStandInHaptics(): StandInHaptics {
  const notifications: StandInHaptics["notifications"] = [];
  return {
    notifications,
    notifySuccess: () => void notifications.push("success"),
    notifyError: () => void notifications.push("error"),
    notifySelection: () => void notifications.push("selection"),
  };
}
