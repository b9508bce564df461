import { usePhotoRecovery } from "@/hooks/media/use-photo-recovery";

export function PhotoRecovery() {
  usePhotoRecovery();
  return null;
}
