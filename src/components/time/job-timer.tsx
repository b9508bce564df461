import { Banner } from "@/components/shared/banner";
import { SubtitleLine } from "@/components/shared/subtitle-line";
import type { TimeEntry } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatTimerOverlap, isTimerRunning, sumLaborCents } from "@/domain/schedule/time-entries";
import { useJobTimeEntries, useRunningTimers } from "@/hooks/time/use-time-entries";
import { useTimerClock } from "@/hooks/time/use-timer-clock";

import { IdleTimerCard, RunningTimerCard } from "./timer-card";

interface JobTimerProps {
  jobId: string;
}

/** A job's running timers, or the button that starts one. */
export function JobTimer({ jobId }: JobTimerProps) {
  const { data: entries = [] } = useJobTimeEntries(jobId);
  const { data: allTimers = [] } = useRunningTimers();
  const jobTimers = allTimers.filter(({ data }) => data.jobId === jobId);
  const caption = <LaborCaption entries={entries} />;

  return (
    <>
      {allTimers.length > 1 && (
        <Banner tone="warning" message={formatTimerOverlap(allTimers.length)} />
      )}
      {jobTimers.length === 0 && <IdleTimerCard jobId={jobId} caption={caption} />}
      {jobTimers.map((timer) => (
        <RunningTimerCard key={timer.id} timer={timer} caption={caption} />
      ))}
    </>
  );
}

interface LaborCaptionProps {
  entries: TimeEntry[];
}

function LaborCaption({ entries }: LaborCaptionProps) {
  const now = useTimerClock(entries.find(isTimerRunning)?.data.start, "minute");

  return <SubtitleLine text={`${formatMoney(sumLaborCents(entries, now))} labor so far`} />;
}
