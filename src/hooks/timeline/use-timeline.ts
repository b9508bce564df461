import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import {
  listTimelineItems,
  saveTimelineNote,
  timelineTables,
} from "@/database/repositories/jobs/timeline";
import type { TimelineEvent } from "@/domain/entities";
import type { TimelineItem } from "@/domain/jobs/timeline";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";

export function useTimeline(jobId: string): UseQueryResult<TimelineItem[]> {
  return useLocalQuery({
    queryKey: ["timeline", jobId],
    tables: timelineTables,
    queryFn: (reader) => listTimelineItems(reader, jobId),
  });
}

export function useSaveTimelineNote(
  jobId: string,
  noteId?: string,
): UseMutationResult<TimelineEvent, Error, string> {
  return useLocalMutation((tx, text: string) => saveTimelineNote(tx, { jobId, text }, noteId));
}
