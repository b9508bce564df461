import type { LocalDate } from "@/domain/dates";
import type { BillToSnapshot, BusinessSnapshot, JobData, TaskData } from "@/domain/entities";

import type { FleetVehicle } from "./fleet";
import type { JobPartDetail } from "./job-parts";

/** What a work order and a fleet job summary print. */
export interface JobReport {
  job: JobData;
  /** The date of completion, or else of the visit, or else of creation. */
  date: LocalDate;
  business: BusinessSnapshot;
  /** Undefined until the client has been pulled. */
  client?: BillToSnapshot;
  fleet: FleetVehicle[];
  tasks: TaskData[];
  parts: JobPartDetail[];
  /** The total of the job's approved quotes. Undefined when it has none. */
  approvedCents?: number;
  invoiceNumbers: string[];
}
