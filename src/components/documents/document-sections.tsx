import { SentMessagesSection } from "@/components/messages/sent-messages-section";
import type { DocumentKey } from "@/database/repositories/billing/printed-documents";
import type { Invoice, Quote } from "@/domain/entities";

import { DocumentPhotosSection } from "./document-photos-section";

interface DocumentSectionsProps {
  entity: DocumentKey["entity"];
  record: Invoice | Quote;
  /** Hides the choice of photos, for a document that can no longer change. */
  locked?: boolean;
}

/** The sections of an invoice's or quote's screen that concern its PDF. */
export function DocumentSections({ entity, record, locked = false }: DocumentSectionsProps) {
  const { jobId, photoIds = [] } = record.data;
  return (
    <>
      {jobId && !locked && (
        <DocumentPhotosSection
          documentKey={{ entity, id: record.id }}
          jobId={jobId}
          includedIds={photoIds}
        />
      )}
      <SentMessagesSection recordId={record.id} />
    </>
  );
}
