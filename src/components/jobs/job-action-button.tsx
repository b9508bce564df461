import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/shared/button";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import type { Invoice } from "@/domain/entities";
import { countVehicles } from "@/domain/jobs/fleet";
import { useInvoices } from "@/hooks/billing/use-invoices";
import { useFleetVehicles } from "@/hooks/fleet/use-fleet";
import { useFinishAndInvoiceJob } from "@/hooks/jobs/use-job-billing";
import { useSetJobStatus } from "@/hooks/jobs/use-jobs";
import { requestConfirmation } from "@/stores/dialog-store";
import { formatCount } from "@/utils/text";

interface JobActionButtonProps {
  job: JobListItem;
}

function confirmPendingVehicles(pendingCount: number): Promise<boolean> {
  return requestConfirmation({
    title: `${formatCount(pendingCount, "vehicle")} still to do`,
    message: "Finishing counts and bills every vehicle as serviced, unless you skip it first.",
    confirmLabel: "Finish anyway",
    cancelLabel: "Keep working",
  });
}

/** The next step for a job in its current status. */
export function JobActionButton({ job }: JobActionButtonProps) {
  const navigation = useNavigation();
  const { mutate: setJobStatus } = useSetJobStatus(job.id);
  const finishAndInvoice = useFinishAndInvoiceJob(job.id);
  const invoicesQuery = useInvoices({ jobId: job.id });
  const { data: fleet = [], isPending: isFleetLoading } = useFleetVehicles(job.id);
  const isFleetService = job.data.type === "fleet_service";

  function openInvoice(invoice: Pick<Invoice, "id"> | undefined) {
    if (invoice) {
      navigation.navigate("InvoiceDetail", { invoiceId: invoice.id });
    } else {
      navigation.navigate("InvoiceEditor", { jobId: job.id, clientId: job.data.clientId });
    }
  }

  async function invoiceJob() {
    const pendingCount = isFleetService ? countVehicles(fleet, "pending") : 0;
    if (pendingCount > 0 && !(await confirmPendingVehicles(pendingCount))) return;
    finishAndInvoice.mutate(undefined, { onSuccess: openInvoice });
  }

  switch (job.status) {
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
          loading={finishAndInvoice.isPending || (isFleetService && isFleetLoading)}
          onPress={invoiceJob}
        />
      );
    case "completed":
      return (
        <Button
          label="Create invoice"
          icon="receipt-long"
          loading={finishAndInvoice.isPending}
          onPress={invoiceJob}
        />
      );
    case "invoiced":
      return (
        <Button
          label="Open invoice"
          icon="receipt-long"
          loading={invoicesQuery.isPending}
          onPress={() =>
            openInvoice(invoicesQuery.data?.find(({ data }) => data.status !== "void"))
          }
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
