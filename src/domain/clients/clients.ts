import type { Client, ClientData, ClientType, Vehicle } from "@/domain/entities";

/** The fields of a client that its form edits. */
export type ClientInput = Pick<
  ClientData,
  | "name"
  | "type"
  | "company"
  | "phone"
  | "email"
  | "address"
  | "taxExempt"
  | "taxId"
  | "paymentTermsDays"
  | "poNumber"
  | "notes"
>;

export type ClientStatus = "active" | "archived" | "deleted";

export interface VehicleSummary {
  vehicleCount: number;
  /** The only vehicle that matches the search, or else the client's only vehicle. */
  featuredVehicle?: Vehicle;
}

export const CLIENT_TYPES = ["individual", "commercial"] as const satisfies ClientType[];

export const CLIENT_TYPE_LABELS: Record<ClientType, string> = {
  individual: "Individual",
  commercial: "Commercial",
};

/** One device can delete a client while another invoices it. That client reads as archived. */
export function getClientStatus(
  client: Client,
  { hasInvoices }: { hasInvoices: boolean },
): ClientStatus {
  if (client.deletedAt) return hasInvoices ? "archived" : "deleted";
  return client.data.archivedAt ? "archived" : "active";
}
