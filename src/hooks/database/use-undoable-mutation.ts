import type { UseMutationResult } from "@tanstack/react-query";

import type { Transaction } from "@/database/database";
import { showToast } from "@/stores/toast-store";

import { useDatabase } from "./database-provider";
import { showWriteError, useLocalMutation } from "./use-local-mutation";

interface UndoableMutationOptions<Input, Result> {
  action: (tx: Transaction, input: Input) => Promise<Result>;
  undoAction: (tx: Transaction, input: Input, result: Result) => Promise<unknown>;
  getMessage: (input: Input, result: Result) => string;
}

/** Runs a reversible action immediately, then offers Undo in a toast. */
export function useUndoableMutation<Input = void, Result = void>({
  action,
  undoAction,
  getMessage,
}: UndoableMutationOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  return useLocalMutation(action, {
    onSuccess: (result, input) =>
      showToast({
        message: getMessage(input, result),
        onUndo: () =>
          void database.write((tx) => undoAction(tx, input, result)).catch(showWriteError),
      }),
  });
}
