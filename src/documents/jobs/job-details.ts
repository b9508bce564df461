import { type DetailsColumn, renderNotes } from "@/documents/kit/blocks";
import type { HtmlValue } from "@/documents/kit/html";
import { createVehicleSnapshot } from "@/domain/billing/document-snapshots";
import type { JobData, VehicleSnapshot } from "@/domain/entities";
import type { FleetVehicle } from "@/domain/jobs/fleet";
import type { JobReport } from "@/domain/jobs/job-report";
import { REPAIR_NOTE_FIELDS } from "@/domain/jobs/jobs";
import { formatMoney } from "@/domain/money";

/** Only a reading taken on the job is printed, since an older one would pass for that day's. */
export function toServicedVehicle({ vehicle, odometer }: FleetVehicle): VehicleSnapshot {
  return { ...createVehicleSnapshot(vehicle), odometer };
}

export function buildJobColumn({
  job,
  client,
  approvedCents,
  invoiceNumbers,
}: JobReport): DetailsColumn {
  return {
    title: "Job",
    heading: job.title,
    lines: [job.address !== client?.address && job.address],
    values: [
      { label: "PO number", value: job.poNumber },
      { label: "Approved", value: approvedCents !== undefined && formatMoney(approvedCents) },
      { label: "Invoice", value: invoiceNumbers.join(", ") },
    ],
  };
}

export function renderRepairNotes(job: JobData): HtmlValue {
  return renderNotes(
    REPAIR_NOTE_FIELDS.map(({ name, label }) => ({ title: label, text: job[name] })),
  );
}
