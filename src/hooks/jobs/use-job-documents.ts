import { getJobReport } from "@/database/repositories/jobs/job-reports";
import { renderFleetSummary } from "@/documents/jobs/fleet-summary-document";
import { renderWorkOrder } from "@/documents/jobs/work-order-document";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";
import type { DocumentLoader } from "@/hooks/documents/use-prepare-document";

const RENDERERS = { work_order: renderWorkOrder, fleet_summary: renderFleetSummary };

export type JobDocumentKind = keyof typeof RENDERERS;

interface JobDocument {
  loadDocument: DocumentLoader;
  previewDocument: () => void;
  isPreparing: boolean;
}

function useJobDocument(kind: JobDocumentKind, jobId: string): JobDocument {
  const loadDocument: DocumentLoader = async (reader) =>
    RENDERERS[kind](await getJobReport(reader, jobId));
  return { ...useDocumentActions(loadDocument), loadDocument };
}

export function useJobDocuments(jobId: string): Record<JobDocumentKind, JobDocument> {
  return {
    work_order: useJobDocument("work_order", jobId),
    fleet_summary: useJobDocument("fleet_summary", jobId),
  };
}
