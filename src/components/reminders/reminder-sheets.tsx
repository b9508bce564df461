import { MaintenanceRecordSheet } from "@/components/maintenance/maintenance-record-sheet";
import { SendDocumentSheet } from "@/components/messages/send-document-sheet";
import { markReminderSent } from "@/database/repositories/reminders";
import type { ServiceDetail } from "@/database/repositories/vehicle-services";
import { formatUnitNumber, formatVehicleName } from "@/domain/vehicles";
import { useCompleteReminder } from "@/hooks/reminders/use-reminders";

interface ReminderSheetProps {
  service: ServiceDetail;
  onClose: () => void;
}

export function SendReminderSheet({ service, onClose }: ReminderSheetProps) {
  const { vehicle, vehicleId, template } = service;
  const vehicleName = formatVehicleName(vehicle);
  const unitNumber = formatUnitNumber(vehicle.unitNumber);
  const values = {
    service: template.name,
    vehicle: unitNumber ? `${vehicleName} (${unitNumber})` : vehicleName,
  };

  return (
    <SendDocumentSheet
      title="Send reminder"
      message={{
        kind: "service_reminder",
        clientId: vehicle.clientId,
        recordId: vehicleId,
        values,
      }}
      onSent={(tx) => markReminderSent(tx, service)}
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
