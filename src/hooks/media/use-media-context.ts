import { useActiveSession } from "@/session/session-provider";
import type { MediaContext } from "@/sync/media/media-context";

export function useMediaContext(): MediaContext {
  return useActiveSession().mediaContext;
}
