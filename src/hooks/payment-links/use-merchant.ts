import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import {
  getMerchant,
  type MerchantStatus,
  ONBOARDING_RETURN_URL,
  startOnboarding,
} from "@/api/payments-api";
import { useIsInForeground } from "@/hooks/device/use-is-in-foreground";
import { useApiClient } from "@/session/session-provider";

const MERCHANT_STATUS_KEY = ["merchant", "status"];
const POLL_INTERVAL_MS = 10_000;

/** Needs a connection. Polls during onboarding, which the provider can approve at any moment. */
export function useMerchantStatus(): UseQueryResult<MerchantStatus> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: MERCHANT_STATUS_KEY,
    queryFn: async () => (await getMerchant(apiClient)).status,
    enabled: useIsInForeground(),
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data === "incomplete" || state.data === "pending" ? POLL_INTERVAL_MS : false,
  });
}

/** Opens the provider's onboarding, and reloads the status when the browser closes. */
export function useConnectMerchant(): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { browser } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const { url } = await startOnboarding(apiClient);
      await browser.openAuthSession(url, ONBOARDING_RETURN_URL);
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MERCHANT_STATUS_KEY }),
  });
}
