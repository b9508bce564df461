import { type ReactNode, useState } from "react";

import { SendDocumentSheet } from "@/components/messages/send-document-sheet";
import type { SheetAction } from "@/components/shared/action-sheet";
import type { Vehicle } from "@/domain/entities";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";
import { useServiceHistoryLoader } from "@/hooks/maintenance/use-maintenance-records";

/** Menu actions that print and send the service history PDF. Render `sheet` beside the menu. */
export function useServiceHistoryActions(vehicle: Vehicle): {
  actions: SheetAction[];
  sheet: ReactNode;
} {
  const [isSending, setIsSending] = useState(false);
  const loadDocument = useServiceHistoryLoader(vehicle.id);
  const { previewDocument } = useDocumentActions(loadDocument);

  return {
    actions: [
      { label: "Print service history", icon: "print", onPress: previewDocument },
      { label: "Send service history", icon: "send", onPress: () => setIsSending(true) },
    ],
    sheet: isSending && (
      <SendDocumentSheet
        title="Send service history"
        message={{
          kind: "service_history",
          clientId: vehicle.data.clientId,
          recordId: vehicle.id,
          values: { vehicle: formatVehicleName(vehicle.data) },
        }}
        loadDocument={loadDocument}
        onClose={() => setIsSending(false)}
      />
    ),
  };
}
