import { InvoiceCard } from "@/components/billing/invoice-card";
import { Section } from "@/components/shared/section";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { useInvoices } from "@/hooks/billing/use-invoices";
import { useToday } from "@/hooks/time/use-today";

import { UnbilledItemsSection } from "./unbilled-items-section";

interface JobInvoicesSectionProps {
  job: JobListItem;
}

export function JobInvoicesSection({ job }: JobInvoicesSectionProps) {
  const today = useToday();
  const { data: invoices = [] } = useInvoices({ jobId: job.id });
  if (invoices.length === 0) return null;

  return (
    <>
      <Section title={invoices.length === 1 ? "Invoice" : "Invoices"}>
        {invoices.map((invoice) => (
          <InvoiceCard key={invoice.id} invoice={invoice} today={today} showsClient={false} />
        ))}
      </Section>
      {job.status === "invoiced" && <UnbilledItemsSection jobId={job.id} />}
    </>
  );
}
