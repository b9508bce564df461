import { useNavigation } from "@react-navigation/native";

import type { SyncRecord } from "@/domain/records";

/** Returns a function that opens the screen on which `record` is edited, if it has one. */
export function useOpenRecord({ entity, id, data }: SyncRecord): (() => void) | undefined {
  const { navigate } = useNavigation();

  switch (entity) {
    case "client":
      return () => navigate("ClientDetail", { clientId: id });
    case "vehicle":
      return () => navigate("VehicleDetail", { vehicleId: id });
    case "job":
      return () => navigate("JobDetail", { jobId: id });
    case "appointment":
      return () => navigate("AppointmentForm", { appointmentId: id });
    case "invoice":
      return () => navigate("InvoiceDetail", { invoiceId: id });
    case "quote":
      return () => navigate("QuoteDetail", { quoteId: id });
    case "diagnosticScan":
      return () => navigate("ScanDetail", { scanId: id });
    case "expense":
      return () => navigate("ExpenseForm", { expenseId: id });
    case "inspection":
      return () => navigate("Inspection", { jobId: data.jobId, vehicleId: data.vehicleId });
    case "trip":
      return () => navigate("TripForm", { tripId: id });
    case "mileageRate":
      return () => navigate("MileageRates");
    case "serviceVehicle":
    case "yearlyOdometer":
      return () => navigate("ServiceVehicles");
    case "part":
      return () => navigate("PartDetail", { partId: id });
    case "supplier":
      return () => navigate("SupplierDetail", { supplierId: id });
    case "blueprint":
      return () => navigate("BlueprintForm", { blueprintId: id });
    case "maintenanceTemplate":
      return () => navigate("Templates", { segment: "maintenance" });
    case "maintenanceRecord":
      return () => navigate("MaintenanceRecords", { vehicleId: data.vehicleId });
    case "businessSettings":
      return () => navigate("BusinessSettings");
    case "taxSettings":
    case "pricingSettings":
      return () => navigate("RatesSettings");
    case "numberingSettings":
      return () => navigate("NumberingSettings", { kind: "invoice" });
    case "documentSettings":
      return () => navigate("TermsSettings");
    case "messageTemplate":
      return () => navigate("MessageTemplateForm", { kind: data.kind });
    case "syncConflict":
      return () => navigate("ConflictDetail", { conflictId: id });
  }

  // Any other record is edited on its parent's screen.
  const { invoiceId, jobId, quoteId, partId, vehicleId, clientId }: Record<string, unknown> = data;
  if (typeof invoiceId === "string") return () => navigate("InvoiceDetail", { invoiceId });
  if (typeof jobId === "string") return () => navigate("JobDetail", { jobId });
  if (typeof quoteId === "string") return () => navigate("QuoteDetail", { quoteId });
  if (typeof partId === "string") return () => navigate("PartDetail", { partId });
  if (typeof vehicleId === "string") return () => navigate("VehicleDetail", { vehicleId });
  if (typeof clientId === "string") return () => navigate("ClientDetail", { clientId });
  return entity === "timeEntry" ? () => navigate("Time") : undefined;
}
