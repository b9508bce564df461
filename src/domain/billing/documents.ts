import type { DocumentTotals } from "@/domain/document-totals";
import type { DocumentContent, VehicleSnapshot } from "@/domain/entities";
import { buildSearchText } from "@/domain/search";
import { formatOdometer, formatVehicleSelection } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

export type DocumentKind = "invoice" | "quote";

/** The stored fields that a quote and an invoice share. */
export interface DocumentData extends DocumentContent {
  number?: string;
  clientId: string;
  jobId?: string;
}

/** The fields that both the quote editor and the invoice editor set. */
export interface DocumentInput extends Pick<
  DocumentData,
  "clientId" | "jobId" | "lineItems" | "discountCents" | "taxRate" | "poNumber" | "notes"
> {
  vehicleIds: string[];
}

export type DocumentPricing = DocumentTotals &
  Pick<DocumentContent, "lineItems" | "discountCents" | "taxRate" | "taxExempt">;

export function toDocumentInput(data: DocumentData): DocumentInput {
  const { clientId, jobId, lineItems, discountCents, taxRate, poNumber, notes } = data;
  const vehicleIds = data.vehicles.map(({ vehicleId }) => vehicleId);
  return { clientId, jobId, vehicleIds, lineItems, discountCents, taxRate, poNumber, notes };
}

/** "Quote Q-00012", or "Quote" without a number. */
export function formatDocumentName(label: string, number: string | undefined): string {
  return number ? `${label} ${number}` : label;
}

/** "2019 Honda CR-V" or "4 vehicles" */
export function formatDocumentVehicles(vehicles: readonly VehicleSnapshot[]): string | undefined {
  return formatVehicleSelection(vehicles.length, vehicles.at(0));
}

/** "Dana Ruiz · 2019 Honda CR-V · 61,204 mi" */
export function formatDocumentCaption({ billTo, vehicles }: DocumentContent): string {
  return joinDetails([
    billTo?.name,
    formatDocumentVehicles(vehicles),
    vehicles.length === 1 && formatOdometer(vehicles[0].odometer ?? 0),
  ]);
}

export function buildDocumentSearchText(data: DocumentData & { title?: string }): string {
  const { number, title, poNumber, billTo, vehicles } = data;
  const vehicleTerms = vehicles.flatMap(({ year, make, model, plate }) => [
    year,
    make,
    model,
    plate,
  ]);
  const unpaddedNumber = number?.replace(/(\D)0+(\d+)$/, "$1$2");
  return buildSearchText([
    ...new Set([number, unpaddedNumber]),
    title,
    poNumber,
    billTo?.name,
    billTo?.company,
    ...vehicleTerms,
  ]);
}
