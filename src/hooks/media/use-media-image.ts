import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { hasErrorCode } from "@/api/api-error";
import { useIsOnline } from "@/hooks/device/use-is-online";
import { loadImage } from "@/sync/media/media-store";

import { useMediaContext } from "./use-media-context";

const RETRY_INTERVAL_MS = 10_000;

/** "notUploaded" means that the device that took the photo has not sent it to the server yet. */
export type UnavailableStatus = "offline" | "notUploaded" | "failed";

type MediaImageState =
  | { status: "ready"; fullUri: string; thumbnailUri: string }
  | { status: "loading" | UnavailableStatus };

/** Downloads the image if this device lacks it, and keeps retrying while the caller is mounted. */
export function useMediaImage(remoteId: string | undefined): MediaImageState {
  const context = useMediaContext();
  const isOnline = useIsOnline();

  async function loadUris(id: string) {
    const { files } = context.adapters;
    const { filePath, thumbnailPath } = await loadImage(context, id);
    return { fullUri: files.getUri(filePath), thumbnailUri: files.getUri(thumbnailPath) };
  }

  const { data, error, refetch } = useQuery({
    queryKey: ["media", "image", remoteId],
    queryFn: remoteId ? () => loadUris(remoteId) : skipToken,
    staleTime: Infinity,
    refetchInterval: (query) => (query.state.error ? RETRY_INTERVAL_MS : false),
  });

  const retryIfFailed = useEffectEvent(() => {
    if (error) void refetch();
  });
  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline]);

  if (data) return { status: "ready", ...data };
  if (!remoteId || hasErrorCode(error, "not_found")) return { status: "notUploaded" };
  if (error) return { status: isOnline ? "failed" : "offline" };
  return { status: "loading" };
}
