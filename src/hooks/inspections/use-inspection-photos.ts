import type { Database } from "@/database/database";
import { addInspectionPhoto } from "@/database/repositories/inspections/inspections";
import type { InspectionKey } from "@/domain/inspections/inspections";
import { useDatabase } from "@/hooks/database/database-provider";
import {
  type PhotoCapture,
  type PhotoSource,
  type StoreOptions,
  usePhotoCapture,
} from "@/hooks/media/use-photo-capture";

const LIBRARY_SELECTION_LIMIT = 6;

export function createInspectionPhotoOptions(
  database: Database,
  inspectionKey: InspectionKey,
  itemName: string,
): StoreOptions {
  return {
    attachImage: (remoteId) =>
      database.write((tx) => addInspectionPhoto(tx, inspectionKey, itemName, remoteId)),
  };
}

export function useInspectionPhotoCapture(
  inspectionKey: InspectionKey,
  itemName: string,
): PhotoCapture<PhotoSource> {
  const database = useDatabase();
  const capture = usePhotoCapture();
  return {
    ...capture,
    capturePhotos: (source) =>
      capture.capturePhotos({
        source,
        selectionLimit: LIBRARY_SELECTION_LIMIT,
        target: { type: "inspectionPhoto", inspectionKey, itemName },
        ...createInspectionPhotoOptions(database, inspectionKey, itemName),
      }),
  };
}
