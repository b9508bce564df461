import { markReminderSent } from "@/database/repositories/maintenance/reminders";
import type { ServiceDetail } from "@/database/repositories/maintenance/vehicle-services";
import { formatUnitNumber, formatVehicleName } from "@/domain/vehicles/vehicles";
import type { SendDocumentOptions } from "@/hooks/messages/use-send-document";

export function getReminderSendOptions(service: ServiceDetail): SendDocumentOptions {
  const { vehicle, vehicleId, template } = service;
  const vehicleName = formatVehicleName(vehicle);
  const unitNumber = formatUnitNumber(vehicle.unitNumber);
  const values = {
    service: template.name,
    vehicle: unitNumber ? `${vehicleName} (${unitNumber})` : vehicleName,
  };
  return {
    message: { kind: "service_reminder", clientId: vehicle.clientId, recordId: vehicleId, values },
    onSent: (tx) => markReminderSent(tx, service),
  };
}
