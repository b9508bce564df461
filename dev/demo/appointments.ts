import type { AppointmentData } from "@/domain/entities";
import { createVisitInterval } from "@/domain/schedule/calendar";

import { DEMO_CLIENTS, type DemoClientKey } from "./clients";
import { createDemoRecord, type DemoRecord, getDemoId, getDemoTimestamp } from "./demo-record";

interface DemoAppointment extends Pick<AppointmentData, "title" | "jobId" | "notes"> {
  clientKey: DemoClientKey;
  dayOffset: number;
  time: string;
  minutes: number;
}

const DEMO_APPOINTMENTS: DemoAppointment[] = [
  { clientKey: "ben", title: "Clutch estimate", dayOffset: -2, time: "10:30", minutes: 60 },
  {
    clientKey: "nora",
    title: "Pre-purchase check",
    dayOffset: 1,
    time: "10:30",
    minutes: 60,
    notes: "The seller is bringing a 2018 RAV4.",
  },
  { clientKey: "victor", title: "Listen to a rattle", dayOffset: 1, time: "13:30", minutes: 30 },
  { clientKey: "harbor", title: "Fleet walk-around", dayOffset: 3, time: "13:00", minutes: 120 },
  {
    clientKey: "mia",
    title: "Recheck belt tension",
    jobId: getDemoId("job", "miaAlternator"),
    dayOffset: 5,
    time: "09:00",
    minutes: 45,
  },
  { clientKey: "aisha", title: "Suspension estimate", dayOffset: 8, time: "15:00", minutes: 60 },
];

export function buildDemoAppointments(): DemoRecord[] {
  return DEMO_APPOINTMENTS.map(({ clientKey, dayOffset, time, minutes, ...fields }) =>
    createDemoRecord("appointment", clientKey, {
      ...fields,
      ...createVisitInterval(getDemoTimestamp(dayOffset, time), minutes),
      clientId: getDemoId("client", clientKey),
      address: DEMO_CLIENTS[clientKey].address,
    }),
  );
}
