import type { ClientData, PartData, VehicleData } from "@/domain/entities";
import { formatVehicleName } from "@/domain/vehicles/vehicles";

const NATIONAL_PHONE_PATTERN = /^1?(\d{10}).*/;

/** Normalized values that identify a record. An unknown value is "". */
interface Identity {
  name: string;
  /** Identifies the record whatever its name. */
  uniqueKey: string;
  /** Tell apart the records that share a name. */
  details: string[];
}

export interface IndexedRecord<Data> {
  id: string;
  data: Data;
  /** The row that created the record. Absent on a record from the database. */
  rowNumber?: number;
}

export interface DuplicateIndex<Data> {
  addRecord(record: IndexedRecord<Data>): void;
  /** Matches on the unique key, then on name and one detail, then on name if nothing disagrees. */
  findDuplicate(data: Data): IndexedRecord<Data> | undefined;
  countNameMatches(data: Data): number;
}

/** Lowercase words without accents or punctuation. */
function splitWords(text: string): string[] {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, "")
    .split(/[\s,-]+/)
    .filter(Boolean);
}

export function toMatchKey(text = ""): string {
  return splitWords(text).join("");
}

export function getClientIdentity({ name, phone = "", email = "", address }: ClientData): Identity {
  return {
    // Sorted, so that "Ruiz, Dana" matches "Dana Ruiz".
    name: splitWords(name).sort().join(" "),
    uniqueKey: "",
    details: [
      phone.replace(/\D/g, "").replace(NATIONAL_PHONE_PATTERN, "$1"),
      email.toLowerCase(),
      toMatchKey(address),
    ],
  };
}

export function getVehicleIdentity(vehicle: VehicleData): Identity {
  return {
    name: vehicle.clientId + toMatchKey(formatVehicleName(vehicle)),
    uniqueKey: vehicle.vin ?? "",
    details: [toMatchKey(vehicle.plate), toMatchKey(vehicle.unitNumber)],
  };
}

export function getPartIdentity({ name, partNumber }: PartData): Identity {
  // Punctuation is significant in a part's name: "1.5 in hose" is not "15 in hose".
  return { name: name.toLowerCase(), uniqueKey: toMatchKey(partNumber), details: [] };
}

function isContradiction(first: string, second: string): boolean {
  return first !== "" && second !== "" && first !== second;
}

function listLookupKeys({ name, uniqueKey, details }: Identity): string[] {
  return [
    uniqueKey,
    ...details.map((detail, index) => detail && `${name}|${index}|${detail}`),
  ].filter(Boolean);
}

/** Each lookup takes constant time, however many records share a name. */
export function createDuplicateIndex<Data>(
  getIdentity: (data: Data) => Identity,
  existingRecords: readonly IndexedRecord<Data>[],
): DuplicateIndex<Data> {
  const recordsByKey = new Map<string, IndexedRecord<Data>>();
  const recordsByName = new Map<string, Set<IndexedRecord<Data>>>();

  function addRecord(record: IndexedRecord<Data>): void {
    const identity = getIdentity(record.data);
    listLookupKeys(identity).forEach((key) => recordsByKey.set(key, record));
    recordsByName.set(
      identity.name,
      (recordsByName.get(identity.name) ?? new Set<IndexedRecord<Data>>()).add(record),
    );
  }

  function findDuplicate(data: Data): IndexedRecord<Data> | undefined {
    const identity = getIdentity(data);
    const keyMatch = listLookupKeys(identity)
      .map((key) => recordsByKey.get(key))
      .find(Boolean);
    const [firstNameMatch] = recordsByName.get(identity.name) ?? [];
    const candidate = keyMatch ?? firstNameMatch;
    if (!candidate) return undefined;

    const { uniqueKey, details } = getIdentity(candidate.data);
    if (isContradiction(uniqueKey, identity.uniqueKey)) return undefined;
    const hasOtherDetails = details.some((detail, index) =>
      isContradiction(detail, identity.details[index]),
    );
    return keyMatch || !hasOtherDetails ? candidate : undefined;
  }

  existingRecords.forEach(addRecord);
  return {
    addRecord,
    findDuplicate,
    countNameMatches: (data) => recordsByName.get(getIdentity(data).name)?.size ?? 0,
  };
}

/** "Same part as row 4." or "You already have this part." */
export function describeDuplicate({ rowNumber }: IndexedRecord<unknown>, noun: string): string {
  return rowNumber ? `Same ${noun} as row ${rowNumber}.` : `You already have this ${noun}.`;
}
