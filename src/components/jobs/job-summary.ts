import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { JOB_TYPE_LABELS } from "@/domain/jobs/jobs";
import { formatVehicleSelection } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

/** The record whose screen lists the job. A summary does not repeat it. */
export type JobContext = "client" | "vehicle";

interface JobSummary {
  subtitle: string;
  plate?: string;
}

/** The line under a job's title: "Dana Ruiz · 2019 Honda CR-V", with the plate of a sole vehicle. */
export function getJobSummary(
  { data, client, firstVehicle }: JobListItem,
  context?: JobContext,
): JobSummary {
  const typeLabel = JOB_TYPE_LABELS[data.type];
  if (context === "vehicle") return { subtitle: typeLabel };

  const vehicleCount = data.vehicleIds.length;
  const subtitle = joinDetails([
    context !== "client" && client?.data.name,
    formatVehicleSelection(vehicleCount, firstVehicle?.data),
  ]);
  return {
    subtitle: subtitle || typeLabel,
    plate: vehicleCount === 1 ? firstVehicle?.data.plate : undefined,
  };
}
