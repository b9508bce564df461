import type { Reader } from "@/database/database";
import { findRecord, findRecords } from "@/database/records";
import { findJobOdometers } from "@/database/repositories/jobs/job-odometers";
import { getSettings } from "@/database/repositories/settings";
import { findLatestReadings } from "@/database/repositories/vehicles/odometers";
import {
  createBillToSnapshot,
  createBusinessSnapshot,
  createVehicleSnapshot,
} from "@/domain/billing/document-snapshots";
import { toLocalDate } from "@/domain/dates";
import type {
  BillToSnapshot,
  BusinessSnapshot,
  DocumentContent,
  VehicleSnapshot,
} from "@/domain/entities";
import { RuleError } from "@/domain/rule-error";
import { selectByIds } from "@/utils/collections";

export type DocumentSnapshots = Pick<
  DocumentContent,
  "taxExempt" | "billTo" | "vehicles" | "business" | "terms" | "warranty"
>;

export async function readBusinessSnapshot(reader: Reader): Promise<BusinessSnapshot> {
  return createBusinessSnapshot((await getSettings(reader)).business);
}

/** Undefined until the client has been pulled. */
export async function findClientSnapshot(
  reader: Reader,
  clientId: string,
): Promise<BillToSnapshot | undefined> {
  const client = await findRecord(reader, "client", clientId);
  return client && createBillToSnapshot(client.data);
}

/**
 * In the order of `vehicleIds`, each with the reading taken on `jobId`, or else its current one. A
 * reading dated before the job's creation is omitted: it would print as the mileage at service.
 */
export async function readVehicleSnapshots(
  reader: Reader,
  vehicleIds: readonly string[],
  jobId?: string,
): Promise<VehicleSnapshot[]> {
  const vehicles = await findRecords(reader, "vehicle", vehicleIds);
  const job = jobId ? await findRecord(reader, "job", jobId) : undefined;
  const jobDate = job && toLocalDate(job.createdAt);
  const jobOdometers = jobId ? await findJobOdometers(reader, jobId) : undefined;
  const latestReadings = await findLatestReadings(reader, vehicleIds);
  return selectByIds(vehicles, vehicleIds).map(({ id, data }) => {
    const reading = latestReadings.get(id)?.find(({ date }) => !jobDate || date >= jobDate);
    const odometer = jobOdometers?.get(id) ?? reading?.odometer ?? 0;
    return createVehicleSnapshot({ id, data: { ...data, odometer } });
  });
}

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
  const currentVehicles = await readVehicleSnapshots(reader, vehicleIds, jobId);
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
