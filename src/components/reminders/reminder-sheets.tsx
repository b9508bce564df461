import { MaintenanceRecordSheet } from "@/components/maintenance/maintenance-record-sheet";
import { SendDocumentSheet } from "@/components/messages/send-document-sheet";
import type { ServiceDetail } from "@/database/repositories/maintenance/vehicle-services";
import { getReminderSendOptions } from "@/hooks/reminders/reminder-send-options";
import { useCompleteReminder } from "@/hooks/reminders/use-reminders";

interface ReminderSheetProps {
  service: ServiceDetail;
  onClose: () => void;
}

export function SendReminderSheet({ service, onClose }: ReminderSheetProps) {
  return (
    <SendDocumentSheet
      {...getReminderSendOptions(service)}
      title="Send reminder"
      onClose={onClose}
    />
  );
}

export function CompleteReminderSheet({ service, onClose }: ReminderSheetProps) {
  const completeReminder = useCompleteReminder(service);

  return (
    <MaintenanceRecordSheet
      title={service.template.name}
      submitLabel="Mark done"
      vehicleId={service.vehicleId}
      record={{ service: service.template.service }}
      isServiceFixed
      onSubmit={completeReminder.mutateAsync}
      onClose={onClose}
    />
  );
}
