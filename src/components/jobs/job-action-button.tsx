import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/shared/button";
import type { Job } from "@/domain/entities";
import { useInvoices } from "@/hooks/billing/use-invoices";
import { useSetJobStatus } from "@/hooks/jobs/use-jobs";

interface JobActionButtonProps {
  job: Job;
}

/** The next step for a job in its current status. */
export function JobActionButton({ job }: JobActionButtonProps) {
  const navigation = useNavigation();
  const { mutate: setJobStatus } = useSetJobStatus(job.id);
  const { data: invoices, isPending } = useInvoices({ jobId: job.id });
  const invoice = invoices?.find(({ data }) => data.status !== "void");

  function openInvoice() {
    if (invoice) {
      navigation.navigate("InvoiceDetail", { invoiceId: invoice.id });
    } else {
      navigation.navigate("InvoiceEditor", { jobId: job.id, clientId: job.data.clientId });
    }
  }

  switch (job.data.status) {
    case "scheduled":
      return (
        <Button label="Start job" icon="play-arrow" onPress={() => setJobStatus("in_progress")} />
      );
    case "in_progress":
      return (
        <Button
          label="Finish and invoice"
          icon="check"
          variant="success"
          loading={isPending}
          onPress={() => setJobStatus("completed", { onSuccess: openInvoice })}
        />
      );
    case "completed":
    case "invoiced":
      return (
        <Button
          label={invoice ? "Open invoice" : "Create invoice"}
          icon="receipt-long"
          loading={isPending}
          onPress={openInvoice}
        />
      );
    case "cancelled":
      return (
        <Button
          label="Reopen job"
          icon="replay"
          variant="tinted"
          onPress={() => setJobStatus("scheduled")}
        />
      );
  }
}
