import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import {
  billOfferedLineItems,
  finishAndInvoiceJob,
  jobBillingTables,
  listOfferedLineItems,
  listRemainingQuotedParts,
} from "@/database/repositories/jobs/job-billing";
import type { Invoice, LineItem } from "@/domain/entities";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { showToast } from "@/stores/toast-store";

export function useOfferedLineItems(jobId: string): UseQueryResult<LineItem[]> {
  return useLocalQuery({
    queryKey: ["jobs", "offers", jobId],
    tables: jobBillingTables,
    queryFn: (reader) => listOfferedLineItems(reader, jobId),
  });
}

export function useRemainingQuotedParts(jobId: string): UseQueryResult<LineItem[]> {
  return useLocalQuery({
    queryKey: ["jobs", "quotedParts", jobId],
    tables: jobBillingTables,
    queryFn: (reader) => listRemainingQuotedParts(reader, jobId),
  });
}

export function useFinishAndInvoiceJob(
  jobId: string,
): UseMutationResult<Invoice | undefined, Error, void> {
  const { haptics } = useAdapters();
  return useLocalMutation((tx) => finishAndInvoiceJob(tx, jobId), {
    onSuccess: () => haptics.notifySuccess(),
  });
}

export function useBillOfferedLineItems(
  jobId: string,
): UseMutationResult<Invoice | undefined, Error, string[]> {
  return useLocalMutation((tx, offerKeys: string[]) => billOfferedLineItems(tx, jobId, offerKeys), {
    onSuccess: (invoice) => {
      if (invoice) showToast({ message: `Added to ${invoice.data.number ?? "a draft invoice"}` });
    },
  });
}
