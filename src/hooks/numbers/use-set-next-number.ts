import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import type { SetNextNumberRequest } from "@/api/api-types";
import { useActiveSession } from "@/session/session-provider";
import { changeNextNumber } from "@/sync/number-reservation";

import { numberKeys } from "./number-keys";

export function useSetNextNumber(): UseMutationResult<void, Error, SetNextNumberRequest> {
  const session = useActiveSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => changeNextNumber(session, request),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: numberKeys.next }),
  });
}
