import { formatIdentifier } from "./record-labels";

/** The fields whose names do not read well as words. */
const FIELD_LABELS: Partial<Record<string, string>> = {
  adjustmentQty: "Adjustment",
  at: "Time",
  body: "Message",
  codes: "Trouble codes",
  countedQty: "Counted",
  endAddr: "To",
  maintenanceTemplateIds: "Services",
  notesHtml: "Notes",
  order: "Position in list",
  parentQuoteId: "Original quote",
  pid: "Sensor",
  poNumber: "PO number",
  qty: "Quantity",
  recordId: "About",
  remoteId: "Picture",
  signaturePng: "Signature",
  startAddr: "From",
  taxId: "Tax ID",
  templateId: "Service",
  unitCostCents: "Your cost",
  unitPriceCents: "Price",
  url: "Link",
  listingUrl: "Listing",
  vin: "VIN",
};

/** Drops the suffix that gives a field's type or unit: "budgetCents" becomes "Budget". */
export function formatFieldLabel(fieldName: string): string {
  const baseName = fieldName
    .replace(/Ids$/, "s")
    .replace(/(RemoteId|Id|Cents|At|Percent|Minutes)$/, "");
  return FIELD_LABELS[fieldName] ?? formatIdentifier(baseName);
}
