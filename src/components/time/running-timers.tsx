import { Banner } from "@/components/shared/banner";
import { SubtitleLine } from "@/components/shared/subtitle-line";
import type { TimeEntry } from "@/domain/entities";
import { formatTimeEntryTitle, formatTimerOverlap } from "@/domain/schedule/time-entries";
import { useRecord } from "@/hooks/database/use-record";

import { RunningTimerCard } from "./timer-card";

interface RunningTimersProps {
  timers: TimeEntry[];
}

export function RunningTimers({ timers }: RunningTimersProps) {
  return (
    <>
      {timers.length > 1 && <Banner tone="warning" message={formatTimerOverlap(timers.length)} />}
      {timers.map((timer) => (
        <RunningTimerCard key={timer.id} timer={timer} caption={<TimerTitle timer={timer} />} />
      ))}
    </>
  );
}

function TimerTitle({ timer }: { timer: TimeEntry }) {
  const { data: job } = useRecord("job", timer.data.jobId);

  return <SubtitleLine text={formatTimeEntryTitle(timer.data, job?.data.title)} />;
}
