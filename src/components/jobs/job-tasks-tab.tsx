import { ClientRow } from "@/components/clients/client-row";
import { JobScanSection } from "@/components/diagnostics/job-scan-section";
import { JobVehicleScansSection } from "@/components/diagnostics/job-vehicle-scans-section";
import { FleetVehicleList } from "@/components/fleet/fleet-vehicle-list";
import { JobInspectionsSection } from "@/components/inspections/job-inspections-section";
import { IncludedServicesSection } from "@/components/maintenance/included-services-section";
import { JobQuotesSection } from "@/components/quotes/job-quotes-section";
import { ListGroup } from "@/components/shared/list-group";
import { Section } from "@/components/shared/section";
import { TaskChecklist } from "@/components/tasks/task-checklist";
import { ProcedureNotesSection } from "@/components/templates/procedure-notes-section";
import { JobTimer } from "@/components/time/job-timer";
import type { JobDetail } from "@/database/repositories/jobs/jobs";
import { OPEN_JOB_STATUSES } from "@/domain/jobs/jobs";
import { useRecord } from "@/hooks/database/use-record";
import { useToday } from "@/hooks/time/use-today";

import { JobInvoicesSection } from "./job-invoices-section";
import { JobProgressCards } from "./job-progress-cards";
import { JobVehiclesSection } from "./job-vehicles-section";
import { JobVisitCard } from "./job-visit-card";
import { RepairNotesSection } from "./repair-notes-section";

interface JobTasksTabProps {
  job: JobDetail;
  onOpenBudget: () => void;
}

/** Leads with what the job's status calls for: the visit, then the timer, then the invoice. */
export function JobTasksTab({ job, onOpenBudget }: JobTasksTabProps) {
  const today = useToday();
  const { data: blueprint } = useRecord("blueprint", job.data.blueprintId);
  const isFleetService = job.data.type === "fleet_service";
  const isScheduled = job.status === "scheduled";
  const isOpen = OPEN_JOB_STATUSES.includes(job.status);
  const checklist = { jobId: job.id };
  const visitCard = <JobVisitCard job={job} today={today} />;

  return (
    <>
      {isScheduled && visitCard}
      {isOpen && <JobTimer jobId={job.id} />}
      <JobProgressCards job={job} onOpenBudget={onOpenBudget} />
      <JobInvoicesSection job={job} />
      {isFleetService ? (
        <>
          <FleetVehicleList jobId={job.id} />
          <TaskChecklist
            title="Whole visit"
            checklist={checklist}
            emptyMessage="For work that isn't on one vehicle."
          />
        </>
      ) : (
        <TaskChecklist title={blueprint?.data.title ?? "Checklist"} checklist={checklist} />
      )}
      <ProcedureNotesSection markdown={blueprint?.data.notesHtml} />
      <IncludedServicesSection
        templateIds={job.data.maintenanceTemplateIds}
        isRecorded={job.data.completedAt !== undefined}
      />
      {job.vehicles.length === 1 && (
        <JobScanSection jobId={job.id} vehicleId={job.vehicles[0].id} canScan={isOpen} />
      )}
      {job.vehicles.length > 1 && isOpen && !isFleetService && (
        <JobVehicleScansSection jobId={job.id} vehicles={job.vehicles} />
      )}
      {!isFleetService && <JobInspectionsSection jobId={job.id} />}
      <RepairNotesSection job={job} />
      <JobQuotesSection jobId={job.id} />
      {!isScheduled && <Section title="Visit">{visitCard}</Section>}
      {job.client && (
        <Section title="Client">
          <ListGroup>
            <ClientRow client={job.client} />
          </ListGroup>
        </Section>
      )}
      {!isFleetService && <JobVehiclesSection job={job} />}
    </>
  );
}
