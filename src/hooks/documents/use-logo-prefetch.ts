import { useMediaImage } from "@/hooks/media/use-media-image";
import { useSettings } from "@/hooks/settings/use-settings";

/** Downloads a logo that another device set, so that documents printed offline include it. */
export function useLogoPrefetch(): void {
  useMediaImage(useSettings().data?.business.logoRemoteId);
}
