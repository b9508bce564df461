import type { TimeEntryData } from "@/domain/entities";
import { createStepTasks } from "@/domain/jobs/tasks";
import { NOTE_EVENT_KIND } from "@/domain/jobs/timeline";
import { calculateEnd } from "@/domain/schedule/time-entries";

import { createDemoRecord, type DemoRecord, getDemoId, getDemoTimestamp } from "./demo-record";
import { buildJobData, DEMO_JOBS, type DemoJobKey, findDemoBlueprint } from "./jobs";
import { DEMO_HOURLY_RATE_CENTS } from "./settings";

interface DemoTimeEntry extends Pick<TimeEntryData, "minutes" | "description"> {
  jobKey?: DemoJobKey;
  dayOffset: number;
  time: string;
}

const DEMO_TIME_ENTRIES: DemoTimeEntry[] = [
  { jobKey: "danaBrakes", dayOffset: 0, time: "09:05", minutes: 42, description: "Rotors" },
  { jobKey: "priyaBattery", dayOffset: 0, time: "07:35", minutes: 35 },
  { dayOffset: 0, time: "08:20", minutes: 25, description: "Parts run" },
  {
    jobKey: "miaAlternator",
    dayOffset: -1,
    time: "14:00",
    minutes: 30,
    description: "Charging system test",
  },
  { jobKey: "miaAlternator", dayOffset: -1, time: "14:30", minutes: 110 },
  { dayOffset: -2, time: "16:00", minutes: 75, description: "Restock the van" },
  { dayOffset: -4, time: "18:00", minutes: 60, description: "Bookkeeping" },
];

function buildTimeEntry({ jobKey, dayOffset, time, ...fields }: DemoTimeEntry): DemoRecord {
  const start = getDemoTimestamp(dayOffset, time);
  const data: TimeEntryData = {
    ...fields,
    jobId: jobKey && getDemoId("job", jobKey),
    start,
    end: calculateEnd(start, fields.minutes),
    billable: jobKey !== undefined,
    rateCents: DEMO_HOURLY_RATE_CENTS,
  };
  return createDemoRecord("timeEntry", `${dayOffset}/${time}`, data, start);
}

function buildTasks(jobKey: DemoJobKey, doneTaskCount: number): DemoRecord[] {
  const job = buildJobData(DEMO_JOBS[jobKey]);
  const jobId = getDemoId("job", jobKey);
  const steps = findDemoBlueprint(job.blueprintId)?.steps ?? [];
  return createStepTasks(steps, job).map((task, order) =>
    createDemoRecord("task", `${jobKey}/${order}`, {
      ...task,
      jobId,
      order,
      done: order < doneTaskCount,
    }),
  );
}

export function buildDemoJobWork(): DemoRecord[] {
  const note = createDemoRecord("timelineEvent", "danaBrakes/note", {
    jobId: getDemoId("job", "danaBrakes"),
    kind: NOTE_EVENT_KIND,
    text: "Rear pads are at 5 mm. Check again at the next oil change.",
    at: getDemoTimestamp(0, "09:25"),
  });
  return [
    ...buildTasks("danaBrakes", 4),
    ...buildTasks("harborOil", 0),
    ...DEMO_TIME_ENTRIES.map(buildTimeEntry),
    note,
  ];
}
