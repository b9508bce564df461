import type { Reader } from "@/database/database";
import { findRecord, findRecords } from "@/database/records";
import {
  createBillToSnapshot,
  createBusinessSnapshot,
  createVehicleSnapshot,
} from "@/domain/document-snapshots";
import type { DocumentContent } from "@/domain/entities";
import { RuleError } from "@/domain/rule-error";

import { findJobOdometers } from "./job-odometers";
import { getSettings } from "./settings";

export type DocumentSnapshots = Pick<
  DocumentContent,
  "taxExempt" | "billTo" | "vehicles" | "business" | "terms" | "warranty"
>;

/**
 * Reads what a quote or invoice copies from other records. With `issuedContent`, the copies that
 * the client has already received are kept, and only an added vehicle is read.
 */
export async function readDocumentSnapshots(
  reader: Reader,
  {
    clientId,
    jobId,
    vehicleIds,
  }: { clientId: string; jobId?: string; vehicleIds: readonly string[] },
  issuedContent?: DocumentContent,
): Promise<DocumentSnapshots> {
  const jobOdometers = jobId ? await findJobOdometers(reader, jobId) : undefined;
  const currentVehicles = (await findRecords(reader, "vehicle", vehicleIds))
    .map(createVehicleSnapshot)
    .map((vehicle) => ({
      ...vehicle,
      odometer: jobOdometers?.get(vehicle.vehicleId) ?? vehicle.odometer,
    }));
  const candidates = [...(issuedContent?.vehicles ?? []), ...currentVehicles];
  const vehicles = vehicleIds.flatMap(
    (id) => candidates.find(({ vehicleId }) => vehicleId === id) ?? [],
  );

  if (issuedContent) {
    const { taxExempt, billTo, business, terms, warranty } = issuedContent;
    return { taxExempt, billTo, vehicles, business, terms, warranty };
  }

  const client = await findRecord(reader, "client", clientId);
  if (!client)
    throw new RuleError("This client hasn't synced to this phone yet. Connect and try again.");
  const { business, documents } = await getSettings(reader);
  return {
    taxExempt: client.data.taxExempt,
    billTo: createBillToSnapshot(client.data),
    vehicles,
    business: createBusinessSnapshot(business),
    terms: documents.terms,
    warranty: documents.warranty,
  };
}
