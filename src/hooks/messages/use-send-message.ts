import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { findMessageDraft, logSentMessage } from "@/database/repositories/clients/messages";
import {
  formatHandoffSummary,
  listOutgoingMessages,
  type MessageRequest,
} from "@/domain/clients/messages";
import { RuleError } from "@/domain/rule-error";
import { useDatabase } from "@/hooks/database/database-provider";
import { showWriteError } from "@/hooks/database/use-local-mutation";
import { showToast } from "@/stores/toast-store";

import { useOpenComposer } from "./use-open-composer";

/**
 * Opens a templated message in the first channel that is available, in the order SMS, e-mail,
 * share sheet, and logs it unless the user cancels.
 */
export function useSendMessage(): UseMutationResult<void, Error, MessageRequest> {
  const database = useDatabase();
  const openComposer = useOpenComposer();

  async function sendMessage(request: MessageRequest): Promise<void> {
    const draft = await findMessageDraft(database.reader, request);
    if (!draft)
      throw new RuleError("This client hasn't synced to this phone yet. Connect and try again.");

    for (const message of listOutgoingMessages(draft)) {
      const result = await openComposer(message);
      if (result === "cancelled") return;
      if (result === "unavailable") continue;
      const { data } = await database.write((tx) => logSentMessage(tx, request, message));
      showToast({ message: formatHandoffSummary(data), tone: "success" });
      return;
    }
    throw new RuleError("This device can't send messages. Set up a mail or messaging app.");
  }

  return useMutation<void, Error, MessageRequest>({
    mutationFn: sendMessage,
    onError: showWriteError,
  });
}
