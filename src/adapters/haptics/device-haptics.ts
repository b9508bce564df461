import * as Haptics from "expo-haptics";

import type { HapticsAdapter } from "./haptics-adapter";

/** A device without a vibration motor rejects, which must not fail the user's action. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const deviceHaptics: HapticsAdapter = {
  notifySuccess: () =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  notifyError: () =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  notifySelection: () => ignoreFailure(Haptics.selectionAsync()),
};
