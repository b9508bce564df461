import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { findCaptureTarget } from "@/database/repositories/media/media-files";
import { showWriteError } from "@/hooks/database/use-local-mutation";
import { createInspectionPhotoOptions } from "@/hooks/inspections/use-inspection-photos";
import { createJobPhotoOptions } from "@/hooks/photos/use-job-photos";
import { showToast } from "@/stores/toast-store";

import { useMediaContext } from "./use-media-context";
import { storePickedImages } from "./use-photo-capture";

/** Android may destroy the app while the camera is open. This resumes that capture at launch. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const context = useMediaContext();

  const recoverPhotos = useEffectEvent(async () => {
    const { adapters, database } = context;
    const uris = await adapters.photoPicker.getPendingUris();
    if (uris.length === 0) return;

    const target = await findCaptureTarget(database.reader);
    if (target?.type === "jobPhoto") {
      const { jobId, kind } = target;
      await storePickedImages(context, uris, createJobPhotoOptions(database, jobId, kind));
      navigation.navigate("JobDetail", { jobId, tab: "photos" });
    } else if (target?.type === "inspectionPhoto") {
      const { inspectionKey, itemName } = target;
      const options = createInspectionPhotoOptions(database, inspectionKey, itemName);
      await storePickedImages(context, uris, options);
      navigation.navigate("Inspection", inspectionKey);
    } else if (target?.type === "expenseReceipt") {
      const { expenseId, jobId } = target;
      await storePickedImages(context, uris, {
        attachImage: (recoveredReceiptId) =>
          navigation.navigate("ExpenseForm", { expenseId, jobId, recoveredReceiptId }),
      });
    } else {
      const message =
        "Your phone closed Jackstand before the photo was saved. Please add it again.";
      showToast({ message, tone: "warning" });
    }
  });

  useEffect(() => {
    recoverPhotos().catch(showWriteError);
  }, []);
}
