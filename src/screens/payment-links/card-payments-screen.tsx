import { hasErrorCode } from "@/api/api-error";
import { MerchantOverview } from "@/components/payment-links/merchant-overview";
import { PROVIDER_NOT_CONFIGURED } from "@/components/payment-links/merchant-presentation";
import { EmptyState } from "@/components/shared/empty-state";
import { RequestErrorState } from "@/components/shared/request-error-state";
import { Screen } from "@/components/shared/screen";
import { SkeletonList } from "@/components/shared/skeleton-list";
import { useMerchantStatus } from "@/hooks/payment-links/use-merchant";

export function CardPaymentsScreen() {
  const { data: status, error, refetch } = useMerchantStatus();

  if (status) return <MerchantOverview status={status} />;
  return (
    <Screen title="Card payments">
      {error ? <StatusError error={error} onRetry={refetch} /> : <SkeletonList />}
    </Screen>
  );
}

interface StatusErrorProps {
  error: Error;
  onRetry: () => void;
}

function StatusError({ error, onRetry }: StatusErrorProps) {
  if (hasErrorCode(error, "provider_not_configured")) {
    return <EmptyState {...PROVIDER_NOT_CONFIGURED} />;
  }
  return <RequestErrorState title="Couldn't get your status" error={error} onRetry={onRetry} />;
}
