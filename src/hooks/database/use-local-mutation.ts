import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { Transaction } from "@/database/database";
import { keepReplacedVersions } from "@/database/repositories/sync/conflicts";
import { RuleError } from "@/domain/rule-error";
import { isOverwriteActive } from "@/stores/overwrite-store";
import { showToast } from "@/stores/toast-store";

import { useDatabase } from "./database-provider";

/** Tells the user why a transaction rolled back. */
export function showWriteError(error: unknown): void {
  const message =
    error instanceof RuleError
      ? error.message
      : "Couldn't save. Check that your phone has free storage, then try again.";
  showToast({ message, tone: "danger" });
}

interface LocalMutationOptions<Input, Result> {
  /** Runs after the commit, even if the calling component has unmounted. */
  onSuccess?: (result: Result, input: Input) => void;
}

/** Runs one user action as one transaction, and shows a toast if it fails. */
export function useLocalMutation<Input = void, Result = void>(
  action: (tx: Transaction, input: Input) => Promise<Result>,
  { onSuccess }: LocalMutationOptions<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  return useMutation<Result, Error, Input>({
    mutationFn: (input: Input) =>
      database.write((tx) =>
        isOverwriteActive() ? keepReplacedVersions(tx, () => action(tx, input)) : action(tx, input),
      ),
    onSuccess,
    onError: showWriteError,
  });
}
