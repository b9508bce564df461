import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { definePreparedQuery } from "@/database/prepared-query";
import { deleteRecord, restoreRecord, saveRecord } from "@/database/records";
import { mileageRates } from "@/database/schema/mileage";
import { getYear } from "@/domain/dates";
import { type DatedRate, subtractRange, toDatedRate } from "@/domain/expenses/mileage-rates";
import { deriveRecordId } from "@/domain/record-ids";

function getRateId({ startDate }: DatedRate): string {
  return deriveRecordId("mileageRate", startDate);
}

const selectRates = definePreparedQuery((reader) =>
  reader.select({ data: mileageRates.data }).from(mileageRates).where(isNotDeleted(mileageRates)),
);

export async function listOwnerRates(reader: Reader): Promise<DatedRate[]> {
  const rows = await selectRates(reader);
  return rows.map(({ data }) => toDatedRate(data));
}

export function deleteOwnerRate(tx: Transaction, rate: DatedRate): Promise<void> {
  return deleteRecord(tx, "mileageRate", getRateId(rate));
}

export function restoreOwnerRate(tx: Transaction, rate: DatedRate): Promise<void> {
  return restoreRecord(tx, "mileageRate", getRateId(rate));
}

async function writeRate(tx: Transaction, rate: DatedRate): Promise<void> {
  await saveRecord(tx, "mileageRate", getRateId(rate), { ...rate, year: getYear(rate.startDate) });
}

/** Sets the rate for a range. Other rates of the owner keep only their days outside that range. */
export async function saveOwnerRate(tx: Transaction, rate: DatedRate): Promise<void> {
  for (const existingRate of await listOwnerRates(tx)) {
    const remainders = subtractRange(existingRate, rate);
    if (remainders.includes(existingRate)) continue;
    await deleteOwnerRate(tx, existingRate);
    for (const remainder of remainders) await writeRate(tx, remainder);
  }
  await writeRate(tx, rate);
}
